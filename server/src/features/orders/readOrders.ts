import type { Page } from '@sro/domain/fields';
import { orderNumberIn } from '@sro/domain/orders/findOrders';
import type { Order, OrderQuery, OrderSummary } from '@sro/domain/orders/schemas';
import { and, eq, getTableColumns, gte, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context, Member } from '../../platform/context';
import { hasWords } from '../../platform/database/hasWords';
import { paginate } from '../../platform/database/paginate';
import { found, invalidField } from '../../platform/Refusal';
import { orders } from '../../schema/orders';
import { organizations } from '../../schema/organizations';
import { orderView, summaryView, type OrderRow } from './orderViews';

const supplier = alias(organizations, 'supplier');
const outlet = alias(organizations, 'outlet');

const { note, lines, events, ...figures } = getTableColumns(orders);
const summaryColumns = {
  ...figures,
  supplierName: supplier.name,
  outletName: outlet.name,
  currency: sql<string>`${supplier.currency}`,
};

export function ownOrders({ side, orgId }: Member): SQL {
  return eq(side === 'supplier' ? orders.supplierId : orders.outletId, orgId);
}

export type FullRow = OrderRow &
  Pick<Order, 'supplierName' | 'outletName' | 'outletAddress' | 'currency'> & { timeZone: string };

async function readOrderRows({ db, caller }: Context, where: SQL, { lock = false } = {}): Promise<FullRow[]> {
  const select = db
    .select({
      ...summaryColumns,
      note,
      lines,
      events,
      outletAddress: outlet.address,
      timeZone: sql<string>`${supplier.timeZone}`,
    })
    .from(orders)
    .innerJoin(supplier, eq(supplier.id, orders.supplierId))
    .innerJoin(outlet, eq(outlet.id, orders.outletId))
    .where(and(where, ownOrders(caller)));
  return lock ? select.for('no key update', { of: orders }) : select;
}

export async function readOrderRow(ctx: Context, id: string, options?: { lock: boolean }): Promise<FullRow> {
  return found(await readOrderRows(ctx, eq(orders.id, id), options));
}

export async function readOrders(ctx: Context, ids: string[]): Promise<Order[]> {
  return (await readOrderRows(ctx, inArray(orders.id, ids))).map((row) => orderView(row, ctx.caller.side));
}

export async function orderIdOf({ db, caller }: Context, externalId: string): Promise<string> {
  const isWanted = and(eq(orders.supplierId, caller.orgId), eq(orders.externalId, externalId));
  return found(await db.select({ id: orders.id }).from(orders).where(isWanted)).id;
}

export async function readOrder(ctx: Context, id: string): Promise<Order> {
  return orderView(await readOrderRow(ctx, id), ctx.caller.side);
}

function matching({ side }: Member, q: string): SQL {
  const byName = hasWords(side === 'supplier' ? outlet.searchText : supplier.searchText, q) ?? sql`true`;
  const number = orderNumberIn(q);
  return number ? sql`(${eq(orders.number, number)} or ${byName})` : byName;
}

export function listOrders({ db, caller }: Context, query: OrderQuery): Promise<Page<OrderSummary>> {
  const { supplierId, outletId, status, from, to, q, externalId } = query;
  const select = db
    .select(summaryColumns)
    .from(orders)
    .innerJoin(supplier, eq(supplier.id, orders.supplierId))
    .innerJoin(outlet, eq(outlet.id, orders.outletId));
  // A supplier's numbers rise with time. An outlet's orders carry several suppliers' numbers.
  const isSupplier = caller.side === 'supplier';
  if (externalId && !isSupplier) throw invalidField('/externalId', { rule: 'not-allowed' });
  return paginate(select, query, {
    where: and(
      ownOrders(caller),
      supplierId ? eq(orders.supplierId, supplierId) : undefined,
      outletId ? eq(orders.outletId, outletId) : undefined,
      externalId ? eq(orders.externalId, externalId) : undefined,
      status && inArray(orders.status, status),
      from ? gte(orders.orderDate, from) : undefined,
      to ? lte(orders.orderDate, to) : undefined,
      q ? matching(caller, q) : undefined,
    ),
    by: isSupplier ? [orders.number] : [orders.createdAt, orders.number, orders.id],
    key: (row) => (isSupplier ? [row.number] : [row.createdAt, row.number, row.id]),
    direction: 'desc',
    view: (row) => summaryView(row, caller.side),
  });
}
