export { MeetupRoomScreen as default } from '@/features/events/room/MeetupRoomScreen';
