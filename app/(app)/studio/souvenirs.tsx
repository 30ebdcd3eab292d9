export { SigningQueueScreen as default } from '@/features/shop/studio/SigningQueueScreen';
