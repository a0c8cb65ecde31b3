import type { Order, StatusChange } from '@sro/domain/orders/schemas';
import { moves } from '@sro/domain/orders/statuses';
import { and, eq, sql } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { logChange } from '../../platform/logChange';
import { Refusal } from '../../platform/Refusal';
import { orders } from '../../schema/orders';
import { orderEvent } from './orderEvent';
import { ownOrders, readOrder } from './readOrders';

/** The update names the status that it starts from, so of two that race, one finds no row. */
export function moveOrder(outer: Context, id: string, { status, reason }: StatusChange): Promise<Order> {
  return inTransaction(outer, async (ctx) => {
    const { db, caller } = ctx;
    const move = moves[status];
    const event = orderEvent(ctx, status, reason);
    const moved =
      move?.by === caller.side
        ? await db
            .update(orders)
            .set({ status, updatedAt: event.at, events: sql`${orders.events} || ${JSON.stringify([event])}::jsonb` })
            .where(and(eq(orders.id, id), ownOrders(caller), eq(orders.status, move.from)))
            .returning({ id: orders.id })
        : [];
    const order = await readOrder(ctx, id);
    if (moved.length === 0) throw new Refusal(move && move.by !== caller.side ? 'forbidden' : 'status-conflict');

    const { supplierId, outletId, number } = order;
    await logChange(ctx, {
      kind: 'order',
      action: 'updated',
      recordId: id,
      supplierId,
      outletId,
      notice: { number, status },
    });
    return order;
  });
}
