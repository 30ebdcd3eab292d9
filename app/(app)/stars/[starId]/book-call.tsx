export { SlotPickerScreen as default } from '@/features/calls/SlotPickerScreen';
