import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/openDatabase';
import { readCoverage, shelvesOf, type Pair, type Shelf } from './readCoverage';

/**
 * Works out `stock_levels` afresh for a supplier's shelves. The caller must keep other writers out: a count or
 * a claim holds the link `for update`, and a delivery holds it `for key share` along with the levels that it changes.
 */
export async function refreshShelves(db: Db, supplierId: string, shelves: Shelf[]): Promise<void> {
  const levels = (await readCoverage(db, shelves)).map(({ shelf: { outletId, productId }, coverage }) => ({
    outletId,
    productId,
    coverageDays: coverage.coverageDays,
    ...coverage.latestCount,
  }));
  if (levels.length === 0) return;
  await db.execute(sql`
    insert into stock_levels (supplier_id, outlet_id, product_id, counted_at, qty, coverage_days)
    select ${supplierId}, level.*
    from json_to_recordset(${JSON.stringify(levels)})
      as level ("outletId" uuid, "productId" uuid, "countedAt" timestamptz, qty int, "coverageDays" float8)
    on conflict (supplier_id, outlet_id, product_id) do update
    set counted_at = excluded.counted_at, qty = excluded.qty, coverage_days = excluded.coverage_days`);
}

/** `refreshShelves` for these products at one outlet, or for all. */
export async function refreshLevels(db: Db, pair: Pair, productIds?: string[]): Promise<void> {
  await refreshShelves(db, pair.supplierId, await shelvesOf(db, pair, productIds));
}
