export { StudioLayout as default } from '@/screens/studio/StudioLayout';
