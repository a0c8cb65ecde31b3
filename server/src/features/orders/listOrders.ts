import type { Page } from '@sro/domain/fields';
import type { OrderQuery, OrderSummary } from '@sro/domain/orders/schemas';
import { openStatuses } from '@sro/domain/orders/statuses';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database/asJson';
import { pagedStatement } from '../../platform/database/paginate';
import type { Marks } from '../../platform/database/statement';
import { invalidField } from '../../platform/Refusal';
import { orders } from '../../schema/orders';
import { matching, readFilters, type Filters } from './orderFilters';
import { summaryView } from './orderViews';
import { outlet, selectOrders, summaryColumns } from './readOrders';

/** A supplier's numbers rise with time, and so with the date. An outlet's orders carry several suppliers' numbers. */
function sortFields(isSupplier: boolean, isDated: boolean): ('createdAt' | 'orderDate' | 'number' | 'id')[] {
  if (!isSupplier) return ['createdAt', 'number', 'id'];
  return isDated ? ['orderDate', 'number'] : ['number'];
}

const readNewestFirst = pagedStatement('orders', (db, filters: Marks<Filters>) => ({
  select: selectOrders(db, asJson(summaryColumns)),
  where: matching(filters),
  by: sortFields(filters.isSupplier, Boolean(filters.from ?? filters.to)).map((field) => orders[field]),
  direction: 'desc',
  // Which index serves best hangs on how many orders a filter leaves.
  planEachTime: filters.words.length > 0 || Boolean(filters.status ?? filters.from ?? filters.to ?? filters.outletId),
}));

const readByOutlet = pagedStatement('orders_by_outlet', (db, filters: Marks<Filters>) => ({
  select: selectOrders(db, asJson({ ...summaryColumns, outletKey: outlet.searchText })),
  where: matching(filters),
  by: [outlet.searchText, orders.outletId, orders.number],
  direction: 'asc',
  planEachTime: true,
}));

export async function listOrders(ctx: Context, query: OrderQuery): Promise<Page<OrderSummary>> {
  const { db, caller } = ctx;
  const filters = await readFilters(ctx, query);
  if (query.sort !== 'outlet') {
    return readNewestFirst(db, query, filters, {
      key: ({ row }) => sortFields(filters.isSupplier, Boolean(query.from ?? query.to)).map((field) => row[field]),
      view: ({ row }) => summaryView(row, caller.side),
    });
  }

  // No one index holds this order, so it is kept to the open orders, which stay few.
  const isOpenOnly = query.status?.every((status) => openStatuses.includes(status));
  if (!filters.isSupplier || !isOpenOnly) throw invalidField('/sort', { rule: 'not-allowed' });
  return readByOutlet(db, query, filters, {
    key: ({ row }) => [row.outletKey, row.outletId, row.number],
    view: ({ row }) => summaryView(row, caller.side),
  });
}
