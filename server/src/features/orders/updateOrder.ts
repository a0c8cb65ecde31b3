import { respellAmount } from '@sro/domain/money';
import type { Order } from '@sro/domain/orders/schemas';
import { and, eq } from 'drizzle-orm';
import { changesBetween } from '../../platform/changesBetween';
import { inTransaction, type Context } from '../../platform/context';
import { Refusal } from '../../platform/Refusal';
import { deliveries } from '../../schema/deliveries';
import { recordSellIn, type Arrival } from '../stockLevels/recordSellIn';
import { orderView, type OrderRow } from './orderViews';
import { readOrderRow, type FullRow } from './readOrders';
import { saveOrderChange } from './saveOrderChange';

function arrivalOf(row: FullRow, deliveredAt: string): Arrival {
  const { id: sourceId, supplierId, outletId: receiverId, timeZone } = row;
  const lines = row.lines.map(({ productId, deliveredQty }) => ({ productId, qty: deliveredQty ?? 0 }));
  return { sourceId, supplierId, receiverId, deliveredAt, timeZone, lines };
}

/** An order and an outside delivery with one back-office id are one sale, which would count twice. */
async function assertNoDelivery({ db }: Context, supplierId: string, externalId: string): Promise<void> {
  const isTwin = and(eq(deliveries.supplierId, supplierId), eq(deliveries.externalId, externalId));
  if (await db.$count(deliveries, isTwin)) throw new Refusal('external-id-taken');
}

const shown = (row: FullRow): FullRow => ({ ...row, total: respellAmount(row.total, row.currency) });

async function save(outer: Context, before: FullRow, row: FullRow, arrivals?: Arrival[]): Promise<boolean> {
  const { status, deliveredAt } = row;
  const notice = status === before.status ? null : { number: String(row.number), status };
  // The time of delivery is an edit only where it is corrected.
  const edits = changesBetween(shown(before), shown(row), [
    'total',
    'externalId',
    ...(notice ? [] : (['deliveredAt'] as const)),
  ]);
  const arrival = deliveredAt && deliveredAt !== before.deliveredAt && arrivalOf(row, deliveredAt);
  if (arrival && !arrivals) {
    return inTransaction(outer, async (ctx) => {
      const isSaved = await saveOrderChange(ctx, row, { notice, edits });
      if (isSaved) await recordSellIn(ctx.db, [arrival]);
      return isSaved;
    });
  }
  const isSaved = await saveOrderChange(outer, row, { notice, edits });
  if (isSaved && arrival) arrivals?.push(arrival);
  return isSaved;
}

/**
 * Of two changes that race, the second is decided again on what the first left. An empty decision changes nothing. A
 * caller that gives `arrivals` must record the deliveries that it finds there, in the same transaction.
 */
export async function updateOrder(
  ctx: Context,
  id: string,
  decide: (row: FullRow) => Partial<OrderRow>,
  arrivals?: Arrival[],
): Promise<{ order: Order; changed: boolean }> {
  for (;;) {
    const before = await readOrderRow(ctx, id);
    const decided = decide(before);
    if (Object.keys(decided).length === 0) return { order: orderView(before, ctx.caller.side), changed: false };
    if (decided.externalId) await assertNoDelivery(ctx, before.supplierId, decided.externalId);
    const row = { ...before, ...decided, version: before.version + 1, updatedAt: ctx.now.toISOString() };
    if (await save(ctx, before, row, arrivals)) return { order: orderView(row, ctx.caller.side), changed: true };
  }
}
