export { SlotEditorScreen as default } from '@/features/calls/SlotEditorScreen';
