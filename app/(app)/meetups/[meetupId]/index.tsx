export { MeetupScreen as default } from '@/features/events/MeetupScreen';
