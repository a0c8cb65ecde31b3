import type { NewOrder, StatusChange } from '@sro/domain/orders/schemas';
import { randomUUID } from 'node:crypto';
import type { Member } from '../support/people';
import { roll } from './roll';
import type { SeededSupplier } from './seedSupplier';

const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
export const HISTORY_DAYS = 91;

export const dateOf = (time: number): string => new Date(time).toISOString().slice(0, 10);

/** A supplier's first products are on every order, which also keeps each one above the minimum. */
const STAPLES = 2;
const NOTES = ['Please use the side door.', 'We are closed from 1 to 2.', 'Ring ahead and we will clear the bay.'];

/** Something that a person does at a time. */
export interface Step {
  at: number;
  run: () => Promise<unknown>;
}

function composeOrder({ owner, products }: SeededSupplier, outlet: Member, key: string, at: number): NewOrder {
  const scale = outlet.organization.kind === 'agent' ? 8 : 1;
  const lines = products
    .filter(({ sku }, index) => index < STAPLES || roll(`${key} ${sku}`, 5) < 2)
    .map(({ id, sku, orderMultiple }) => ({
      productId: id,
      qty: (1 + roll(`${key} ${sku} qty`, 4)) * orderMultiple * scale,
    }));
  return {
    id: randomUUID(),
    supplierId: owner.organization.id,
    lines,
    note: NOTES[roll(`${key} note`, NOTES.length * 3)],
    requestedDate: roll(`${key} date`, 2) ? dateOf(at + 3 * DAY) : undefined,
  };
}

function planOrder(supplier: SeededSupplier, outlet: Member, key: string, at: number): Step[] {
  const order = composeOrder(supplier, outlet, key, at);
  const place = { at, run: () => outlet.api.post('/orders', order) };
  const move = (by: Member, hours: number, change: StatusChange): Step => ({
    at: at + hours * HOUR + roll(`${key} ${change.status}`, HOUR),
    run: () => by.api.patch(`/orders/${order.id}/status`, change),
  });

  const fate = roll(`${key} fate`, 20);
  const oneShort = (reason: string): Partial<StatusChange> => ({
    reason,
    lines: order.lines.slice(0, 1).map(({ productId, qty }) => ({ productId, qty: qty - 1 })),
  });

  switch (fate) {
    case 0:
      return [place, move(outlet, 1, { status: 'cancelled' })];
    case 1:
      return [place, move(supplier.owner, 2, { status: 'rejected', reason: 'Our van is off the road this week.' })];
    default:
      return [
        place,
        move(supplier.clerk, 22, { status: 'confirmed', ...(fate === 2 && oneShort('We are short until next week.')) }),
        move(supplier.clerk, 47, { status: 'shipping' }),
        move(supplier.clerk, 72, { status: 'delivered', ...(fate === 3 && oneShort('One was damaged on the van.')) }),
      ];
  }
}

/** A weekly order from an outlet to a supplier, up to `now`. The last is `lag` days old, and may still be open. */
export function planOrders(supplier: SeededSupplier, outlet: Member, lag: number, now: number): Step[] {
  const steps: Step[] = [];
  for (let daysAgo = lag; daysAgo < HISTORY_DAYS; daysAgo += 7) {
    const key = `${supplier.owner.name} ${outlet.name} ${daysAgo}`;
    steps.push(...planOrder(supplier, outlet, key, now - daysAgo * DAY - roll(key, 2 * HOUR)));
  }
  return steps.filter(({ at }) => at <= now);
}
