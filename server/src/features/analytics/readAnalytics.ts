import { lowCoverDays } from '@sro/domain/analytics/coverage';
import type { Analytics, AnalyticsQuery, AnalyticsRow } from '@sro/domain/analytics/schemas';
import { seriesOf, turnoverOf, type Delivered } from '@sro/domain/analytics/turnover';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found } from '../../platform/Refusal';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { products } from '../../schema/products';
import { sellIn } from '../../schema/sellIn';
import { readSchedule } from '../stock/settings';
import { readCoverage } from '../stockLevels/readCoverage';
import { matchesOutlet } from './matchesOutlet';
import { pageOfOutlets } from './pageOfOutlets';

type Day = Delivered & { day: string };

/** The product's deliveries in the range, by whoever received them. */
async function readDeliveries({ db }: Context, { productId, from, to }: AnalyticsQuery): Promise<Map<string, Day[]>> {
  const rows = await db
    .select({
      receiverId: sellIn.receiverId,
      days: sql<Day[]>`json_agg(json_build_object(
        'day', ${sellIn.deliveredOn}, 'sellIn', ${sellIn.qty}, 'orders', (${sellIn.qty} > 0)::int))`,
    })
    .from(sellIn)
    .where(and(eq(sellIn.productId, productId), between(sellIn.deliveredOn, from, to)))
    .groupBy(sellIn.receiverId);
  return new Map(rows.map(({ receiverId, days }) => [receiverId, days]));
}

/** Lists every active outlet, and one whose link has ended only for a range in which it was delivered to. */
export async function readAnalytics(ctx: Context, query: AnalyticsQuery): Promise<Analytics> {
  const { db, caller } = ctx;
  const { productId, outletId, q, sort, direction } = query;
  const isOwn = and(eq(products.id, productId), eq(products.supplierId, caller.orgId));
  found(await db.select({ id: products.id }).from(products).where(isOwn));

  const linked = await db
    .select({
      linkId: links.id,
      status: links.status,
      externalId: links.externalId,
      outletId: organizations.id,
      outletName: organizations.name,
    })
    .from(links)
    .innerJoin(organizations, eq(organizations.id, links.outletId))
    .where(
      and(eq(links.supplierId, caller.orgId), outletId ? eq(links.outletId, outletId) : undefined, matchesOutlet(q)),
    );
  const shelves = linked.map((link) => ({ ...link, productId }));
  const [covered, deliveries, schedule] = await Promise.all([
    readCoverage(db, shelves, query.to),
    readDeliveries(ctx, query),
    readSchedule(ctx, caller.orgId),
  ]);

  const rows: AnalyticsRow[] = [];
  const allDays: Day[][] = [];
  for (const { shelf, coverage } of covered) {
    const days = [shelf.outletId, shelf.linkId].flatMap((id) => deliveries.get(id) ?? []);
    if (shelf.status !== 'active' && days.length === 0) continue;
    const outlet = { outletId: shelf.outletId, outletName: shelf.outletName, externalId: shelf.externalId };
    rows.push({ ...outlet, ...turnoverOf(days, query), ...coverage });
    allDays.push(days);
  }
  const figure = sort === 'outletName' ? undefined : (row: AnalyticsRow): number | null => row[sort];
  return {
    ...pageOfOutlets(rows, query, { figure, direction }),
    series: seriesOf(allDays.flat(), query),
    totals: { ...turnoverOf(rows, query), outlets: rows.length },
    lowCoverDays: lowCoverDays(schedule),
  };
}
