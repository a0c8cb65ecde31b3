export { ComplianceScreen as default } from '@/components/compliance/ComplianceScreen';
