export { StaffAdsScreen as default } from '@/features/ads/StaffAdsScreen';
