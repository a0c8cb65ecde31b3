import type { StockLine, StockReport } from '@sro/domain/stock/schemas';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { isoTime } from '../../platform/database/isoTime';
import { found } from '../../platform/Refusal';
import { programs } from '../../schema/programs';
import { stockReports } from '../../schema/stock';
import { lastCountSql, packCount, unpackCount, type PackedCount } from '../stockLevels/lastCountSql';
import { pageOfReports } from './listReports';

const packedLines = sql<(Omit<StockLine, 'previous'> & { previous: PackedCount })[]>`(
  select coalesce(json_agg(json_build_object(
    'productId', p.id, 'sku', p.sku, 'name', p.name, 'unit', p.unit, 'qtyOnHand', shelf.qty,
    'previous', ${packCount('previous')}
  ) order by p.sort_name, p.id), '[]')
  from stock_lines shelf
  join products p on p.id = shelf.product_id
  left join ${lastCountSql(sql`c.counted_on < shelf.counted_on`)} previous on true
  where shelf.report_id = stock_reports.id
)`;

const previousPhotos = sql<StockReport['previousPhotos']>`(
  select json_build_object(
    'id', r.id, 'countedAt', ${isoTime(sql`r.counted_at`)}, 'photoUrls', r.photo_urls, 'displayStatus', r.display_status,
    'reason', r.verdicts -> -1 ->> 'reason'
  )
  from stock_reports r
  where r.outlet_id = stock_reports.outlet_id and r.supplier_id = stock_reports.supplier_id
    and r.program_id is not distinct from stock_reports.program_id and r.photo_urls <> '{}'
    and (r.counted_at, r.arrival) < (stock_reports.counted_at, stock_reports.arrival)
  order by r.counted_at desc, r.arrival desc limit 1
)`;

export async function readReports(ctx: Context, ids: string[]): Promise<StockReport[]> {
  const { id, verdicts } = stockReports;
  const { items } = await pageOfReports(ctx, { limit: ids.length }, isAnyOf(id, ids));
  const summaries = new Map(items.map((summary) => [summary.id, summary]));
  const details = await ctx.db
    .select({ id, verdicts, programRules: programs.body, lines: packedLines, previousPhotos })
    .from(stockReports)
    .leftJoin(programs, eq(programs.id, stockReports.programId))
    .where(isAnyOf(id, [...summaries.keys()]));
  return details.flatMap((detail) => {
    const summary = summaries.get(detail.id);
    const lines = detail.lines.map((line) => ({ ...line, previous: unpackCount(line.previous) }));
    return summary ? [{ ...summary, ...detail, lines }] : [];
  });
}

export const readReport = async (ctx: Context, id: string): Promise<StockReport> => found(await readReports(ctx, [id]));
