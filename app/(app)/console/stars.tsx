export { ApplicationQueueScreen as default } from '@/features/stars/ApplicationQueueScreen';
