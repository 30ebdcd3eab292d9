export { RoundScreen as default } from '@/features/auditions/RoundScreen';
