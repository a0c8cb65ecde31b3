import { latestQty } from '@sro/domain/orders/lowerQuantities';
import { openStatuses } from '@sro/domain/orders/statuses';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { orders } from '../../schema/orders';
import type { Pair } from '../stockLevels/readCoverage';

/** Units on open orders, by product. */
export async function readOnOrder({ db }: Context, { supplierId, outletId }: Pair): Promise<Map<string, number>> {
  const open = await db
    .select({ lines: orders.lines })
    .from(orders)
    .where(and(eq(orders.outletId, outletId), eq(orders.supplierId, supplierId), inArray(orders.status, openStatuses)));
  const units = new Map<string, number>();
  for (const line of open.flatMap(({ lines }) => lines)) {
    units.set(line.productId, (units.get(line.productId) ?? 0) + latestQty(line));
  }
  return units;
}
