export { CertificateListScreen as default } from '@/features/events/CertificateListScreen';
