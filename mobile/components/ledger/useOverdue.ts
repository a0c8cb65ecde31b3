import type { Balance } from '@sro/domain/ledger/schemas';
import { useSession } from '@/hooks/useSession';
import { useDebtorsQuery } from '@/services/api/ledger';

/** For a supplier: finds an outlet's balance, if some of it is overdue. */
export function useOverdue(): (outletId: string) => Balance | undefined {
  const { data } = useDebtorsQuery(undefined, { skip: useSession().side !== 'supplier' });
  return (outletId) => data?.find((debt) => debt.outletId === outletId);
}
