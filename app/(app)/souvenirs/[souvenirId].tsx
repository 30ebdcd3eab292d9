export { SouvenirScreen as default } from '@/features/shop/souvenirs/SouvenirScreen';
