export { PaidPostQueueScreen as default } from '@/features/posts/PaidPostQueueScreen';
