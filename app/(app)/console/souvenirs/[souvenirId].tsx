export { StaffSouvenirScreen as default } from '@/features/shop/console/StaffSouvenirScreen';
