export { EditSessionScreen as default } from '@/features/events/editor/EventEditorScreen';
