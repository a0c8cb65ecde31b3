import { applyChanges } from '@sro/domain/products/savedCatalogue';
import type { CountSheet } from '@sro/domain/stock/statusSchemas';
import { and, eq, gte } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { later } from '../../platform/later';
import { isReceivedBy, sellIn } from '../../schema/sellIn';
import { readProducts } from '../products/queries';
import { readPairCoverage } from '../stockLevels/readCoverage';
import { readOnOrder } from './readOnOrder';
import { readPair } from './readPair';

const DAYS_BACK = 365;

export async function readCountSheet(ctx: Context, supplierId: string): Promise<CountSheet> {
  const pair = await readPair(ctx, { supplierId });
  const counted = await readPairCoverage(ctx.db, pair);
  const isRecent = gte(sellIn.deliveredOn, later(ctx.now, { days: -DAYS_BACK }).slice(0, 10));
  const delivered = await ctx.db
    .selectDistinct({ id: sellIn.productId })
    .from(sellIn)
    .where(and(isReceivedBy(pair), eq(sellIn.supplierId, supplierId), isRecent));
  const onOrder = await readOnOrder(ctx, pair);
  const ids = new Set([...counted.keys(), ...delivered.map(({ id }) => id), ...onOrder.keys()]);
  const products = await readProducts(ctx, supplierId, [...ids]);
  // As in the catalogue: what is on sale, by name.
  const items = applyChanges([], products).map((product) => ({
    product,
    lastCount: counted.get(product.id)?.latestCount ?? null,
  }));
  return { items };
}
