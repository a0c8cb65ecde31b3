import type { Side } from '../organizations/schemas';
import { matchesSearch, searchText, searchWords } from '../search';
import type { OrderQuery, OrderSummary } from './schemas';

type Filters = Pick<OrderQuery, 'supplierId' | 'outletId' | 'from' | 'to' | 'q'> & { status?: string };

/** Gives the answers of `GET /orders` out of saved orders, newest first. `status` has commas between several. */
export function findOrders(orders: readonly OrderSummary[], filters: Filters, side: Side): OrderSummary[] {
  const { supplierId, outletId, status, from, to, q = '' } = filters;
  const words = searchWords(q);
  const number = orderNumberIn(q);
  const matches = (order: OrderSummary): boolean =>
    Number(order.number) === number ||
    matchesSearch(searchText(side === 'supplier' ? order.outletName : order.supplierName), words);

  return orders
    .filter((order) => (supplierId ?? order.supplierId) === order.supplierId)
    .filter((order) => (outletId ?? order.outletId) === order.outletId)
    .filter((order) => !status || status.split(',').includes(order.status))
    .filter(({ orderDate }) => (from ?? orderDate) <= orderDate && orderDate <= (to ?? orderDate))
    .filter(matches)
    .sort((one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt));
}

/** The order number that a search asks for, if it is one. */
export function orderNumberIn(q: string): number | undefined {
  const digits = /^#?(\d{1,15})$/.exec(q)?.[1];
  return digits === undefined ? undefined : Number(digits);
}
