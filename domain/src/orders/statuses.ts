import type { Side } from '../organizations/schemas';

export const orderStatuses = ['submitted', 'confirmed', 'shipping', 'delivered', 'cancelled', 'rejected'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const openStatuses: OrderStatus[] = ['submitted', 'confirmed', 'shipping'];
export const closedStatuses: OrderStatus[] = orderStatuses.filter((status) => !openStatuses.includes(status));

/** Every change of status, by the status that it leads to: where it starts and whose it is to make. */
export const moves: Partial<Record<OrderStatus, { from: OrderStatus; by: Side; setsQuantities?: true }>> = {
  confirmed: { from: 'submitted', by: 'supplier', setsQuantities: true },
  shipping: { from: 'confirmed', by: 'supplier' },
  delivered: { from: 'shipping', by: 'supplier', setsQuantities: true },
  cancelled: { from: 'submitted', by: 'outlet' },
  rejected: { from: 'submitted', by: 'supplier' },
};

/** A supplier's admin can call off an order that will never arrive. This is an action of its own, outside `moves`. */
export const mayCallOff = (status: OrderStatus): boolean => status === 'confirmed' || status === 'shipping';

export function nextStatuses(status: OrderStatus, side: Side): OrderStatus[] {
  return orderStatuses.filter((next) => moves[next]?.from === status && moves[next].by === side);
}
