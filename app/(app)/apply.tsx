export { ApplicationScreen as default } from '@/features/stars/ApplicationScreen';
