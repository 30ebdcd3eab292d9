export { GroupActivityScreen as default } from '@/features/groups/GroupActivityScreen';
