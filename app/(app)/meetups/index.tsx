export { MeetupListScreen as default } from '@/features/events/EventListScreen';
