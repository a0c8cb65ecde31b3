export { PhonedOrderScreen as default } from '@/components/phonedOrder/PhonedOrderScreen';
