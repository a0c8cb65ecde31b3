import type { StockLine, StockReport } from '@sro/domain/stock/schemas';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found } from '../../platform/Refusal';
import { programs } from '../../schema/programs';
import { hasPhotos, stockReports } from '../../schema/stock';
import { lastCountSql, packCount, unpackCount, type PackedCount } from '../stockLevels/lastCountSql';
import { pageOfReports } from './listReports';

async function readLines({ db }: Context, reportId: string): Promise<StockLine[]> {
  const { rows } = await db.execute<Omit<StockLine, 'previous'> & { previous: PackedCount }>(sql`
    select p.id as "productId", p.sku, p.name, p.unit, shelf.qty as "qtyOnHand", ${packCount('previous')} as previous
    from stock_lines shelf
    join products p on p.id = shelf.product_id
    left join ${lastCountSql(sql`c.counted_on < shelf.counted_on`)} previous on true
    where shelf.report_id = ${reportId}
    order by p.sort_name, p.id`);
  return rows.map((row) => ({ ...row, previous: unpackCount(row.previous) }));
}

async function readPreviousPhotos(
  ctx: Context,
  report: typeof stockReports.$inferSelect,
): Promise<StockReport['previousPhotos']> {
  const isEarlier = and(
    eq(stockReports.outletId, report.outletId),
    eq(stockReports.supplierId, report.supplierId),
    report.programId ? eq(stockReports.programId, report.programId) : isNull(stockReports.programId),
    hasPhotos,
    sql`${[stockReports.countedAt, stockReports.arrival]} < ${[report.countedAt, report.arrival]}`,
  );
  const [previous] = (await pageOfReports(ctx, { limit: 1 }, isEarlier)).items;
  if (!previous) return null;
  const { id, countedAt, photoUrls, displayStatus, reason } = previous;
  return { id, countedAt, photoUrls, displayStatus, reason };
}

export async function readReport(ctx: Context, id: string): Promise<StockReport> {
  const isWanted = eq(stockReports.id, id);
  const summary = found((await pageOfReports(ctx, { limit: 1 }, isWanted)).items);
  const { report, programRules } = found(
    await ctx.db
      .select({ report: stockReports, programRules: programs.body })
      .from(stockReports)
      .leftJoin(programs, eq(programs.id, stockReports.programId))
      .where(isWanted),
  );
  return {
    ...summary,
    programRules,
    verdicts: report.verdicts,
    lines: await readLines(ctx, id),
    previousPhotos: await readPreviousPhotos(ctx, report),
  };
}

export async function readReports(ctx: Context, ids: string[]): Promise<StockReport[]> {
  const reports: StockReport[] = [];
  for (const id of ids) reports.push(await readReport(ctx, id));
  return reports;
}
