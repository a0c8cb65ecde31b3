import type { Order } from '@sro/domain/orders/schemas';
import { eq } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { logChange } from '../../platform/logChange';
import { orders } from '../../schema/orders';
import { recordSellIn } from '../stockLevels/recordSellIn';
import { orderView, type OrderRow } from './orderViews';
import { readOrderRow, type FullRow } from './readOrders';

function recordDelivery({ db }: Context, row: FullRow, deliveredAt: string): Promise<void> {
  const { id: sourceId, supplierId, outletId: receiverId, timeZone } = row;
  const lines = row.lines.map(({ productId, deliveredQty }) => ({ productId, qty: deliveredQty ?? 0 }));
  return recordSellIn(db, { sourceId, supplierId, receiverId, deliveredAt, timeZone, lines });
}

/** Changes an order under its row lock, so that of two changes that race, the second sees the first. An empty decision changes nothing. */
export function updateOrder(
  outer: Context,
  id: string,
  decide: (row: FullRow) => Partial<OrderRow>,
): Promise<{ order: Order; changed: boolean }> {
  return inTransaction(outer, async (ctx) => {
    const { db, caller, now } = ctx;
    const before = await readOrderRow(ctx, id, { lock: true });
    const decided = decide(before);
    if (Object.keys(decided).length === 0) return { order: orderView(before, caller.side), changed: false };

    const update = { ...decided, version: before.version + 1, updatedAt: now.toISOString() };
    const row = { ...before, ...update };
    await db.update(orders).set(update).where(eq(orders.id, id));
    if (update.deliveredAt) await recordDelivery(ctx, row, update.deliveredAt);

    const { supplierId, outletId, status } = row;
    const notice = status === before.status ? null : { number: String(row.number), status };
    await logChange(ctx, { kind: 'order', action: 'updated', recordId: id, supplierId, outletId, notice });
    return { order: orderView(row, caller.side), changed: true };
  });
}
