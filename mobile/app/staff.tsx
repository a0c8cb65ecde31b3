export { StaffScreen as default } from '@/components/members/StaffScreen';
