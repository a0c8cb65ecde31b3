export { DisplayReportScreen as default } from '@/components/stock/DisplayReportScreen';
