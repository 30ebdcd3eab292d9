export { SessionListScreen as default } from '@/features/events/EventListScreen';
