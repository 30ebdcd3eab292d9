export { SessionScreen as default } from '@/features/events/SessionScreen';
