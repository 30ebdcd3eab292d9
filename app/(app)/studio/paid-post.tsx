export { PaidPostEditorScreen as default } from '@/features/posts/PaidPostEditorScreen';
