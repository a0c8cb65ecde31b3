export { SuggestedOrderScreen as default } from '@/components/stock/SuggestedOrderScreen';
