import type { Batch, BatchResult } from '@sro/domain/batches';
import { isAdmin } from '@sro/domain/members/schemas';
import { isDeliveryTime } from '@sro/domain/orders/isDeliveryTime';
import { lowerQuantities } from '@sro/domain/orders/lowerQuantities';
import { BatchStatusChange, type Order, type OrderPatch, type StatusChange } from '@sro/domain/orders/schemas';
import { mayCallOff, moves, nextStatuses } from '@sro/domain/orders/statuses';
import { takeTurn, type ItemResult } from '../../platform/batchResults';
import { inTransaction, type Context } from '../../platform/context';
import { brokenUnique } from '../../platform/database/failures';
import { accepted, invalidField, Refusal, refusalWith } from '../../platform/Refusal';
import { runBatch, type BatchPlan } from '../../platform/runBatch';
import { recordSellIn, type Arrival } from '../stockLevels/recordSellIn';
import { orderEvent } from './orderEvent';
import type { OrderRow } from './orderViews';
import { holdOrders, orderIdOf, type FullRow } from './readOrders';
import { updateOrder } from './updateOrder';

function deliveryTime({ now }: Context, row: FullRow, at: string, pointer: string): string {
  if (!isDeliveryTime(at, row.createdAt, now)) throw invalidField(pointer, { rule: 'time-range' });
  return new Date(Math.min(Date.parse(at), now.getTime())).toISOString();
}

function statusConflict({ caller }: Context, { status }: FullRow): Refusal {
  const next = nextStatuses(status, caller.side).join(' or ');
  return refusalWith(
    'status-conflict',
    `The order's status is ${status}. You ${next ? `can move it to ${next}` : 'cannot move it'}.`,
  );
}

function decideMove(ctx: Context, row: FullRow, change: StatusChange): Partial<OrderRow> {
  const { status, reason, at } = change;
  const move = moves[status];
  if (move && move.by !== ctx.caller.side) throw new Refusal('forbidden');
  if (move?.from !== row.status) throw statusConflict(ctx, row);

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

/** Holds the orders first and records their deliveries last, as a single move does, so that the two cannot deadlock. */
async function planMoves(batch: Context, items: BatchStatusChange[]): Promise<BatchPlan<BatchStatusChange>> {
  await holdOrders(batch, items);
  const arrivals: Arrival[] = [];

  async function move(ctx: Context, { id: given, externalId, ...change }: BatchStatusChange): Promise<ItemResult> {
    const id = given ?? (await orderIdOf(ctx, externalId ?? ''));
    const decide = (row: FullRow): Partial<OrderRow> => ({
      ...(!wasMade(row, change) && decideMove(ctx, row, change)),
      ...decideTag(row, externalId),
    });
    const { changed } = await updateOrder(ctx, id, decide, arrivals);
    return { id, outcome: changed ? 'updated' : 'unchanged' };
  }

  /** Under a savepoint, as the database may refuse the id. */
  const moveAndTag = (item: BatchStatusChange): Promise<ItemResult> =>
    inTransaction(batch, (ctx) => move(ctx, item)).catch((error: unknown) => {
      throw brokenUnique(error) === 'orders_external_id' ? new Refusal('external-id-taken') : error;
    });

  return {
    apply: (item) => (item.id && item.externalId ? moveAndTag(item) : move(batch, item)),
    finish: () => recordSellIn(batch.db, arrivals),
  };
}

/** The order has this status, or passed it on its way to delivery, with the quantities that the change names. */
function wasMade(row: FullRow, { status, lines = [] }: StatusChange): boolean {
  const hasPassed =
    row.status !== 'cancelled' && status in moves && row.events.some((event) => event.status === status);
  const field = status === 'delivered' ? 'deliveredQty' : 'confirmedQty';
  const made = new Map(row.lines.map((line) => [line.productId, line[field]]));
  return (row.status === status || hasPassed) && lines.every(({ productId, qty }) => made.get(productId) === qty);
}

/** A move that was made before changes nothing, so that a batch can be sent again. */
export const moveOrders = (ctx: Context, batch: Batch): Promise<BatchResult> =>
  runBatch(ctx, batch, BatchStatusChange, planMoves);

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

export function patchOrder(outer: Context, id: string, { deliveredAt, externalId }: OrderPatch): Promise<Order> {
  return inTransaction(outer, async (ctx) => {
    // A batch that is under way may hold an outside delivery with this back-office id.
    if (externalId) await takeTurn(ctx);
    const { order } = await updateOrder(ctx, id, (row) => ({
      ...(deliveredAt && decideDeliveryTime(ctx, row, deliveredAt)),
      ...decideTag(row, externalId),
    }));
    return order;
  });
}
