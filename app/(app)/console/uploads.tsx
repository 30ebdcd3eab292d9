export { UploadQueueScreen as default } from '@/features/oversight/UploadQueueScreen';
