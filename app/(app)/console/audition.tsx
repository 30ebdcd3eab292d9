export { AuditionEditorScreen as default } from '@/features/auditions/AuditionEditorScreen';
