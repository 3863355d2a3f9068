export { AuditLogScreen as default } from '@/components/screens/admin/AuditLogScreen';
