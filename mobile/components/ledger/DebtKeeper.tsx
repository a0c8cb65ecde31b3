import type { ReactElement } from 'react';
import { useBalancesInfiniteQuery, useLedgerInfiniteQuery } from '@/services/api/ledger';
import { useAllLinksQuery } from '@/services/api/links';

function KeptLedger({ linkId }: { linkId: string }): null {
  useLedgerInfiniteQuery({ linkId });
  return null;
}

/** Draws nothing. Keeps each supplier's sums and latest entries current, for when the signal goes. */
export function DebtKeeper(): ReactElement[] {
  const { data: links = [] } = useAllLinksQuery();
  useBalancesInfiniteQuery({});
  return links.map(({ id }) => <KeptLedger key={id} linkId={id} />);
}
