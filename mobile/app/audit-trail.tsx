export { AuditTrailScreen as default } from '@/components/audit/AuditTrailScreen';
