export { LiveCallScreen as default } from '@/features/live-calls/LiveCallScreen';
