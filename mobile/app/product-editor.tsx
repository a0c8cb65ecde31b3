export { ProductEditorScreen as default } from '@/components/products/ProductEditorScreen';
