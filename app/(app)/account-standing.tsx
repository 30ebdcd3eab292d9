export { AccountStatusScreen as default } from '@/features/sanctions/AccountStatusScreen';
