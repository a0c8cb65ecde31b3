import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/openDatabase';
import { readPairCoverage, type Pair } from './readCoverage';

/**
 * Works out `stock_levels` afresh for these products, or for all. The caller must keep other writers out: a count or
 * a claim holds the link `for update`, and a delivery holds it `for key share` along with the levels that it changes.
 */
export async function refreshLevels(db: Db, pair: Pair, productIds?: string[]): Promise<void> {
  const levels = [...(await readPairCoverage(db, pair, productIds))].map(
    ([productId, { latestCount, coverageDays }]) => ({ productId, coverageDays, ...latestCount }),
  );
  if (levels.length === 0) return;
  await db.execute(sql`
    insert into stock_levels (supplier_id, outlet_id, product_id, counted_at, qty, coverage_days)
    select ${pair.supplierId}, ${pair.outletId}, level.*
    from json_to_recordset(${JSON.stringify(levels)})
      as level ("productId" uuid, "countedAt" timestamptz, qty int, "coverageDays" float8)
    on conflict (supplier_id, outlet_id, product_id) do update
    set counted_at = excluded.counted_at, qty = excluded.qty, coverage_days = excluded.coverage_days`);
}
