import { useEffect, type ReactElement } from 'react';
import { useOrdersInfiniteQuery } from '@/services/api/orders';
import { useAppDispatch } from '@/store/hooks';
import { keepOrders } from '@/store/keepOrders';
import { viewRequest, type OrderView } from './useOrderFilters';

/** Of each view, the newest orders whose lines and timeline are kept. */
const DETAILED = 15;

function Kept({ view }: { view: OrderView }): null {
  const dispatch = useAppDispatch();
  const { currentData, isSuccess, isFetching } = useOrdersInfiniteQuery(viewRequest(view));
  const newest = isSuccess && !isFetching ? currentData?.pages[0]?.items : undefined;

  useEffect(() => {
    if (!newest) return;
    const run = new AbortController();
    void dispatch(keepOrders(newest.slice(0, DETAILED), run.signal));
    return () => run.abort();
  }, [dispatch, newest]);
  return null;
}

/** Draws nothing. Keeps both order lists and the newest orders current, though they were never opened. */
export function OrderKeeper(): ReactElement {
  return (
    <>
      <Kept view="open" />
      <Kept view="history" />
    </>
  );
}
