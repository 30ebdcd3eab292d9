export { OwnMeetupsScreen as default } from '@/features/events/OwnEventsScreen';
