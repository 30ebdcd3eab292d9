export { MarketItemEditorScreen as default } from '@/features/shop/studio/MarketItemEditorScreen';
