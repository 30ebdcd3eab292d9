export { GroupActivityEditorScreen as default } from '@/features/groups/GroupActivityEditorScreen';
