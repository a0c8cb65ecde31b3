export { SpreadsheetsScreen as default } from '@/components/imports/SpreadsheetsScreen';
