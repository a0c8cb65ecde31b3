export { OutletsScreen as default } from '@/components/links/OutletsScreen';
