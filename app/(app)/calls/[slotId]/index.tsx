export { BookingScreen as default } from '@/features/calls/BookingScreen';
