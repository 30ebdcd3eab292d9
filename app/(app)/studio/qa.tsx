export { QaInboxScreen as default } from '@/features/qa/QaInboxScreen';
