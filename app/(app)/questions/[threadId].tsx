export { QaThreadScreen as default } from '@/features/qa/QaThreadScreen';
