import type { Batch, BatchResult } from '@sro/domain/batches';
import { BatchDelivery, type Delivery } from '@sro/domain/deliveries/schemas';
import { limits } from '@sro/domain/limits';
import { and, eq, inArray } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { ItemResult } from '../../platform/batchResults';
import type { Context } from '../../platform/context';
import { later } from '../../platform/later';
import { logChange } from '../../platform/logChange';
import { found, invalidField, Refusal } from '../../platform/Refusal';
import { runBatch } from '../../platform/runBatch';
import { deliveries } from '../../schema/deliveries';
import { links } from '../../schema/links';
import { orders } from '../../schema/orders';
import { products } from '../../schema/products';
import { readSchedule } from '../stock/settings';
import { recordSellIn } from '../stockLevels/recordSellIn';

type Content = Pick<Delivery, 'linkId' | 'deliveredAt' | 'lines'>;
type Saved = Required<Pick<ItemResult, 'id' | 'outcome'>>;

/** A back office's clock may run a little ahead of the server's. */
const CLOCK_SLACK = { minutes: 5 };

async function findLink(
  { db, caller }: Context,
  item: BatchDelivery,
): Promise<{ id: string; outletId: string | null }> {
  const { linkId, linkExternalId } = item;
  const [link] = await db
    .select({ id: links.id, outletId: links.outletId })
    .from(links)
    .where(
      and(
        eq(links.supplierId, caller.orgId),
        linkId ? eq(links.id, linkId) : undefined,
        linkExternalId ? eq(links.externalId, linkExternalId) : undefined,
      ),
    );
  if (!link) throw invalidField(linkId ? '/linkId' : '/linkExternalId', { rule: 'unknown-record' });
  return link;
}

/** Two lines for one product are added together, and the limit holds for the sum. */
async function findLines({ db, caller }: Context, { lines }: BatchDelivery): Promise<Delivery['lines']> {
  const skus = lines.map(({ sku }) => sku);
  const known = await db
    .select({ productId: products.id, sku: products.sku, name: products.name })
    .from(products)
    .where(and(eq(products.supplierId, caller.orgId), inArray(products.sku, skus)));
  const bySku = new Map(known.map((product) => [product.sku, { ...product, qty: 0 }]));
  const merged = lines.map(({ sku, qty }, index) => {
    const line = bySku.get(sku);
    if (!line) throw invalidField(`/lines/${index}/sku`, { rule: 'unknown-record' });
    line.qty += qty;
    if (Math.abs(line.qty) <= limits.countQty) return line;
    throw invalidField(`/lines/${index}/qty`, { rule: 'too-high', params: { max: limits.countQty } });
  });
  return [...new Set(merged)];
}

async function assertNoOrder({ db, caller }: Context, externalId: string): Promise<void> {
  const isTwin = and(eq(orders.supplierId, caller.orgId), eq(orders.externalId, externalId));
  const [order] = await db.select({ number: orders.number }).from(orders).where(isTwin);
  if (order) throw new Refusal('delivery-is-order', order);
}

const gistOf = ({ linkId, deliveredAt, lines }: Content): string =>
  [linkId, deliveredAt, ...lines.map(({ productId, qty }) => `${productId} ${qty}`).sort()].join();

async function upsert({ db, caller, now }: Context, externalId: string, content: Content): Promise<Saved> {
  const [supplierId, updatedAt] = [caller.orgId, now.toISOString()];
  const [inserted] = await db
    .insert(deliveries)
    .values({ ...content, id: newId(), supplierId, externalId, createdAt: updatedAt, updatedAt })
    .onConflictDoNothing()
    .returning({ id: deliveries.id });
  if (inserted) return { id: inserted.id, outcome: 'created' };

  const isStored = and(eq(deliveries.supplierId, supplierId), eq(deliveries.externalId, externalId));
  const stored = found(await db.select().from(deliveries).where(isStored).for('no key update'));
  if (gistOf(stored) === gistOf(content)) return { id: stored.id, outcome: 'unchanged' };
  await db
    .update(deliveries)
    .set({ ...content, updatedAt })
    .where(isStored);
  return { id: stored.id, outcome: 'updated' };
}

async function saveDelivery(ctx: Context, item: BatchDelivery, timeZone: string): Promise<Saved> {
  const supplierId = ctx.caller.orgId;
  const deliveredAt = new Date(item.deliveredAt).toISOString();
  if (Date.parse(deliveredAt) > Date.parse(later(ctx.now, CLOCK_SLACK))) {
    throw invalidField('/deliveredAt', { rule: 'in-future' });
  }
  await assertNoOrder(ctx, item.externalId);
  const { id: linkId, outletId } = await findLink(ctx, item);
  const lines = await findLines(ctx, item);
  const { id, outcome } = await upsert(ctx, item.externalId, { linkId, deliveredAt, lines });
  if (outcome === 'created' || outcome === 'updated') {
    await recordSellIn(ctx.db, { sourceId: id, supplierId, receiverId: linkId, deliveredAt, timeZone, lines });
    await logChange(ctx, { kind: 'delivery', action: outcome, recordId: id, supplierId, outletId });
  }
  return { id, outcome };
}

export async function saveDeliveries(outer: Context, batch: Batch): Promise<BatchResult> {
  const { timeZone } = await readSchedule(outer, outer.caller.orgId);
  return runBatch(outer, batch, BatchDelivery, (ctx, item) => saveDelivery(ctx, item, timeZone));
}
