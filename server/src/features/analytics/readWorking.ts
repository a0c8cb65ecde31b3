import type { Working, WorkingQuery } from '@sro/domain/analytics/schemas';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found } from '../../platform/Refusal';
import { deliveries } from '../../schema/deliveries';
import { orders } from '../../schema/orders';
import { isReceivedBy, sellIn } from '../../schema/sellIn';
import { readProducts } from '../products/queries';
import { readPair } from '../stock/readPair';
import { readCoverage } from '../stockLevels/readCoverage';

export async function readWorking(ctx: Context, query: WorkingQuery): Promise<Working> {
  const { productId, to } = query;
  const pair = await readPair(ctx, query);
  // A product of another supplier would give away what the outlet reports to that one.
  found(await readProducts(ctx, pair.supplierId, [productId]));
  const { coverage } = found(await readCoverage(ctx.db, [{ ...pair, productId }], to));
  const { previousCount, latestCount } = coverage;
  if (!previousCount || !latestCount) return { ...coverage, deliveries: [] };

  const isBetween = and(
    gt(sellIn.deliveredAt, previousCount.countedAt),
    lte(sellIn.deliveredAt, latestCount.countedAt),
  );
  const rows = await ctx.db
    .select({
      id: sellIn.sourceId,
      deliveredAt: sellIn.deliveredAt,
      qty: sellIn.qty,
      number: orders.number,
      externalId: deliveries.externalId,
    })
    .from(sellIn)
    .leftJoin(orders, eq(orders.id, sellIn.sourceId))
    .leftJoin(deliveries, eq(deliveries.id, sellIn.sourceId))
    .where(and(eq(sellIn.productId, productId), isReceivedBy(pair), isBetween))
    .orderBy(sellIn.deliveredAt, sellIn.sourceId);
  const between = rows.map(({ number, externalId, ...delivery }): Working['deliveries'][number] =>
    number === null
      ? { ...delivery, source: 'outside', reference: ctx.caller.side === 'supplier' ? externalId : null }
      : { ...delivery, source: 'order', reference: String(number) },
  );
  return { ...coverage, deliveries: between };
}
