export { CheckInScreen as default } from '@/features/events/CheckInScreen';
