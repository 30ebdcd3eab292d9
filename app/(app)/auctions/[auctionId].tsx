export { AuctionScreen as default } from '@/features/shop/auctions/AuctionScreen';
