export { CameraTestScreen as default } from '@/features/calls/CameraTestScreen';
