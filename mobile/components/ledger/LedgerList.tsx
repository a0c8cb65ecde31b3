import type { LedgerLine } from '@sro/domain/ledger/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/ui/List';
import { useLedgerInfiniteQuery } from '@/services/api/ledger';
import { itemsOf } from '@/services/api/pagedList';
import { DebtSummary } from './DebtSummary';
import { LedgerRow } from './LedgerRow';

interface Props {
  linkId: string;
  emptyHint: string;
  onReverse?: (line: LedgerLine) => void;
}

export function LedgerList({ linkId, emptyHint, onReverse }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useLedgerInfiniteQuery({ linkId });
  const { balance, overdue, currency } = query.currentData?.pages[0] ?? {};
  return (
    <List
      variant="rows"
      dated
      query={query}
      items={itemsOf(query.currentData)}
      renderItem={(line) => <LedgerRow line={line} onReverse={onReverse} />}
      header={balance && overdue && currency ? <DebtSummary debt={{ balance, overdue, currency }} /> : null}
      empty={{ icon: 'wallet-outline', title: t('ledger.empty'), message: emptyHint }}
    />
  );
}
