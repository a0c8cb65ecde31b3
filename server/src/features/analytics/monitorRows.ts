import { lowCoverDays } from '@sro/domain/analytics/coverage';
import { countStatusOf, type Schedule } from '@sro/domain/stock/countStatus';
import type { StockSettings } from '@sro/domain/stock/schemas';
import type { MonitorRow } from '@sro/domain/stock/statusSchemas';
import { and, count, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { isoTime } from '../../platform/database/isoTime';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { products } from '../../schema/products';
import { isWaiting, stockLevels, stockReports } from '../../schema/stock';
import { countFacts } from '../stock/countFacts';

export type Levels = Pick<
  MonitorRow,
  'lastCountedAt' | 'countedProducts' | 'outOfStock' | 'lowCover' | 'lowestCoverageDays'
>;

export const NO_LEVELS: Levels = {
  lastCountedAt: null,
  countedProducts: 0,
  outOfStock: 0,
  lowCover: 0,
  lowestCoverageDays: null,
};

/** The SQL form of the domain's `coverLevel`, counted for each outlet. Archived products count only for `lastCountedAt`. */
export async function readLevels(
  { db, caller }: Context,
  lowBelow: number,
  only?: string[],
): Promise<Map<string, Levels>> {
  const { supplierId, outletId, productId, qty, coverageDays } = stockLevels;
  const archived = db
    .select({ id: products.id })
    .from(products)
    .where(and(eq(products.supplierId, caller.orgId), eq(products.archived, true)))
    .as('archived');
  const isSold = isNull(archived.id);
  const rows = await db
    .select({
      outletId,
      levels: sql<Levels>`json_build_object(
        'lastCountedAt', ${isoTime(sql`max(counted_at)`)},
        'countedProducts', count(*) filter (where ${isSold}),
        'outOfStock', count(*) filter (where ${isSold} and ${qty} = 0),
        'lowCover', count(*) filter (where ${isSold} and ${qty} > 0 and ${coverageDays} < ${lowBelow}),
        'lowestCoverageDays', min(${coverageDays}) filter (where ${isSold})
      )`,
    })
    .from(stockLevels)
    .leftJoin(archived, eq(archived.id, productId))
    .where(and(eq(supplierId, caller.orgId), only && isAnyOf(outletId, only)))
    .groupBy(outletId);
  return new Map(rows.map((row) => [row.outletId, row.levels]));
}

async function countWaiting({ db, caller }: Context, only: string[]): Promise<Map<string, number>> {
  const rows = await db
    .select({ outletId: stockReports.outletId, reports: count() })
    .from(stockReports)
    .where(and(eq(stockReports.supplierId, caller.orgId), isWaiting, isAnyOf(stockReports.outletId, only)))
    .groupBy(stockReports.outletId);
  return new Map(rows.map(({ outletId, reports }) => [outletId, reports]));
}

/** For these outlets, whatever the state of their links. */
export async function readMonitorRows(
  ctx: Context,
  schedule: Schedule & StockSettings,
  outletIds: string[],
): Promise<MonitorRow[]> {
  const lastReport = ctx.db
    .select({ id: stockReports.id, at: stockReports.countedAt })
    .from(stockReports)
    .where(and(eq(stockReports.outletId, links.outletId), eq(stockReports.supplierId, links.supplierId)))
    .orderBy(desc(stockReports.countedAt), desc(stockReports.arrival))
    .limit(1)
    .as('last_report');
  const outlets = ctx.db
    .select({
      linkId: links.id,
      outletId: organizations.id,
      outletName: organizations.name,
      address: organizations.address,
      logoUrl: organizations.logoUrl,
      lastReportId: lastReport.id,
      lastReportAt: lastReport.at,
      ...countFacts,
    })
    .from(links)
    .innerJoin(organizations, eq(organizations.id, links.outletId))
    .leftJoinLateral(lastReport, sql`true`)
    .where(and(eq(links.supplierId, ctx.caller.orgId), isAnyOf(links.outletId, outletIds)));
  const [rows, levels, waiting] = await Promise.all([
    outlets,
    readLevels(ctx, lowCoverDays(schedule), outletIds),
    countWaiting(ctx, outletIds),
  ]);
  return rows.map((row) => ({
    waitingReviews: waiting.get(row.outletId) ?? 0,
    ...(levels.get(row.outletId) ?? NO_LEVELS),
    ...row,
    ...countStatusOf(row, schedule),
  }));
}
