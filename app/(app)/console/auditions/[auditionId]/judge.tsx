export { JudgingScreen as default } from '@/features/auditions/JudgingScreen';
