import { coverLevel, lowCoverDays } from '@sro/domain/analytics/coverage';
import type { Cover, CoverLine, PairQuery } from '@sro/domain/analytics/schemas';
import { suggestOrder } from '@sro/domain/analytics/suggestOrder';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { isReceivedBy, sellIn } from '../../schema/sellIn';
import { stockLevels } from '../../schema/stock';
import { readProducts } from '../products/queries';
import { readOnOrder } from '../stock/readOnOrder';
import { readPair } from '../stock/readPair';
import { readSchedule } from '../stock/settings';
import { isLevelOf, readPairCoverage, type Pair } from '../stockLevels/readCoverage';

type Since = { deliveredOn: string; qty: number }[];

/** Each product's deliveries after its last count, oldest first. */
async function readDeliveriesSince({ db }: Context, pair: Pair): Promise<Map<string, Since>> {
  const rows = await db
    .select({
      productId: stockLevels.productId,
      since: sql<Since>`json_agg(
        json_build_object('deliveredOn', ${sellIn.deliveredOn}, 'qty', ${sellIn.qty}) order by ${sellIn.deliveredAt})`,
    })
    .from(stockLevels)
    .innerJoin(sellIn, and(eq(sellIn.productId, stockLevels.productId), gt(sellIn.deliveredAt, stockLevels.countedAt)))
    .where(and(isLevelOf(pair), isReceivedBy(pair)))
    .groupBy(stockLevels.productId);
  return new Map(rows.map(({ productId, since }) => [productId, since]));
}

const urgencyOf = ({ level, coverageDays }: CoverLine): number =>
  level === 'out' ? -1 : (coverageDays ?? Number.MAX_SAFE_INTEGER);

export async function readCover(ctx: Context, query: PairQuery): Promise<Cover> {
  const pair = await readPair(ctx, query);
  const { today, coverDays } = await readSchedule(ctx, pair.supplierId);
  const lowBelow = lowCoverDays({ coverDays });
  const covered = await readPairCoverage(ctx.db, pair);
  const since = await readDeliveriesSince(ctx, pair);
  const onOrder = await readOnOrder(ctx, pair);
  const products = await readProducts(ctx, pair.supplierId, [...covered.keys()]);

  const items = products.flatMap((product): CoverLine[] => {
    const { id, orderMultiple, archived } = product;
    const coverage = covered.get(id);
    if (!coverage || archived) return [];
    const supply = { onOrder: onOrder.get(id) ?? 0, deliveriesSince: since.get(id) ?? [] };
    const suggestion = suggestOrder(coverage, { today, coverDays, orderMultiple, ...supply });
    return [{ ...coverage, product, suggestion, level: coverLevel(coverage, lowBelow) }];
  });
  return { items: items.sort((a, b) => urgencyOf(a) - urgencyOf(b)), coverDays, lowCoverDays: lowBelow };
}
