export { OwnPostsScreen as default } from '@/features/posts/OwnPostsScreen';
