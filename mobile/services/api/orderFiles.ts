import type { ExportFormat } from '@sro/domain/exports/schemas';
import type { Order } from '@sro/domain/orders/schemas';
import type { OrderFilters } from './orders';
import { request } from './request';

const EXPORT_TIMEOUT_MS = 120_000;
const AT_ONCE = 10;

export function downloadOrders(filters: OrderFilters, format: ExportFormat): Promise<ArrayBuffer> {
  return request({
    url: '/exports/orders',
    params: { ...filters, format },
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
  });
}

/** Never from the cache, since goods are packed by what is printed. */
export async function readFreshOrders(ids: readonly string[]): Promise<Order[]> {
  const orders: Order[] = [];
  for (let start = 0; start < ids.length; start += AT_ONCE) {
    const reads = ids.slice(start, start + AT_ONCE).map((id) => request<Order>({ url: `/orders/${id}` }));
    orders.push(...(await Promise.all(reads)));
  }
  return orders;
}
