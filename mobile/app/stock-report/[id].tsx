export { SentReportScreen as default } from '@/components/stock/SentReportScreen';
