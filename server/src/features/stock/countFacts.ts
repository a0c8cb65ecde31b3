import type { CountStatus } from '@sro/domain/stock/statusSchemas';
import { sql } from 'drizzle-orm';
import { isoTime } from '../../platform/database/isoTime';

/** What `countStatusOf` needs, for a select from `links`. */
export const countFacts = {
  lastCountedAt: sql<string | null>`(
    select ${isoTime(sql`max(r.counted_at)`)} from stock_reports r
    where r.outlet_id = links.outlet_id and r.supplier_id = links.supplier_id and r.line_count > 0
  )`,
  request: sql<CountStatus['request']>`(
    select json_build_object('id', q.id, 'note', q.note, 'createdAt', ${isoTime(sql`q.created_at`)})
    from count_requests q
    where q.id = (
      select a.request_id from asked_outlets a
      where a.outlet_id = links.outlet_id and a.supplier_id = links.supplier_id
      order by a.asked_at desc limit 1
    )
  )`,
};
