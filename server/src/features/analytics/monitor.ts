import { lowCoverDays } from '@sro/domain/analytics/coverage';
import { countStatusOf, type Schedule } from '@sro/domain/stock/countStatus';
import type { StockSettings } from '@sro/domain/stock/schemas';
import type { Monitor, MonitorFilter, MonitorQuery, MonitorRow, MonitorSort } from '@sro/domain/stock/statusSchemas';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { isoTime } from '../../platform/database/isoTime';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { matchesOutlet } from '../links/matchesOutlet';
import { readSchedule } from '../stock/settings';
import { NO_LEVELS, readLevels, readMonitorRows, type Levels } from './monitorRows';
import { fillPage, pageOfOutlets } from './pageOfOutlets';

/** All that is needed to count, sift and sort an outlet. */
type Standing = Pick<MonitorRow, 'outletId' | 'outletName' | 'countState' | 'lastReportAt'> & { levels: Levels };

const lastReportAt: SQL<string | null> = sql`(
  select ${isoTime(sql`max(r.counted_at)`)} from stock_reports r
  where r.outlet_id = links.outlet_id and r.supplier_id = links.supplier_id
)`;

async function readStandings(
  ctx: Context,
  schedule: Schedule & StockSettings,
  { q, sort }: MonitorQuery,
): Promise<Standing[]> {
  const outlets = ctx.db
    .select({
      outletId: organizations.id,
      outletName: organizations.name,
      at: sort === 'lastReportAt' ? lastReportAt : sql<null>`null`,
    })
    .from(links)
    .innerJoin(organizations, eq(organizations.id, links.outletId))
    .where(and(eq(links.supplierId, ctx.caller.orgId), eq(links.status, 'active'), await matchesOutlet(ctx, q)))
    .execute();
  const only = q ? (await outlets).map(({ outletId }) => outletId) : undefined;
  const [rows, levelsOf] = await Promise.all([outlets, readLevels(ctx, lowCoverDays(schedule), only)]);
  return rows.map(({ outletId, outletName, at }) => {
    const levels = levelsOf.get(outletId) ?? NO_LEVELS;
    const { countState } = countStatusOf({ lastCountedAt: levels.lastCountedAt, request: null }, schedule);
    return { outletId, outletName, lastReportAt: at, countState, levels };
  });
}

const filters: Record<MonitorFilter, (row: Standing) => boolean> = {
  overdue: ({ countState }) => countState === 'overdue' || countState === 'never',
  lowCover: ({ levels }) => levels.lowCover > 0,
  outOfStock: ({ levels }) => levels.outOfStock > 0,
};

const figures: Partial<Record<MonitorSort, (row: Standing) => string | number | null>> = {
  lastReportAt: (row) => row.lastReportAt ?? '',
  lowestCoverageDays: ({ levels }) => levels.lowestCoverageDays,
  outOfStock: ({ levels }) => levels.outOfStock,
};

export async function readMonitor(ctx: Context, query: MonitorQuery): Promise<Monitor> {
  const { filter, sort, direction } = query;
  const schedule = await readSchedule(ctx, ctx.caller.orgId);
  const rows = await readStandings(ctx, schedule, query);
  const matching = {
    overdue: rows.filter(filters.overdue),
    lowCover: rows.filter(filters.lowCover),
    outOfStock: rows.filter(filters.outOfStock),
  };
  const { overdue, lowCover, outOfStock } = matching;
  const page = pageOfOutlets(filter ? matching[filter] : rows, query, { figure: figures[sort], direction });
  return {
    ...(await fillPage(page, (outletIds) => readMonitorRows(ctx, schedule, outletIds))),
    counts: { all: rows.length, overdue: overdue.length, lowCover: lowCover.length, outOfStock: outOfStock.length },
    lowCoverDays: lowCoverDays(schedule),
  };
}
