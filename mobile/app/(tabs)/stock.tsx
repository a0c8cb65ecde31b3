export { StockTab as default } from '@/components/stock/StockTab';
