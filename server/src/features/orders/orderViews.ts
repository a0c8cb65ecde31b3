import { respellAmount } from '@sro/domain/money';
import type { Order, OrderSummary } from '@sro/domain/orders/schemas';
import { nextStatuses } from '@sro/domain/orders/statuses';
import type { Side } from '@sro/domain/organizations/schemas';
import type { orders } from '../../schema/orders';

export type OrderRow = typeof orders.$inferSelect;

export type SummaryRow = Omit<OrderRow, 'note' | 'lines' | 'events'> &
  Pick<OrderSummary, 'supplierName' | 'outletName' | 'currency'>;

export function summaryView(row: SummaryRow, side: Side): OrderSummary {
  const money = (stored: string): string => respellAmount(stored, row.currency);
  return {
    id: row.id,
    version: row.version,
    number: String(row.number),
    externalId: side === 'supplier' ? row.externalId : null,
    supplierId: row.supplierId,
    supplierName: row.supplierName,
    outletId: row.outletId,
    outletName: row.outletName,
    status: row.status,
    nextStatuses: nextStatuses(row.status, side),
    currency: row.currency,
    subtotal: money(row.subtotal),
    discount: money(row.discount),
    total: money(row.total),
    orderedTotal: money(row.orderedTotal),
    lineCount: row.lineCount,
    orderDate: row.orderDate,
    requestedDate: row.requestedDate,
    enteredBySupplier: row.enteredBySupplier,
    deliveredAt: row.deliveredAt,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

type HeadRow = Omit<OrderRow, 'lines'> & SummaryRow & Pick<Order, 'outletAddress'>;

/** Assigned in place, since V8 copies an object of this many fields slowly. */
export function headView(row: HeadRow, side: Side): Omit<Order, 'lines'> {
  return Object.assign(summaryView(row, side), {
    outletAddress: row.outletAddress,
    note: row.note,
    rejectReason: row.events.find(({ status }) => status === 'rejected')?.reason ?? null,
    events: row.events,
  });
}

export const orderView = (row: HeadRow & Pick<OrderRow, 'lines'>, side: Side): Order =>
  Object.assign(headView(row, side), { lines: row.lines });
