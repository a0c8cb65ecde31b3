import type { OrderStatus } from '@sro/domain/orders/statuses';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const statusLooks: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  submitted: { tone: 'info', icon: 'paper-plane-outline' },
  confirmed: { tone: 'progress', icon: 'checkmark-outline' },
  shipping: { tone: 'warning', icon: 'car-outline' },
  delivered: { tone: 'success', icon: 'checkmark-done-outline' },
  cancelled: { tone: 'danger', icon: 'close-outline' },
  rejected: { tone: 'danger', icon: 'ban-outline' },
};

/** Whether the status ends an order without a delivery. */
export function isSetback(status: OrderStatus): boolean {
  return statusLooks[status].tone === 'danger';
}
