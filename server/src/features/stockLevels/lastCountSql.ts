import type { Count } from '@sro/domain/stock/schemas';
import { sql, type SQL } from 'drizzle-orm';
import { stockLines } from '../../schema/stock';

/**
 * A lateral subquery for the count that stands for the last counting day that meets `onDay`. It is for the
 * `outlet_id` and `product_id` of the outer row `shelf`. Of two counts on one day, the later stands.
 */
export const lastCountSql = (onDay: SQL): SQL => sql`lateral (
  select c.report_id, c.qty, c.counted_at, c.counted_on from ${stockLines} c
  where c.product_id = shelf.product_id and c.outlet_id = shelf.outlet_id and ${onDay}
  order by c.counted_on desc, c.counted_at desc, c.arrival desc limit 1
)`;

export type PackedCount = [reportId: string, qty: number, countedAtMs: number, countedOn: string] | null;

/** Selects the row of a `lastCountSql` as one value, for `unpackCount`. */
export const packCount = (alias: string): SQL =>
  sql.raw(`case when ${alias}.qty is not null then json_build_array(
    ${alias}.report_id, ${alias}.qty, extract(epoch from ${alias}.counted_at) * 1000, ${alias}.counted_on) end`);

export function unpackCount(packed: PackedCount): Count | null {
  if (!packed) return null;
  const [reportId, qty, countedAtMs, countedOn] = packed;
  return { reportId, qty, countedAt: new Date(countedAtMs).toISOString(), countedOn };
}
