export { PaidPostScreen as default } from '@/features/posts/PaidPostScreen';
