import { orderNumberIn } from '@sro/domain/orders/findOrders';
import type { OrderFilter } from '@sro/domain/orders/schemas';
import { and, eq, gte, inArray, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { hasPatterns, wordPatterns } from '../../platform/database/hasWords';
import { ifFew } from '../../platform/database/ifFew';
import type { Marks } from '../../platform/database/statement';
import { invalidField } from '../../platform/Refusal';
import { orders } from '../../schema/orders';
import { organizations } from '../../schema/organizations';
import { madeAbout } from './madeAbout';
import { outlet, ownOrders, supplier } from './readOrders';

export type Filters = Omit<OrderFilter, 'q'> & {
  isSupplier: boolean;
  orgId: string;
  words: string[];
  /** The organisations that the words match, as an SQL array, where those are few. */
  partyIds: string | undefined;
  number: number | undefined;
};

async function fewParties({ db }: Context, isSupplier: boolean, words: string[]): Promise<string | undefined> {
  if (words.length === 0) return undefined;
  const { id, kind, searchText } = organizations;
  const isMatch = and(hasPatterns(searchText, words), isSupplier ? undefined : eq(kind, 'supplier'));
  const rows = await ifFew(db.select({ id }).from(organizations).where(isMatch));
  return rows && `{${rows.map((row) => row.id).join()}}`;
}

export async function readFilters(ctx: Context, filter: OrderFilter): Promise<Filters> {
  const { supplierId, outletId, externalId, status, from, to, q = '' } = filter;
  const isSupplier = ctx.caller.side === 'supplier';
  if (externalId && !isSupplier) throw invalidField('/externalId', { rule: 'not-allowed' });
  const words = wordPatterns(q);
  return {
    ...{ isSupplier, orgId: ctx.caller.orgId, supplierId, outletId, externalId, from, to },
    status: status && [...new Set(status)],
    words,
    partyIds: await fewParties(ctx, isSupplier, words),
    number: orderNumberIn(q),
  };
}

/** A select must join both parties where the filters have words. */
export function matching({ isSupplier, ...filters }: Marks<Filters>): SQL | undefined {
  return and(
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
  );
}
