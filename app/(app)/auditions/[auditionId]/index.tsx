export { AuditionScreen as default } from '@/features/auditions/AuditionScreen';
