import type { BatchResult } from '@sro/domain/batches';
import type { BatchDelivery } from '@sro/domain/deliveries/schemas';
import type { Order } from '@sro/domain/orders/schemas';
import type { Member } from '../support/people';
import { DAY, HISTORY_DAYS, type Step } from './planOrders';
import { roll } from './roll';
import type { SeededSupplier } from './seedSupplier';

/** Days since each outlet's last count, by its place in the list: due today, on time, never counted and overdue. */
const LAST_COUNTED = [7, 2, 1, 3, 4, null, 19];
/** Outlets count every week for their first supplier, and every other week for the rest. */
const everyDays = (rank: number): number => (rank === 0 ? 7 : 14);

const VAN_SALE_EVERY_DAYS = 28;

interface Trade {
  linkId: string;
  orders: Step[];
  place: number;
  rank: number;
  now: number;
}

/**
 * An outlet's counts of a shelf that its customers empty, and that its orders and the supplier's van sales fill.
 * `orders` come back among the steps, watched for what they deliver, so that the deliveries explain every count.
 */
export function planCounts(
  { owner, clerk, products }: SeededSupplier,
  outlet: Member,
  { linkId, orders, place, rank, now }: Trade,
): Step[] {
  const lastCounted = LAST_COUNTED[place];
  if (!lastCounted) return orders;
  const scale = outlet.organization.kind === 'agent' ? 8 : 1;
  const shelf = new Map(products.map(({ id, orderMultiple }) => [id, 5 * orderMultiple * scale]));
  const restock = (id: string, qty: number): unknown => shelf.set(id, (shelf.get(id) ?? 0) + qty);

  const steps = orders.map(({ at, run }) => ({
    at,
    async run(): Promise<void> {
      for (const { productId, deliveredQty } of ((await run()) as Order).lines) restock(productId, deliveredQty ?? 0);
    },
  }));

  /** A sale made outside the app, as the supplier's back office would report it. */
  async function sellFromVan(daysAgo: number): Promise<void> {
    const lines = products.slice(0, 3).map(({ id, sku, orderMultiple }) => {
      const qty = 2 * orderMultiple * scale;
      restock(id, qty);
      return { sku, qty };
    });
    const deliveredAt = new Date(now - daysAgo * DAY).toISOString();
    const sale: BatchDelivery = { externalId: `VAN-${place + 1}${100 - daysAgo}`, linkId, deliveredAt, lines };
    const { failed } = await owner.api.post<BatchResult>('/deliveries/batch', { items: [sale] });
    if (failed > 0) throw new Error(`The demo's delivery ${sale.externalId} was refused.`);
  }
  for (let daysAgo = lastCounted + 2; rank === 0 && daysAgo < HISTORY_DAYS; daysAgo += VAN_SALE_EVERY_DAYS) {
    steps.push({ at: now - daysAgo * DAY, run: () => sellFromVan(daysAgo) });
  }

  function count(daysAgo: number): Promise<unknown> {
    const lines = products.map(({ id, sku }) => {
      const before = shelf.get(id) ?? 0;
      const soldPercent = 15 + roll(`${outlet.name} ${sku} ${daysAgo}`, 45);
      const isSoldOut = roll(`${outlet.name} ${sku} ${daysAgo} rush`, 25) === 0;
      const qtyOnHand = isSoldOut ? 0 : Math.round(before * (1 - soldPercent / 100));
      shelf.set(id, qtyOnHand);
      return { productId: id, qtyOnHand };
    });
    return outlet.api.post('/stock-reports', { supplierId: owner.organization.id, lines });
  }
  for (let daysAgo = lastCounted; daysAgo < HISTORY_DAYS; daysAgo += everyDays(rank)) {
    steps.push({ at: now - daysAgo * DAY, run: async () => void (await count(daysAgo)) });
  }
  if (rank === 0 && lastCounted >= 7) {
    const request = { outletIds: [outlet.organization.id], note: 'We are planning next week’s van. Could you count?' };
    steps.push({ at: now - DAY / 2, run: async () => void (await clerk.api.post('/count-requests', request)) });
  }
  return steps;
}
