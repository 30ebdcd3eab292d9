export { StarProfileScreen as default } from '@/screens/StarProfileScreen';
