import { lowCoverDays } from '@sro/domain/analytics/coverage';
import type { Analytics, AnalyticsQuery, AnalyticsRow, AnalyticsSort, Coverage } from '@sro/domain/analytics/schemas';
import { seriesOf, turnoverOf, type Delivered } from '@sro/domain/analytics/turnover';
import { and, between, eq, sql, sum } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database/asJson';
import { found } from '../../platform/Refusal';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { products } from '../../schema/products';
import { acrossOutlets, sellIn } from '../../schema/sellIn';
import { matchesOutlet } from '../links/matchesOutlet';
import { readSchedule } from '../stock/settings';
import { readCoverage } from '../stockLevels/readCoverage';
import { pageOfOutlets } from './pageOfOutlets';

interface Sums {
  byReceiver: Map<string, Delivered>;
  byDay: (Delivered & { day: string })[];
}

/** Sums the product's deliveries in the range both ways, in one pass. */
async function sumDeliveries({ db }: Context, query: AnalyticsQuery, receiverIds: string[]): Promise<Sums> {
  const rows = await db
    .select({
      receiverId: sql<string | null>`${sellIn.receiverId}`,
      day: sellIn.deliveredOn,
      orders: sql<number>`count(*) filter (where ${sellIn.qty} > 0)::int`,
      sellIn: sum(sellIn.qty).mapWith(Number),
    })
    .from(sellIn)
    .where(
      and(
        eq(sellIn.productId, query.productId),
        acrossOutlets,
        between(sellIn.deliveredOn, query.from, query.to),
        sql`${sellIn.receiverId} = any(${sql.param(receiverIds)}::uuid[])`,
      ),
    )
    .groupBy(sql`grouping sets (${sellIn.receiverId}, ${sellIn.deliveredOn})`);
  return {
    byReceiver: new Map(rows.flatMap((row) => (row.receiverId ? [[row.receiverId, row]] : []))),
    byDay: rows.filter(({ receiverId }) => !receiverId),
  };
}

/** Only these sorts need every outlet's coverage. The others read it for their page alone. */
const isCoverageFigure = (sort: AnalyticsSort): sort is AnalyticsSort & keyof Coverage =>
  sort === 'latestStock' || sort === 'consumption' || sort === 'coverageDays';

/** Lists every active outlet, and one whose link has ended only for a range in which it was delivered to. */
export async function readAnalytics(ctx: Context, query: AnalyticsQuery): Promise<Analytics> {
  const { db, caller } = ctx;
  const { productId, outletId, q, sort, direction } = query;
  const isOwn = and(eq(products.id, productId), eq(products.supplierId, caller.orgId));
  found(await db.select({ id: products.id }).from(products).where(isOwn));

  const { id: linkId, status, externalId } = links;
  const linked = await db
    .select({ row: asJson({ linkId, status, externalId, outletId: organizations.id, outletName: organizations.name }) })
    .from(links)
    .innerJoin(organizations, eq(organizations.id, links.outletId))
    .where(
      and(
        eq(links.supplierId, caller.orgId),
        outletId ? eq(links.outletId, outletId) : undefined,
        await matchesOutlet(ctx, q),
      ),
    );
  const shelves = linked.map(({ row }) => Object.assign(row, { productId }));
  const receiverIds = shelves.flatMap((shelf) => [shelf.outletId, shelf.linkId]);
  const [covered, { byReceiver, byDay }, schedule] = await Promise.all([
    isCoverageFigure(sort) ? readCoverage(db, shelves, query.to) : [],
    sumDeliveries(ctx, query, receiverIds),
    readSchedule(ctx, caller.orgId),
  ]);

  const rows = shelves.flatMap((shelf, place) => {
    const delivered = [shelf.outletId, shelf.linkId].flatMap((id) => byReceiver.get(id) ?? []);
    if (shelf.status !== 'active' && delivered.length === 0) return [];
    return [Object.assign(shelf, { turnover: turnoverOf(delivered, query), coverage: covered[place]?.coverage })];
  });
  const figure =
    sort === 'outletName'
      ? undefined
      : ({ turnover, coverage }: (typeof rows)[number]): number | null =>
          isCoverageFigure(sort) ? (coverage?.[sort] ?? null) : turnover[sort];
  const { items, nextCursor } = pageOfOutlets(rows, query, { figure, direction });
  return {
    items: (await readCoverage(db, items, query.to)).map(({ shelf, coverage }): AnalyticsRow => ({
      outletId: shelf.outletId,
      outletName: shelf.outletName,
      externalId: shelf.externalId,
      ...shelf.turnover,
      ...coverage,
    })),
    nextCursor,
    series: seriesOf(byDay, query),
    totals: {
      ...turnoverOf(
        rows.map(({ turnover }) => turnover),
        query,
      ),
      outlets: rows.length,
    },
    lowCoverDays: lowCoverDays(schedule),
  };
}
