import { formatAmount } from '@sro/domain/money';
import type { OrderSummary } from '@sro/domain/orders/schemas';
import { CURRENCY, type Invoice } from './sortInvoices';

/** Compares the orders that the server holds with the invoices they were placed from, which are keyed by order id. */
export function findMismatches(
  placed: Map<string, Pick<Invoice, 'number' | 'total'>>,
  stored: Pick<OrderSummary, 'id' | 'number' | 'status' | 'total'>[],
): string[] {
  const storedById = new Map(stored.map((order) => [order.id, order]));
  const wrong = [...placed].flatMap(([id, invoice]) => {
    const order = storedById.get(id);
    const total = formatAmount(invoice.total, CURRENCY);
    if (!order) return `Invoice ${invoice.number}: the server lists no order for it.`;
    if (order.total !== total) return `Invoice ${invoice.number}: ${total} in the file, ${order.total} on the server.`;
    return order.status === 'delivered' ? [] : `Invoice ${invoice.number}: its order is ${order.status}.`;
  });
  const extra = stored.filter(({ id }) => !placed.has(id)).map(({ number }) => `Order ${number} has no invoice.`);
  return [...wrong, ...extra];
}
