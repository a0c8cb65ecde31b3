export { EntryScreen as default } from '@/components/ledger/EntryScreen';
