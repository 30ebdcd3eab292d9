export { MeetupAttendeesScreen as default } from '@/features/events/AttendeesScreen';
