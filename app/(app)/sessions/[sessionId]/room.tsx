export { SessionRoomScreen as default } from '@/features/events/room/SessionRoomScreen';
