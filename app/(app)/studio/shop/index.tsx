export { ListingsScreen as default } from '@/features/shop/studio/ListingsScreen';
