export { AuditionVideoScreen as default } from '@/features/auditions/AuditionVideoScreen';
