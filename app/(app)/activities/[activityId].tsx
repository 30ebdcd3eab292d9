export { ActivityScreen as default } from '@/features/posts/ActivityScreen';
