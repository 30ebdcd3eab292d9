export { CallSummaryScreen as default } from '@/features/calls/CallSummaryScreen';
