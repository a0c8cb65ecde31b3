import { dateIn, earliestToday } from '@sro/domain/dates';
import type { OrderCounts } from '@sro/domain/orders/schemas';
import { openStatuses } from '@sro/domain/orders/statuses';
import { and, count, eq, gte, inArray } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { orders } from '../../schema/orders';
import { organizations } from '../../schema/organizations';
import { madeAbout } from './madeAbout';
import { ownOrders } from './readOrders';

async function countToday({ db, caller, now }: Context): Promise<number> {
  const days = await db
    .select({ date: orders.orderDate, timeZone: organizations.timeZone, orders: count() })
    .from(orders)
    .innerJoin(organizations, eq(organizations.id, orders.supplierId))
    .where(and(ownOrders(caller), gte(orders.orderDate, earliestToday(now)), madeAbout(earliestToday(now))))
    .groupBy(orders.orderDate, organizations.timeZone);
  return days
    .filter(({ date, timeZone }) => timeZone && date === dateIn(timeZone, now))
    .reduce((sum, day) => sum + day.orders, 0);
}

export async function countOrders(ctx: Context): Promise<OrderCounts> {
  const open = await ctx.db
    .select({ status: orders.status, orders: count() })
    .from(orders)
    .where(and(ownOrders(ctx.caller), inArray(orders.status, openStatuses)))
    .groupBy(orders.status);
  return {
    today: await countToday(ctx),
    submitted: 0,
    confirmed: 0,
    shipping: 0,
    ...Object.fromEntries(open.map((row) => [row.status, row.orders])),
  };
}
