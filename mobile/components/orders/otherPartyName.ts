import type { OrderSummary } from '@sro/domain/orders/schemas';
import type { Side } from '@sro/domain/organizations/schemas';

export function otherPartyName(order: Pick<OrderSummary, 'outletName' | 'supplierName'>, side: Side): string {
  return side === 'supplier' ? order.outletName : order.supplierName;
}
