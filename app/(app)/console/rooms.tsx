export { LiveRoomsScreen as default } from '@/features/rooms/LiveRoomsScreen';
