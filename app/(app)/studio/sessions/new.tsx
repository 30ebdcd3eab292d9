export { NewSessionScreen as default } from '@/features/events/editor/EventEditorScreen';
