export { PendingRegistrationsScreen as default } from '@/components/programs/PendingRegistrationsScreen';
