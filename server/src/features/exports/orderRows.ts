import type { OrderExportQuery } from '@sro/domain/exports/schemas';
import { limits } from '@sro/domain/limits';
import { formatAmount, parseAmount } from '@sro/domain/money';
import type { OrderLine, OrderSummary } from '@sro/domain/orders/schemas';
import { inArray } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Column } from '../../platform/exportTable';
import { Refusal } from '../../platform/Refusal';
import { orders } from '../../schema/orders';
import { listOrders } from '../orders/listOrders';

interface OrderRow {
  order: OrderSummary;
  line: OrderLine;
  /** On an order's first line only. */
  note: string;
}

const netOf = ({ line, order }: OrderRow): string =>
  formatAmount(parseAmount(line.lineTotal) - parseAmount(line.discount), order.currency);

/** No column repeats an order's total, so that every column of amounts can be summed. */
export const orderColumns: Column<OrderRow>[] = [
  { heading: 'Order', cell: ({ order }) => order.number },
  { heading: 'Order date', cell: ({ order }) => order.orderDate },
  { heading: 'Status', cell: ({ order }) => order.status },
  { heading: 'Supplier', width: 28, cell: ({ order }) => order.supplierName },
  { heading: 'Outlet', width: 28, cell: ({ order }) => order.outletName },
  { heading: 'Requested date', width: 16, cell: ({ order }) => order.requestedDate },
  { heading: 'Delivered at', width: 26, cell: ({ order }) => order.deliveredAt },
  { heading: 'SKU', cell: ({ line }) => line.sku },
  { heading: 'Product', width: 40, cell: ({ line }) => line.name },
  { heading: 'Unit', cell: ({ line }) => line.unit },
  { heading: 'Ordered', cell: ({ line }) => line.qty },
  { heading: 'Confirmed', cell: ({ line }) => line.confirmedQty },
  { heading: 'Delivered', cell: ({ line }) => line.deliveredQty },
  { heading: 'Currency', cell: ({ order }) => order.currency },
  { heading: 'Unit price', cell: ({ line }) => ({ decimal: line.unitPrice }) },
  { heading: 'Line total', cell: ({ line }) => ({ decimal: line.lineTotal }) },
  { heading: 'Program', width: 28, cell: ({ line }) => line.programTitle },
  { heading: 'Discount %', cell: ({ line }) => line.discountPct },
  { heading: 'Discount', cell: ({ line }) => ({ decimal: line.discount }) },
  { heading: 'Net', cell: (row) => ({ decimal: netOf(row) }) },
  { heading: 'Note', width: 40, cell: ({ note }) => note },
];

/** Counts lines from the summaries, so that an export past the limit is refused before any line is read. */
async function pagesOf(ctx: Context, filters: OrderExportQuery): Promise<OrderSummary[][]> {
  const pages: OrderSummary[][] = [];
  let lineCount = 0;
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await listOrders(ctx, { ...filters, limit: limits.pageRows, cursor });
    for (const order of items) lineCount += order.lineCount;
    if (lineCount > limits.exportRows) throw new Refusal('export-too-large', { limit: limits.exportRows });
    pages.push(items);
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return pages;
}

/** One row for each line of the orders that the same filters would list. */
export async function orderRows(ctx: Context, filters: OrderExportQuery): Promise<OrderRow[]> {
  const rows: OrderRow[] = [];
  for (const page of await pagesOf(ctx, filters)) {
    // The status is read again with the lines, so that the two agree if the order has moved meanwhile.
    const { id, lines, note, status, deliveredAt } = orders;
    const details = await ctx.db
      .select({ id, lines, note, status, deliveredAt })
      .from(orders)
      .where(
        inArray(
          id,
          page.map((order) => order.id),
        ),
      );
    const byId = new Map(details.map((detail) => [detail.id, detail]));
    for (const summary of page) {
      const order = { lines: [], note: '', ...summary, ...byId.get(summary.id) };
      rows.push(...order.lines.map((line, index) => ({ order, line, note: index === 0 ? order.note : '' })));
    }
  }
  return rows;
}
