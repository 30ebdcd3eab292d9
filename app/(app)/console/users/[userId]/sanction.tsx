export { SanctionScreen as default } from '@/features/review/SanctionScreen';
