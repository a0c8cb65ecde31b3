import type { Order } from '@sro/domain/orders/schemas';
import type { Side } from '@sro/domain/organizations/schemas';
import { and, eq, getTableColumns, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { alias, type PgSelect } from 'drizzle-orm/pg-core';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database/asJson';
import { isAnyOf, isListed } from '../../platform/database/isAnyOf';
import { isPartyTo } from '../../platform/database/isPartyTo';
import type { Db } from '../../platform/database/openDatabase';
import { statement, type Marks } from '../../platform/database/statement';
import { JsonText } from '../../platform/http/JsonText';
import { found } from '../../platform/Refusal';
import { orders } from '../../schema/orders';
import { organizations } from '../../schema/organizations';
import { headView, orderView, type OrderRow } from './orderViews';

export const supplier = alias(organizations, 'supplier');
export const outlet = alias(organizations, 'outlet');
export const isSupplierOf = eq(supplier.id, orders.supplierId);
export const isOutletOf = eq(outlet.id, orders.outletId);

const { note, lines, events, ...figures } = getTableColumns(orders);

export const summaryColumns = {
  ...figures,
  supplierName: supplier.name,
  outletName: outlet.name,
  currency: sql<string>`${supplier.currency}`,
};

const headColumns = { ...summaryColumns, note, events, outletAddress: outlet.address };
const fullRow = asJson({ ...headColumns, lines, timeZone: sql<string>`${supplier.timeZone}` });

export type FullRow = OrderRow &
  Pick<Order, 'supplierName' | 'outletName' | 'outletAddress' | 'currency'> & { timeZone: string };

export const ownOrders = (caller: { side: Side; orgId: string | Placeholder }): SQL => isPartyTo(orders, caller);

/** Orders with both their parties. */
export function selectOrders<Row>(db: Db, row: SQL<Row>): PgSelect<'orders', { row: SQL<Row> }, 'partial'> {
  return db.select({ row }).from(orders).innerJoin(supplier, isSupplierOf).innerJoin(outlet, isOutletOf).$dynamic();
}

const readRow = statement(
  'order',
  (db, { id, orgId, isSupplier }: Marks<{ id: string; orgId: string; isSupplier: boolean }>) => ({
    query: selectOrders(db, fullRow).where(
      and(eq(orders.id, id), ownOrders({ side: isSupplier ? 'supplier' : 'outlet', orgId })),
    ),
  }),
);

export async function readOrderRow({ db, caller }: Context, id: string): Promise<FullRow> {
  return found(await readRow(db, { id, orgId: caller.orgId, isSupplier: caller.side === 'supplier' })).row;
}

export async function readOrder(ctx: Context, id: string): Promise<Order> {
  return orderView(await readOrderRow(ctx, id), ctx.caller.side);
}

const readMany = statement('orders_as_text', (db, { ids, orgId }: Marks<{ ids: string; orgId: string }>) => ({
  query: db
    .select({ head: asJson(headColumns), linesJson: sql<string>`${lines}::text` })
    .from(orders)
    .innerJoin(supplier, isSupplierOf)
    .innerJoin(outlet, isOutletOf)
    .where(and(isListed(orders.id, ids), eq(orders.supplierId, orgId))),
  planEachTime: true,
}));

/** The supplier's orders by id. Their lines, which are most of their size, go out as they were stored. */
export async function readOrderTexts({ db, caller }: Context, ids: string[]): Promise<[string, JsonText<Order>][]> {
  const rows = await readMany(db, { ids: ids.join(), orgId: caller.orgId });
  return rows.map(({ head, linesJson }) => [
    head.id,
    JsonText.of<Order>(headView(head, 'supplier'), { lines: linesJson }),
  ]);
}

const readId = statement('order_id', (db, { orgId, externalId }: Marks<{ orgId: string; externalId: string }>) => ({
  query: db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.supplierId, orgId), eq(orders.externalId, externalId))),
}));

export async function orderIdOf({ db, caller }: Context, externalId: string): Promise<string> {
  return found(await readId(db, { orgId: caller.orgId, externalId })).id;
}

/** Keeps other writers from the supplier's orders with these ids or back-office ids until the transaction ends. */
export async function holdOrders(
  { db, caller }: Context,
  named: { id?: string; externalId?: string }[],
): Promise<void> {
  const isGiven = (key: 'id' | 'externalId'): SQL =>
    isAnyOf(
      orders[key],
      named.map((order) => order[key]),
    );
  await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(ownOrders(caller), or(isGiven('id'), isGiven('externalId'))))
    .for('no key update');
}
