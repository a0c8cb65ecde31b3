import type { Order } from '@sro/domain/orders/schemas';
import { request } from './request';

const AT_ONCE = 10;

/** Never from the cache, since goods are packed by what is printed. */
export async function readFreshOrders(ids: readonly string[]): Promise<Order[]> {
  const orders: Order[] = [];
  for (let start = 0; start < ids.length; start += AT_ONCE) {
    const reads = ids.slice(start, start + AT_ONCE).map((id) => request<Order>({ url: `/orders/${id}` }));
    orders.push(...(await Promise.all(reads)));
  }
  return orders;
}
