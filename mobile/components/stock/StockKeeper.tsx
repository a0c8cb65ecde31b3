import { useEffect, type ReactElement } from 'react';
import { useCountSheetQuery, useStockStatusQuery } from '@/services/api/stockReports';
import { dropClosedDisplays } from '@/store/dropClosedDisplays';
import { useAppDispatch } from '@/store/hooks';

function Kept({ supplierId }: { supplierId: string }): null {
  useCountSheetQuery(supplierId);
  return null;
}

/** Draws nothing. Keeps every supplier's count sheet and display rules current, since stock rooms have no signal. */
export function StockKeeper(): ReactElement[] {
  const dispatch = useAppDispatch();
  const { data, status } = useStockStatusQuery();
  // Only the server's own word may end a draft, not a saved answer.
  const fresh = status === 'fulfilled' ? data?.items : undefined;
  useEffect(() => fresh && dispatch(dropClosedDisplays(fresh)), [dispatch, fresh]);
  return (data?.items ?? []).map(({ supplierId }) => <Kept key={supplierId} supplierId={supplierId} />);
}
