import type { ReactElement } from 'react';
import { useCountSheetQuery, useStockStatusQuery } from '@/services/api/stockReports';

function Kept({ supplierId }: { supplierId: string }): null {
  useCountSheetQuery(supplierId);
  return null;
}

/** Draws nothing. Keeps every supplier's count sheet and display rules current, since stock rooms have no signal. */
export function StockKeeper(): ReactElement[] {
  const statuses = useStockStatusQuery().data?.items ?? [];
  return statuses.map(({ supplierId }) => <Kept key={supplierId} supplierId={supplierId} />);
}
