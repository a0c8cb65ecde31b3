export { OutletStatusScreen as default } from '@/components/outletStatus/OutletStatusScreen';
