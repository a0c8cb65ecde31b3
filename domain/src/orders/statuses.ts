import type { Side } from '../organizations/schemas';

export const orderStatuses = ['submitted', 'confirmed', 'shipping', 'delivered', 'cancelled', 'rejected'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const openStatuses: OrderStatus[] = ['submitted', 'confirmed', 'shipping'];
export const closedStatuses: OrderStatus[] = orderStatuses.filter((status) => !openStatuses.includes(status));

/** Every change of status, by the status that it leads to: where it starts and whose it is to make. */
export const moves: Partial<Record<OrderStatus, { from: OrderStatus; by: Side }>> = {
  confirmed: { from: 'submitted', by: 'supplier' },
  shipping: { from: 'confirmed', by: 'supplier' },
  delivered: { from: 'shipping', by: 'supplier' },
  cancelled: { from: 'submitted', by: 'outlet' },
  rejected: { from: 'submitted', by: 'supplier' },
};

export function nextStatuses(status: OrderStatus, side: Side): OrderStatus[] {
  return orderStatuses.filter((next) => moves[next]?.from === status && moves[next].by === side);
}
