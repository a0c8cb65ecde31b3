import type { Batch, BatchResult } from '@sro/domain/batches';
import { lowerQuantities } from '@sro/domain/orders/lowerQuantities';
import { BatchStatusChange, type Order, type StatusChange } from '@sro/domain/orders/schemas';
import { mayCallOff, moves } from '@sro/domain/orders/statuses';
import type { Context } from '../../platform/context';
import { accepted, invalidField, Refusal } from '../../platform/Refusal';
import { runBatch } from '../../platform/runBatch';
import { orderEvent } from './orderEvent';
import type { OrderRow } from './orderViews';
import type { FullRow } from './readOrders';
import { updateOrder } from './updateOrder';

/** A caller's clock may run a little ahead of the server's. */
const CLOCK_SLACK_MS = 5 * 60_000;

function deliveryTime({ now }: Context, row: FullRow, at: string, pointer: string): string {
  const time = Date.parse(at);
  if (time < Date.parse(row.createdAt) || time > now.getTime() + CLOCK_SLACK_MS)
    throw invalidField(pointer, { rule: 'time-range' });
  return new Date(Math.min(time, now.getTime())).toISOString();
}

function decideMove(ctx: Context, row: FullRow, change: StatusChange): Partial<OrderRow> {
  const { status, reason, at } = change;
  const move = moves[status];
  if (move && move.by !== ctx.caller.side) throw new Refusal('forbidden');
  if (move?.from !== row.status) throw new Refusal('status-conflict');

  const event = orderEvent(ctx, status, reason);
  if (at) event.at = deliveryTime(ctx, row, at, '/at');
  return {
    status,
    events: [...row.events, event],
    ...(move.setsQuantities && accepted(lowerQuantities(row.lines, change, row.currency))),
    ...(status === 'delivered' && { deliveredAt: event.at }),
  };
}

export async function moveOrder(ctx: Context, id: string, change: StatusChange): Promise<Order> {
  return (await updateOrder(ctx, id, (row) => decideMove(ctx, row, change))).order;
}

/** An order that has the status already is unchanged, so that a batch can be sent again. */
export function moveOrders(outer: Context, batch: Batch): Promise<BatchResult> {
  return runBatch(outer, batch, BatchStatusChange, async (ctx, { id, ...change }) => {
    const { changed } = await updateOrder(ctx, id, (row) =>
      row.status === change.status ? null : decideMove(ctx, row, change),
    );
    return { id, outcome: changed ? 'updated' : 'unchanged' };
  });
}

export async function callOffOrder(ctx: Context, id: string, reason: string): Promise<Order> {
  const { order } = await updateOrder(ctx, id, (row) => {
    if (!mayCallOff(row.status)) throw new Refusal('status-conflict');
    return { status: 'cancelled', events: [...row.events, orderEvent(ctx, 'cancelled', reason)] };
  });
  return order;
}

export async function correctDeliveryTime(ctx: Context, id: string, at: string): Promise<Order> {
  const { order } = await updateOrder(ctx, id, (row) => {
    if (row.status !== 'delivered') throw new Refusal('status-conflict');
    const deliveredAt = deliveryTime(ctx, row, at, '/deliveredAt');
    return {
      deliveredAt,
      events: row.events.map((event) => (event.status === 'delivered' ? { ...event, at: deliveredAt } : event)),
    };
  });
  return order;
}
