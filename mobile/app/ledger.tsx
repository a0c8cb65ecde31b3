export { BalancesScreen as default } from '@/components/ledger/BalancesScreen';
