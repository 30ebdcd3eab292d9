export { UserLookupScreen as default } from '@/features/oversight/UserLookupScreen';
