export { FirstSupplierScreen as default } from '@/components/onboarding/FirstSupplierScreen';
