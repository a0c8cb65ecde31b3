import type { Order } from '@sro/domain/orders/schemas';
import type { Member } from '../support/people';
import { DAY, HISTORY_DAYS, type Step } from './planOrders';
import { roll } from './roll';
import type { SeededSupplier } from './seedSupplier';

/** Days since each outlet's last count, by its place in the list: due today, on time, never counted and overdue. */
const LAST_COUNTED = [7, 2, 1, 3, 4, null, 19];
/** Outlets count every week for their first supplier, and every other week for the rest. */
const everyDays = (rank: number): number => (rank === 0 ? 7 : 14);

/**
 * An outlet's counts of a shelf that its orders fill and its customers empty. `orders` come back among the steps,
 * watched for what they deliver, so that every count is one that the deliveries explain.
 */
export function planCounts(
  { owner, clerk, products }: SeededSupplier,
  outlet: Member,
  { orders, place, rank, now }: { orders: Step[]; place: number; rank: number; now: number },
): Step[] {
  const lastCounted = LAST_COUNTED[place];
  if (!lastCounted) return orders;
  const scale = outlet.organization.kind === 'agent' ? 8 : 1;
  const shelf = new Map(products.map(({ id, orderMultiple }) => [id, 5 * orderMultiple * scale]));

  const steps = orders.map(({ at, run }) => ({
    at,
    async run(): Promise<void> {
      for (const { productId, deliveredQty } of ((await run()) as Order).lines) {
        shelf.set(productId, (shelf.get(productId) ?? 0) + (deliveredQty ?? 0));
      }
    },
  }));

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
