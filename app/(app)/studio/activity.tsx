export { ActivityEditorScreen as default } from '@/features/posts/ActivityEditorScreen';
