export { SuppliersScreen as default } from '@/components/links/SuppliersScreen';
