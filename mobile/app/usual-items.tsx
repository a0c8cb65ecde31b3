export { UsualItemsScreen as default } from '@/components/reorder/UsualItemsScreen';
