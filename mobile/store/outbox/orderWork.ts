import { orderableLines } from '../carts';
import type { OrderWork } from './outboxSlice';

export function orderWork(id: string, draft: OrderWork['draft']): OrderWork {
  const { supplierId, total, cart } = draft;
  const lines = orderableLines(cart).map(({ productId, qty }) => ({ productId, qty }));
  const body = { id, supplierId, lines, note: cart.note, requestedDate: cart.requestedDate, expectedTotal: total };
  return { kind: 'order', id, body, draft };
}
