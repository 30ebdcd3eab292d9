export { NewMeetupScreen as default } from '@/features/events/editor/EventEditorScreen';
