export { AuditLogScreen as default } from '@/features/oversight/AuditLogScreen';
