import type { BatchResult } from '@sro/domain/batches';
import type { NewLedgerEntry } from '@sro/domain/ledger/schemas';
import type { Link } from '@sro/domain/links/schemas';
import type { OrderSummary } from '@sro/domain/orders/schemas';
import { dateOf, DAY } from './planOrders';
import type { SeededSupplier } from './seedSupplier';

const TERM_DAYS = 14;
/** How long outlets take to pay, in turn. Beyond the term, they have something overdue. */
const DAYS_TO_PAY = [24, 10, 13];

/** Invoices every delivered order, as a back office would, and posts the payments made by now. */
export async function seedLedger({ owner: { api } }: SeededSupplier, now: number): Promise<void> {
  const links = (await api.list<Link>('/links', { status: 'active' })).reverse();
  const orders = (await api.list<OrderSummary>('/orders', { status: 'delivered' })).reverse();
  const items = links.flatMap(({ id: linkId, outletId }, index) =>
    orders
      .filter((order) => order.outletId === outletId)
      .flatMap(({ number, total: amount, createdAt }): NewLedgerEntry[] => {
        const billedAt = Date.parse(createdAt) + 3 * DAY;
        const paidAt = billedAt + (DAYS_TO_PAY[index % DAYS_TO_PAY.length] ?? 0) * DAY;
        const ref = `INV-${number}`;
        const dueDate = dateOf(billedAt + TERM_DAYS * DAY);
        const invoice = { linkId, kind: 'invoice', amount, ref, dueDate, postedAt: dateOf(billedAt) } as const;
        const payment = { linkId, kind: 'payment', amount, ref: `PAY-${number}`, postedAt: dateOf(paidAt) } as const;
        return paidAt < now ? [invoice, { ...payment, invoiceRef: ref }] : [invoice];
      }),
  );
  const { failed } = await api.post<BatchResult>('/ledger/batch', { items });
  if (failed > 0) throw new Error(`${failed} of the demo's ledger entries were refused.`);
}
