import { api, inBatches, type Schemas } from './api';
import type { Copy } from './books';

/** Confirms each new order in full, and tags it with its sales order's number. A real one would check stock first. */
export async function confirmOrders({ orders }: Copy): Promise<void> {
  const confirmations = Object.values(orders)
    .filter(({ status }) => status === 'submitted')
    .map(({ id, number }): Schemas['BatchStatusChange'] => ({ id, status: 'confirmed', externalId: `SO-${number}` }));
  await inBatches('Orders', confirmations, (body) => api.POST('/orders/status/batch', { body }));
}
