export { BusinessScreen as default } from '@/components/organizations/BusinessScreen';
