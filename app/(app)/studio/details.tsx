export { StarDetailsScreen as default } from '@/features/stars/StarDetailsScreen';
