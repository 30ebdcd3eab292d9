export { TermsScreen as default } from '@/features/text-check/TermsScreen';
