import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';
import type { Order, OrderSummary } from '@sro/domain/orders/schemas';
import { ordersApi } from '@/services/api/orders';
import { lastAnswer } from './savedCache';
import type { AppThunk } from './store';

/**
 * Saves the details of some orders for when the signal goes. It asks only for those whose saved copy is missing or
 * older, and one at a time, so that on a weak signal it holds up nothing that the person is waiting for.
 */
export function keepOrders(orders: readonly OrderSummary[], signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { id, version } of orders) {
      const queryCacheKey = defaultSerializeQueryArgs({ endpointName: 'order', queryArgs: id } as never);
      const saved = await lastAnswer<Order>({ getState, queryCacheKey });
      if (signal.aborted) return;
      if (saved && saved.version >= version) continue;
      const { error } = await dispatch(
        ordersApi.endpoints.order.initiate(id, { subscribe: false, forceRefetch: true }),
      );
      if (error) return;
    }
  };
}
