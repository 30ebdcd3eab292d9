export { EditMeetupScreen as default } from '@/features/events/editor/EventEditorScreen';
