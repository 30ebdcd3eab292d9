export { CheckoutScreen as default } from '@/features/shop/market/CheckoutScreen';
