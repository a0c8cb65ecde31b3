import type { CountStatus } from '@sro/domain/stock/statusSchemas';
import { sql, type SQL } from 'drizzle-orm';

/** A time, written as the API writes times. */
export const isoTime = (column: string): SQL =>
  sql.raw(`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

/** What `countStatusOf` needs, for a select from `links`. */
export const countFacts = {
  lastCountedAt: sql<string | null>`(
    select ${isoTime('max(r.counted_at)')} from stock_reports r
    where r.outlet_id = links.outlet_id and r.supplier_id = links.supplier_id and r.line_count > 0
  )`,
  request: sql<CountStatus['request']>`(
    select json_build_object('id', q.id, 'note', q.note, 'createdAt', ${isoTime('q.created_at')})
    from count_requests q
    where q.id = (
      select a.request_id from asked_outlets a
      where a.outlet_id = links.outlet_id and a.supplier_id = links.supplier_id
      order by a.asked_at desc limit 1
    )
  )`,
};
