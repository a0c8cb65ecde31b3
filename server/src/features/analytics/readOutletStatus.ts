import type { OutletStatus, SeriesPoint } from '@sro/domain/analytics/schemas';
import { seriesOf } from '@sro/domain/analytics/turnover';
import { grants } from '@sro/domain/apiKeys/scopes';
import { addDays } from '@sro/domain/dates';
import { and, between, eq, sql, sum } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found } from '../../platform/Refusal';
import { isReceivedBy, sellIn } from '../../schema/sellIn';
import { readLink } from '../links/queries';
import { listOrders } from '../orders/listOrders';
import { listDisplays } from '../stock/displays';
import { readSchedule } from '../stock/settings';
import type { Pair } from '../stockLevels/readCoverage';
import { readMonitorRows } from './monitorRows';

const DAYS_SHOWN = 12 * 7;

async function readSeries({ db }: Context, pair: Pair, today: string): Promise<SeriesPoint[]> {
  const range = { from: addDays(today, 1 - DAYS_SHOWN), to: today };
  const days = await db
    .select({
      day: sellIn.deliveredOn,
      orders: sql<number>`count(distinct ${sellIn.sourceId}) filter (where ${sellIn.qty} > 0)::int`,
      sellIn: sum(sellIn.qty).mapWith(Number),
    })
    .from(sellIn)
    .where(
      and(
        isReceivedBy(pair),
        eq(sellIn.supplierId, pair.supplierId),
        between(sellIn.deliveredOn, range.from, range.to),
      ),
    )
    .groupBy(sellIn.deliveredOn);
  return seriesOf(days, range);
}

async function readLastOrder(ctx: Context, outletId: string): Promise<OutletStatus['lastOrder']> {
  const [order] = (await listOrders(ctx, { limit: 1, outletId })).items;
  if (!order) return null;
  const { id, number, status, total, currency, createdAt } = order;
  return { id, number, status, total, currency, createdAt };
}

export async function readOutletStatus(ctx: Context, outletId: string): Promise<OutletStatus> {
  const { orgId: supplierId, scopes } = ctx.caller;
  const schedule = await readSchedule(ctx, supplierId);
  const row = found(await readMonitorRows(ctx, schedule, [outletId]));
  const pair = { linkId: row.linkId, supplierId, outletId };
  return {
    ...row,
    active: (await readLink(ctx, row.linkId)).status === 'active',
    series: await readSeries(ctx, pair, schedule.today),
    lastOrder: !scopes || grants(scopes, 'orders:read') ? await readLastOrder(ctx, outletId) : null,
    displays: await listDisplays(ctx, pair, schedule),
  };
}
