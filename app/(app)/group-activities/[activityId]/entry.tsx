export { GroupEntryScreen as default } from '@/features/groups/GroupEntryScreen';
