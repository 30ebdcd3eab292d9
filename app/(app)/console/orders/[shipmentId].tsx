export { StaffOrderScreen as default } from '@/features/shop/console/StaffOrderScreen';
