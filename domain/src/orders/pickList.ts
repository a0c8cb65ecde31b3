import { latestQty } from './lowerQuantities';
import type { Order, OrderLine } from './schemas';

interface PickRow extends Record<'sku' | 'name' | 'unit', string> {
  qty: number;
  /** Who gets how much of it. */
  shares: { number: string; qty: number }[];
}

/** Whether an order's goods leave, or have left, the warehouse. */
export const hasGoods = ({ status }: { status: Order['status'] }): boolean =>
  status !== 'cancelled' && status !== 'rejected';

/** A product whose unit changed between two orders gets two rows: cases and bottles do not add up. */
const keyOf = ({ productId, unit }: OrderLine): string => `${productId} ${unit}`;

/** What to take from the shelves for these orders, by product, in the order of the SKUs. */
export function pickList(orders: Order[]): PickRow[] {
  const picks = new Map<string, PickRow>();
  for (const { number, lines } of orders.filter(hasGoods)) {
    for (const line of lines) {
      const qty = latestQty(line);
      if (qty === 0) continue;
      const pick = picks.get(keyOf(line)) ?? { sku: line.sku, name: line.name, unit: line.unit, qty: 0, shares: [] };
      pick.qty += qty;
      pick.shares.push({ number, qty });
      picks.set(keyOf(line), pick);
    }
  }
  return [...picks.values()].sort((a, b) => Number(a.sku > b.sku) - Number(a.sku < b.sku));
}
