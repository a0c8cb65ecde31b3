export { RecentReportsScreen as default } from '@/components/home/RecentReportsScreen';
