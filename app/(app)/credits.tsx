export { CreditsScreen as default } from '@/screens/orders/CreditsScreen';
