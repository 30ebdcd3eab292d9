export { AuctionEditorScreen as default } from '@/features/shop/studio/AuctionEditorScreen';
