import type { Side } from '../organizations/schemas';
import { matchesSearch, searchText, searchWords } from '../search';
import type { OrderQuery, OrderSummary } from './schemas';

type Filters = Pick<OrderQuery, 'supplierId' | 'outletId' | 'from' | 'to' | 'q' | 'sort'> & { status?: string };

const newestFirst = (one: OrderSummary, other: OrderSummary): number =>
  Date.parse(other.createdAt) - Date.parse(one.createdAt);

const byOutlet = (one: OrderSummary, other: OrderSummary): number =>
  one.outletName.localeCompare(other.outletName) ||
  one.outletId.localeCompare(other.outletId) ||
  newestFirst(other, one);

/** Gives the answers of `GET /orders` out of saved orders. `status` has commas between several. */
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
    .sort(filters.sort === 'outlet' ? byOutlet : newestFirst);
}

/** The order number that a search asks for, if it is one. */
export function orderNumberIn(q: string): number | undefined {
  const digits = /^#?(\d{1,15})$/.exec(q)?.[1];
  return digits === undefined ? undefined : Number(digits);
}
