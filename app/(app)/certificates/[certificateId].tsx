export { CertificateScreen as default } from '@/features/events/CertificateScreen';
