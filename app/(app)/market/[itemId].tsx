export { MarketItemScreen as default } from '@/features/shop/market/MarketItemScreen';
