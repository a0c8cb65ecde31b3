import { findOrders } from '@sro/domain/orders/findOrders';
import type { OrderSummary } from '@sro/domain/orders/schemas';
import type { ComponentProps } from 'react';
import type { List } from '@/components/ui/List';
import { useIsReachable } from '@/hooks/useIsReachable';
import { useSession } from '@/hooks/useSession';
import { isNetworkError } from '@/services/api/ApiError';
import { useOrdersInfiniteQuery, type OrderFilters } from '@/services/api/orders';
import { itemsOf } from '@/services/api/pagedList';
import { viewRequest } from './useOrderFilters';

interface OrderList {
  orders: OrderSummary[];
  query: ComponentProps<typeof List>['query'];
  /** The server could not be asked, so the filters ran over the orders that the device has saved. */
  isPartial: boolean;
}

export function useOrderList(request: OrderFilters, sort?: 'outlet'): OrderList {
  const { side } = useSession();
  const query = useOrdersInfiniteQuery({ ...request, sort });
  const open = useOrdersInfiniteQuery(viewRequest('open'));
  const history = useOrdersInfiniteQuery(viewRequest('history'));
  // On a signal that carries nothing, the request would take its whole timeout to fail.
  const isCutOff = !useIsReachable() || isNetworkError(query.error);
  const isPartial = isCutOff && !query.currentData && open.currentData !== undefined;
  if (!isPartial) return { orders: itemsOf(query.currentData), query, isPartial };

  // An order that closed between the two refreshes is in both lists.
  const saved = new Map([...itemsOf(open.currentData), ...itemsOf(history.currentData)].map((one) => [one.id, one]));
  return {
    orders: findOrders([...saved.values()], { ...request, sort }, side),
    query: { ...query, isFetching: false, fulfilledTimeStamp: open.fulfilledTimeStamp },
    isPartial,
  };
}
