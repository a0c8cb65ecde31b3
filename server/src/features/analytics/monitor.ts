import { lowCoverDays } from '@sro/domain/analytics/coverage';
import { countStatusOf, type Schedule } from '@sro/domain/stock/countStatus';
import type { StockSettings } from '@sro/domain/stock/schemas';
import type { Monitor, MonitorFilter, MonitorQuery, MonitorRow, MonitorSort } from '@sro/domain/stock/statusSchemas';
import { and, count, desc, eq, min, notInArray, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { products } from '../../schema/products';
import { isWaiting, stockLevels, stockReports } from '../../schema/stock';
import { matchesOutlet } from '../links/matchesOutlet';
import { countFacts } from '../stock/countFacts';
import { readSchedule } from '../stock/settings';
import { pageOfOutlets } from './pageOfOutlets';

/** One outlet, whatever the state of its link, or all the active ones that match. */
type Scope = { outletId: string; q?: never } | { outletId?: never; q?: string };
type Levels = Pick<MonitorRow, 'countedProducts' | 'outOfStock' | 'lowCover' | 'lowestCoverageDays'>;

const NO_LEVELS: Levels = { countedProducts: 0, outOfStock: 0, lowCover: 0, lowestCoverageDays: null };

/** The SQL form of the domain's `coverLevel`, counted for each outlet. */
async function readLevels({ db, caller }: Context, lowBelow: number, only?: string[]): Promise<Map<string, Levels>> {
  const { supplierId, outletId, productId, qty, coverageDays } = stockLevels;
  const archived = db
    .select({ id: products.id })
    .from(products)
    .where(and(eq(products.supplierId, caller.orgId), eq(products.archived, true)));
  const rows = await db
    .select({
      outletId,
      countedProducts: count(),
      outOfStock: sql<number>`count(*) filter (where ${qty} = 0)::int`,
      lowCover: sql<number>`count(*) filter (where ${qty} > 0 and ${coverageDays} < ${lowBelow})::int`,
      lowestCoverageDays: min(coverageDays),
    })
    .from(stockLevels)
    .where(and(eq(supplierId, caller.orgId), only && isAnyOf(outletId, only), notInArray(productId, archived)))
    .groupBy(outletId);
  return new Map(rows.map(({ outletId: id, ...levels }) => [id, levels]));
}

async function countWaiting({ db, caller }: Context, only?: string[]): Promise<Map<string, number>> {
  const rows = await db
    .select({ outletId: stockReports.outletId, reports: count() })
    .from(stockReports)
    .where(and(eq(stockReports.supplierId, caller.orgId), isWaiting, only && isAnyOf(stockReports.outletId, only)))
    .groupBy(stockReports.outletId);
  return new Map(rows.map(({ outletId, reports }) => [outletId, reports]));
}

export async function readMonitorRows(
  ctx: Context,
  schedule: Schedule & StockSettings,
  { outletId, q }: Scope,
): Promise<MonitorRow[]> {
  const lastReport = ctx.db
    .select({ id: stockReports.id, at: stockReports.countedAt })
    .from(stockReports)
    .where(and(eq(stockReports.outletId, links.outletId), eq(stockReports.supplierId, links.supplierId)))
    .orderBy(desc(stockReports.countedAt), desc(stockReports.arrival))
    .limit(1)
    .as('last_report');
  const isWanted = outletId
    ? eq(links.outletId, outletId)
    : and(eq(links.status, 'active'), await matchesOutlet(ctx, q));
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
    .where(and(eq(links.supplierId, ctx.caller.orgId), isWanted));
  const found = outlets.execute();
  const only = outletId || q ? (await found).map((row) => row.outletId) : undefined;
  const [rows, levels, waiting] = await Promise.all([
    found,
    readLevels(ctx, lowCoverDays(schedule), only),
    countWaiting(ctx, only),
  ]);
  return rows.map((row) => ({
    waitingReviews: waiting.get(row.outletId) ?? 0,
    ...row,
    ...countStatusOf(row, schedule),
    ...(levels.get(row.outletId) ?? NO_LEVELS),
  }));
}

const filters: Record<MonitorFilter, (row: MonitorRow) => boolean> = {
  overdue: ({ countState }) => countState === 'overdue' || countState === 'never',
  lowCover: ({ lowCover }) => lowCover > 0,
  outOfStock: ({ outOfStock }) => outOfStock > 0,
};

const figures: Partial<Record<MonitorSort, (row: MonitorRow) => string | number | null>> = {
  lastReportAt: ({ lastReportAt }) => lastReportAt ?? '',
  lowestCoverageDays: ({ lowestCoverageDays }) => lowestCoverageDays,
  outOfStock: ({ outOfStock }) => outOfStock,
};

export async function readMonitor(ctx: Context, query: MonitorQuery): Promise<Monitor> {
  const { q, filter, sort, direction } = query;
  const schedule = await readSchedule(ctx, ctx.caller.orgId);
  const rows = await readMonitorRows(ctx, schedule, { q });
  const matching = {
    overdue: rows.filter(filters.overdue),
    lowCover: rows.filter(filters.lowCover),
    outOfStock: rows.filter(filters.outOfStock),
  };
  const { overdue, lowCover, outOfStock } = matching;
  return {
    ...pageOfOutlets(filter ? matching[filter] : rows, query, { figure: figures[sort], direction }),
    counts: { all: rows.length, overdue: overdue.length, lowCover: lowCover.length, outOfStock: outOfStock.length },
    lowCoverDays: lowCoverDays(schedule),
  };
}
