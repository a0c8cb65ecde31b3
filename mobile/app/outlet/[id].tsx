export { OutletScreen as default } from '@/components/links/OutletScreen';
