export { GroupControlsScreen as default } from '@/features/groups/GroupControlsScreen';
