export { BackOfficeScreen as default } from '@/components/backOffice/BackOfficeScreen';
