export { SessionAttendeesScreen as default } from '@/features/events/AttendeesScreen';
