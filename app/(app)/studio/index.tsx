export { StudioScreen as default } from '@/screens/studio/StudioScreen';
