export { OwnSessionsScreen as default } from '@/features/events/OwnEventsScreen';
