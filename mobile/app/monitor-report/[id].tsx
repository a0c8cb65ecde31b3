export { MonitorReportScreen as default } from '@/components/stockMonitor/MonitorReportScreen';
