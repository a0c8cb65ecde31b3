import { fitQuantity } from '@sro/domain/orders/fitQuantity';
import type { UsualItems } from '@sro/domain/products/schemas';
import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { later } from '../../platform/later';
import { assertMayBrowse } from '../links/assertMayBrowse';
import { readProducts } from './queries';

const DAYS_BACK = 90;
const MOST_ITEMS = 100;

/** What the outlet ordered most often and can still order, each with its median quantity in today's multiple. */
export async function listUsualItems(ctx: Context, supplierId: string): Promise<UsualItems> {
  await assertMayBrowse(ctx, supplierId);
  const { rows } = await ctx.db.execute<{ id: string; qty: number; orders: number }>(sql`
    select p.id, usual.qty, usual.orders
    from (
      select line."productId" as id, percentile_disc(0.5) within group (order by line.qty) as qty,
        count(*)::int as orders, max(o.created_at) as last_at
      from orders o cross join json_to_recordset(o.lines) as line ("productId" uuid, qty int)
      where o.outlet_id = ${ctx.caller.orgId} and o.supplier_id = ${supplierId}
        and o.created_at >= ${later(ctx.now, { days: -DAYS_BACK })} and o.status not in ('cancelled', 'rejected')
      group by 1
    ) usual
    join products p on p.id = usual.id and not p.archived
    order by usual.orders desc, usual.last_at desc, p.sort_name
    limit ${MOST_ITEMS}`);
  const products = await readProducts(
    ctx,
    supplierId,
    rows.map(({ id }) => id),
  );
  const items = rows.flatMap(({ id, qty, orders }) => {
    const product = products.find((one) => one.id === id);
    return product ? [{ product, qty: fitQuantity(qty, product.orderMultiple), orders }] : [];
  });
  return { items };
}
