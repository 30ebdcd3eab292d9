export { ReviewQueueScreen as default } from '@/features/review/ReviewQueueScreen';
