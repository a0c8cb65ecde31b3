import type { Page } from '@sro/domain/fields';
import { orderNumberIn } from '@sro/domain/orders/findOrders';
import type { OrderQuery, OrderSummary } from '@sro/domain/orders/schemas';
import { and, eq, gte, inArray, lte, or } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database/asJson';
import { hasPatterns, wordPatterns } from '../../platform/database/hasWords';
import { pagedStatement } from '../../platform/database/paginate';
import type { Marks } from '../../platform/database/statement';
import { invalidField } from '../../platform/Refusal';
import { orders } from '../../schema/orders';
import { summaryView } from './orderViews';
import { outlet, ownOrders, selectOrders, summaryColumns, supplier } from './readOrders';

type Filters = Omit<OrderQuery, 'limit' | 'cursor' | 'q'> & {
  isSupplier: boolean;
  orgId: string;
  words: string[];
  number: number | undefined;
};

const readPage = pagedStatement('orders', (db, { isSupplier, ...filters }: Marks<Filters>) => ({
  select: selectOrders(db, asJson(summaryColumns)),
  where: and(
    ownOrders({ side: isSupplier ? 'supplier' : 'outlet', orgId: filters.orgId }),
    filters.supplierId && eq(orders.supplierId, filters.supplierId),
    filters.outletId && eq(orders.outletId, filters.outletId),
    filters.externalId && eq(orders.externalId, filters.externalId),
    filters.status && inArray(orders.status, filters.status),
    filters.from && gte(orders.orderDate, filters.from),
    filters.to && lte(orders.orderDate, filters.to),
    or(
      filters.number && eq(orders.number, filters.number),
      hasPatterns((isSupplier ? outlet : supplier).searchText, filters.words),
    ),
  ),
  // A supplier's numbers rise with time. An outlet's orders carry several suppliers' numbers.
  by: isSupplier ? [orders.number] : [orders.createdAt, orders.number, orders.id],
  direction: 'desc',
  // Which index serves best hangs on how many orders a filter leaves.
  planEachTime: filters.words.length > 0 || Boolean(filters.status ?? filters.from ?? filters.to ?? filters.outletId),
}));

export function listOrders({ db, caller }: Context, query: OrderQuery): Promise<Page<OrderSummary>> {
  const { supplierId, outletId, externalId, status, from, to, q = '' } = query;
  const isSupplier = caller.side === 'supplier';
  if (externalId && !isSupplier) throw invalidField('/externalId', { rule: 'not-allowed' });
  const filters: Filters = {
    ...{ isSupplier, orgId: caller.orgId, supplierId, outletId, externalId, from, to },
    status: status && [...new Set(status)],
    words: wordPatterns(q),
    number: orderNumberIn(q),
  };
  return readPage(db, query, filters, {
    key: ({ row }) => (isSupplier ? [row.number] : [row.createdAt, row.number, row.id]),
    view: ({ row }) => summaryView(row, caller.side),
  });
}
