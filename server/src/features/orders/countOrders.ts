import { dateIn, earliestToday } from '@sro/domain/dates';
import type { OrderCounts, OrderCountsQuery } from '@sro/domain/orders/schemas';
import { openStatuses } from '@sro/domain/orders/statuses';
import { and, count, eq, gte } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { statement, type Marks } from '../../platform/database/statement';
import { orders } from '../../schema/orders';
import { organizations } from '../../schema/organizations';
import { madeAbout } from './madeAbout';
import { matching, readFilters, type Filters } from './orderFilters';
import { isOutletOf, isSupplierOf, outlet, ownOrders, supplier } from './readOrders';

async function countToday({ db, caller, now }: Context): Promise<number> {
  const since = earliestToday(now);
  const days = await db
    .select({ date: orders.orderDate, timeZone: organizations.timeZone, orders: count() })
    .from(orders)
    .innerJoin(organizations, eq(organizations.id, orders.supplierId))
    .where(
      and(ownOrders(caller), gte(orders.orderDate, since), caller.side === 'outlet' ? madeAbout(since) : undefined),
    )
    .groupBy(orders.orderDate, organizations.timeZone);
  return days
    .filter(({ date, timeZone }) => timeZone && date === dateIn(timeZone, now))
    .reduce((sum, day) => sum + day.orders, 0);
}

const countByStatus = statement('order_counts', (db, filters: Marks<Filters>) => {
  const plain = db.select({ status: orders.status, orders: count() }).from(orders).$dynamic();
  // Without the parties, whose names only a search needs, the index alone gives the counts.
  const select =
    filters.words.length > 0 ? plain.innerJoin(supplier, isSupplierOf).innerJoin(outlet, isOutletOf) : plain;
  return { query: select.where(matching(filters)).groupBy(orders.status), planEachTime: true };
});

export async function countOrders(ctx: Context, query: OrderCountsQuery): Promise<OrderCounts> {
  const open = await countByStatus(ctx.db, await readFilters(ctx, { ...query, status: [...openStatuses] }));
  return {
    today: await countToday(ctx),
    submitted: 0,
    confirmed: 0,
    shipping: 0,
    ...Object.fromEntries(open.map((row) => [row.status, row.orders])),
  };
}
