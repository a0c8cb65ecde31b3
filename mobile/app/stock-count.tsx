export { CountScreen as default } from '@/components/stock/CountScreen';
