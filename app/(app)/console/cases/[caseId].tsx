export { CaseScreen as default } from '@/features/review/CaseScreen';
