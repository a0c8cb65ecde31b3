import type { Batch, BatchResult } from '@sro/domain/batches';
import { isAdmin } from '@sro/domain/members/schemas';
import { lowerQuantities } from '@sro/domain/orders/lowerQuantities';
import { BatchStatusChange, type Order, type OrderPatch, type StatusChange } from '@sro/domain/orders/schemas';
import { mayCallOff, moves } from '@sro/domain/orders/statuses';
import type { Context } from '../../platform/context';
import { brokenUnique } from '../../platform/database/failures';
import { accepted, invalidField, Refusal } from '../../platform/Refusal';
import { runBatch } from '../../platform/runBatch';
import { orderEvent } from './orderEvent';
import type { OrderRow } from './orderViews';
import { orderIdOf, type FullRow } from './readOrders';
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

const decideTag = (row: FullRow, externalId: string | null | undefined): Partial<OrderRow> =>
  externalId === undefined || externalId === row.externalId ? {} : { externalId };

export async function moveOrder(ctx: Context, id: string, change: StatusChange): Promise<Order> {
  return (await updateOrder(ctx, id, (row) => decideMove(ctx, row, change))).order;
}

/** An order that has the status already is unchanged, so that a batch can be sent again. */
export function moveOrders(outer: Context, batch: Batch): Promise<BatchResult> {
  return runBatch(outer, batch, BatchStatusChange, async (ctx, { id: given, externalId, ...change }) => {
    const id = given ?? (await orderIdOf(ctx, externalId ?? ''));
    const { changed } = await updateOrder(ctx, id, (row) => ({
      ...(row.status !== change.status && decideMove(ctx, row, change)),
      ...decideTag(row, externalId),
    })).catch((error: unknown) => {
      throw brokenUnique(error) === 'orders_external_id' ? new Refusal('external-id-taken') : error;
    });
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

function decideDeliveryTime(ctx: Context, row: FullRow, at: string): Partial<OrderRow> {
  if (!isAdmin(ctx.caller.role)) throw new Refusal('forbidden');
  if (row.status !== 'delivered') throw new Refusal('status-conflict');
  const deliveredAt = deliveryTime(ctx, row, at, '/deliveredAt');
  return {
    deliveredAt,
    events: row.events.map((event) => (event.status === 'delivered' ? { ...event, at: deliveredAt } : event)),
  };
}

export async function patchOrder(ctx: Context, id: string, { deliveredAt, externalId }: OrderPatch): Promise<Order> {
  const { order } = await updateOrder(ctx, id, (row) => ({
    ...(deliveredAt && decideDeliveryTime(ctx, row, deliveredAt)),
    ...decideTag(row, externalId),
  }));
  return order;
}
