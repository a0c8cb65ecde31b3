import type { OrderEvent } from '@sro/domain/orders/schemas';
import type { OrderStatus } from '@sro/domain/orders/statuses';
import type { Context } from '../../platform/context';

export function orderEvent({ caller, now }: Context, status: OrderStatus, reason?: string): OrderEvent {
  const { userId: byUser, name: byName, side: bySide } = caller;
  return { status, at: now.toISOString(), byUser, byName, bySide, reason: reason || null };
}
