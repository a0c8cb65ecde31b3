import type { Batch, BatchResult } from '@sro/domain/batches';
import { BatchDelivery, type Delivery } from '@sro/domain/deliveries/schemas';
import { limits } from '@sro/domain/limits';
import { v7 as newId } from 'uuid';
import type { ItemResult } from '../../platform/batchResults';
import type { Context } from '../../platform/context';
import { upsertRows } from '../../platform/database/upsertRows';
import { later } from '../../platform/later';
import { logChange } from '../../platform/logChange';
import { invalidField, Refusal } from '../../platform/Refusal';
import { runBatch, type BatchPlan } from '../../platform/runBatch';
import { deliveries } from '../../schema/deliveries';
import { readSchedule } from '../stock/settings';
import { recordSellIn } from '../stockLevels/recordSellIn';
import { readNamed, type Named, type Row } from './readNamed';

/** A back office's clock may run a little ahead of the server's. */
const CLOCK_SLACK = { minutes: 5 };

function findLink({ links }: Named, { linkId, linkExternalId }: BatchDelivery): Named['links'][number] {
  const link = links.find(
    ({ id, externalId }) => (linkId ?? id) === id && (linkExternalId ?? externalId) === externalId,
  );
  if (!link) throw invalidField(linkId ? '/linkId' : '/linkExternalId', { rule: 'unknown-record' });
  return link;
}

/** Two lines for one product are added together, and the limit holds for the sum. */
function findLines({ products }: Named, { lines }: BatchDelivery): Delivery['lines'] {
  const merged = new Map<string, Delivery['lines'][number]>();
  for (const [index, { sku, qty }] of lines.entries()) {
    const product = products.get(sku);
    if (!product) throw invalidField(`/lines/${index}/sku`, { rule: 'unknown-record' });
    const sum = qty + (merged.get(sku)?.qty ?? 0);
    if (Math.abs(sum) > limits.countQty)
      throw invalidField(`/lines/${index}/qty`, { rule: 'too-high', params: { max: limits.countQty } });
    merged.set(sku, { ...product, qty: sum });
  }
  return [...merged.values()];
}

const gistOf = ({ linkId, deliveredAt, lines }: Row): string =>
  [linkId, deliveredAt, ...lines.map(({ productId, qty }) => `${productId} ${qty}`).sort()].join();

async function plan(ctx: Context, items: BatchDelivery[]): Promise<BatchPlan<BatchDelivery>> {
  const [supplierId, updatedAt] = [ctx.caller.orgId, ctx.now.toISOString()];
  const { timeZone } = await readSchedule(ctx, supplierId);
  const named = await readNamed(ctx, items);
  const toWrite = new Map<string, Row>();
  const logged: { action: 'created' | 'updated'; recordId: string; outletId: string | null }[] = [];

  function apply(item: BatchDelivery): ItemResult {
    const { externalId } = item;
    const deliveredAt = new Date(item.deliveredAt).toISOString();
    if (Date.parse(deliveredAt) > Date.parse(later(ctx.now, CLOCK_SLACK)))
      throw invalidField('/deliveredAt', { rule: 'in-future' });
    const number = named.orderNumbers.get(externalId);
    if (number !== undefined) throw new Refusal('delivery-is-order', { number });
    const { id: linkId, outletId } = findLink(named, item);
    const before = toWrite.get(externalId) ?? named.stored.get(externalId);
    const { id = newId(), createdAt = updatedAt } = before ?? {};
    const row = {
      id,
      supplierId,
      linkId,
      externalId,
      deliveredAt,
      createdAt,
      updatedAt,
      lines: findLines(named, item),
    };
    if (before && gistOf(before) === gistOf(row)) return { id, outcome: 'unchanged' };
    const action = before ? 'updated' : 'created';
    toWrite.set(externalId, row);
    logged.push({ action, recordId: id, outletId });
    return { id, outcome: action };
  }

  async function finish(): Promise<void> {
    const rows = [...toWrite.values()];
    await upsertRows(ctx.db, deliveries, rows, ['linkId', 'deliveredAt', 'lines', 'updatedAt']);
    const arrivals = rows.map(({ id: sourceId, linkId: receiverId, deliveredAt, lines }) => ({
      sourceId,
      supplierId,
      receiverId,
      deliveredAt,
      timeZone,
      lines,
    }));
    await recordSellIn(ctx.db, arrivals);
    await logChange(
      ctx,
      logged.map((change) => ({ kind: 'delivery', supplierId, ...change })),
    );
  }
  return { apply, finish };
}

export const saveDeliveries = (ctx: Context, batch: Batch): Promise<BatchResult> =>
  runBatch(ctx, batch, BatchDelivery, plan);
