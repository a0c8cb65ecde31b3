export { BalanceScreen as default } from '@/components/ledger/BalanceScreen';
