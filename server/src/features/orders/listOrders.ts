import type { Page } from '@sro/domain/fields';
import { orderNumberIn } from '@sro/domain/orders/findOrders';
import type { OrderQuery, OrderSummary } from '@sro/domain/orders/schemas';
import { and, eq, gte, inArray, lte, or, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database/asJson';
import { hasPatterns, wordPatterns } from '../../platform/database/hasWords';
import { ifFew } from '../../platform/database/ifFew';
import { pagedStatement } from '../../platform/database/paginate';
import type { Marks } from '../../platform/database/statement';
import { invalidField } from '../../platform/Refusal';
import { orders } from '../../schema/orders';
import { organizations } from '../../schema/organizations';
import { madeAbout } from './madeAbout';
import { summaryView } from './orderViews';
import { outlet, ownOrders, selectOrders, summaryColumns, supplier } from './readOrders';

type Filters = Omit<OrderQuery, 'limit' | 'cursor' | 'q'> & {
  isSupplier: boolean;
  orgId: string;
  words: string[];
  /** The organisations that the words match, as an SQL array, where those are few. */
  partyIds: string | undefined;
  number: number | undefined;
};

/** A supplier's numbers rise with time, and so with the date. An outlet's orders carry several suppliers' numbers. */
function sortFields(isSupplier: boolean, isDated: boolean): ('createdAt' | 'orderDate' | 'number' | 'id')[] {
  if (!isSupplier) return ['createdAt', 'number', 'id'];
  return isDated ? ['orderDate', 'number'] : ['number'];
}

async function fewParties({ db }: Context, isSupplier: boolean, words: string[]): Promise<string | undefined> {
  if (words.length === 0) return undefined;
  const { id, kind, searchText } = organizations;
  const isMatch = and(hasPatterns(searchText, words), isSupplier ? undefined : eq(kind, 'supplier'));
  const rows = await ifFew(db.select({ id }).from(organizations).where(isMatch));
  return rows && `{${rows.map((row) => row.id).join()}}`;
}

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
    isSupplier ? undefined : madeAbout(filters.from, filters.to),
    or(
      filters.number && eq(orders.number, filters.number),
      filters.partyIds
        ? sql`${isSupplier ? orders.outletId : orders.supplierId} = any(${filters.partyIds}::uuid[])`
        : hasPatterns((isSupplier ? outlet : supplier).searchText, filters.words),
    ),
  ),
  by: sortFields(isSupplier, Boolean(filters.from ?? filters.to)).map((field) => orders[field]),
  direction: 'desc',
  // Which index serves best hangs on how many orders a filter leaves.
  planEachTime: filters.words.length > 0 || Boolean(filters.status ?? filters.from ?? filters.to ?? filters.outletId),
}));

export async function listOrders(ctx: Context, query: OrderQuery): Promise<Page<OrderSummary>> {
  const { db, caller } = ctx;
  const { supplierId, outletId, externalId, status, from, to, q = '' } = query;
  const isSupplier = caller.side === 'supplier';
  if (externalId && !isSupplier) throw invalidField('/externalId', { rule: 'not-allowed' });
  const words = wordPatterns(q);
  const filters: Filters = {
    ...{ isSupplier, orgId: caller.orgId, supplierId, outletId, externalId, from, to },
    status: status && [...new Set(status)],
    words,
    partyIds: await fewParties(ctx, isSupplier, words),
    number: orderNumberIn(q),
  };
  return readPage(db, query, filters, {
    key: ({ row }) => sortFields(isSupplier, Boolean(from ?? to)).map((field) => row[field]),
    view: ({ row }) => summaryView(row, caller.side),
  });
}
