export { SouvenirRequestScreen as default } from '@/features/shop/souvenirs/SouvenirRequestScreen';
