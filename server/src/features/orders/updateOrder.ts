import type { Order } from '@sro/domain/orders/schemas';
<<<<<<< Updated upstream
import { and, eq } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { logChange } from '../../platform/logChange';
import { Refusal } from '../../platform/Refusal';
import { deliveries } from '../../schema/deliveries';
import { orders } from '../../schema/orders';
=======
import { inTransaction, type Context } from '../../platform/context';
>>>>>>> Stashed changes
import { recordSellIn } from '../stockLevels/recordSellIn';
import { orderView, type OrderRow } from './orderViews';
import { readOrderRow, type FullRow } from './readOrders';
import { saveOrderChange } from './saveOrderChange';

function recordDelivery({ db }: Context, row: FullRow, deliveredAt: string): Promise<void> {
  const { id: sourceId, supplierId, outletId: receiverId, timeZone } = row;
  const lines = row.lines.map(({ productId, deliveredQty }) => ({ productId, qty: deliveredQty ?? 0 }));
  return recordSellIn(db, { sourceId, supplierId, receiverId, deliveredAt, timeZone, lines });
}

<<<<<<< Updated upstream
/** An order and an outside delivery with one back-office id are one sale, which would count twice. */
async function assertNoDelivery({ db }: Context, supplierId: string, externalId: string): Promise<void> {
  const isTwin = and(eq(deliveries.supplierId, supplierId), eq(deliveries.externalId, externalId));
  if (await db.$count(deliveries, isTwin)) throw new Refusal('external-id-taken');
}

/** Changes an order under its row lock, so that of two changes that race, the second sees the first. An empty decision changes nothing. */
export function updateOrder(
  outer: Context,
=======
function save(outer: Context, before: FullRow, row: FullRow): Promise<boolean> {
  const { status, deliveredAt } = row;
  const notice = status === before.status ? null : { number: String(row.number), status };
  if (!deliveredAt || deliveredAt === before.deliveredAt) return saveOrderChange(outer, row, notice);
  return inTransaction(outer, async (ctx) => {
    const isSaved = await saveOrderChange(ctx, row, notice);
    if (isSaved) await recordDelivery(ctx, row, deliveredAt);
    return isSaved;
  });
}

/** Of two changes that race, the second is decided again on what the first left. An empty decision changes nothing. */
export async function updateOrder(
  ctx: Context,
>>>>>>> Stashed changes
  id: string,
  decide: (row: FullRow) => Partial<OrderRow>,
): Promise<{ order: Order; changed: boolean }> {
  for (;;) {
    const before = await readOrderRow(ctx, id);
    const decided = decide(before);
<<<<<<< Updated upstream
    if (Object.keys(decided).length === 0) return { order: orderView(before, caller.side), changed: false };

    if (decided.externalId) await assertNoDelivery(ctx, before.supplierId, decided.externalId);

    const update = { ...decided, version: before.version + 1, updatedAt: now.toISOString() };
    const row = { ...before, ...update };
    await db.update(orders).set(update).where(eq(orders.id, id));
    if (update.deliveredAt) await recordDelivery(ctx, row, update.deliveredAt);

    const { supplierId, outletId, status } = row;
    const notice = status === before.status ? null : { number: String(row.number), status };
    await logChange(ctx, { kind: 'order', action: 'updated', recordId: id, supplierId, outletId, notice });
    return { order: orderView(row, caller.side), changed: true };
  });
=======
    if (Object.keys(decided).length === 0) return { order: orderView(before, ctx.caller.side), changed: false };
    const row = { ...before, ...decided, version: before.version + 1, updatedAt: ctx.now.toISOString() };
    if (await save(ctx, before, row)) return { order: orderView(row, ctx.caller.side), changed: true };
  }
>>>>>>> Stashed changes
}
