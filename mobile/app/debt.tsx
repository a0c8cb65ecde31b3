export { DebtScreen as default } from '@/components/ledger/DebtScreen';
