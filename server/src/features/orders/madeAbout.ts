import { and, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { orders } from '../../schema/orders';

type Day = string | Placeholder | undefined;

/** Holds for every order dated in this range, in any time zone. It lets an outlet's index, which goes by time, serve. */
export function madeAbout(from: Day, to?: Day): SQL | undefined {
  return and(
    from ? sql`${orders.createdAt} >= (${from}::date - 1)::timestamp at time zone 'UTC'` : undefined,
    to ? sql`${orders.createdAt} < (${to}::date + 2)::timestamp at time zone 'UTC'` : undefined,
  );
}
