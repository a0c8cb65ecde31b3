import { dateIn } from '@sro/domain/dates';
import { and, eq, gte, inArray, or } from 'drizzle-orm';
import type { Db } from '../../platform/database/openDatabase';
import { links } from '../../schema/links';
import { sellIn } from '../../schema/sellIn';
import { stockLevels } from '../../schema/stock';
import { isLevelOf } from './readCoverage';
import { refreshLevels } from './refreshLevels';

type Row = typeof sellIn.$inferSelect;

interface Arrival extends Pick<Row, 'sourceId' | 'supplierId' | 'receiverId' | 'deliveredAt'> {
  timeZone: string;
  lines: { productId: string; qty: number }[];
}

/** Only a delivery dated at or before a product's last count changes its coverage, so most change none. */
async function refreshAffected(db: Db, rows: Row[]): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const { supplierId, receiverId, deliveredAt } = first;
  // Waits for a count that is being written, and makes the next one wait. Deliveries do not hold each other up.
  const [link] = await db
    .select({ id: links.id, outletId: links.outletId })
    .from(links)
    .where(and(eq(links.supplierId, supplierId), or(eq(links.id, receiverId), eq(links.outletId, receiverId))))
    .for('key share');
  if (!link?.outletId) return;
  const pair = { linkId: link.id, supplierId, outletId: link.outletId };
  const productIds = rows.map(({ productId }) => productId);
  const levels = await db
    .select({ productId: stockLevels.productId })
    .from(stockLevels)
    .where(and(isLevelOf(pair), inArray(stockLevels.productId, productIds), gte(stockLevels.countedAt, deliveredAt)))
    .orderBy(stockLevels.productId)
    .for('update');
  const affected = levels.map(({ productId }) => productId);
  await refreshLevels(db, pair, affected);
}

/** Records what an order or an outside delivery brought, in place of whatever was recorded for it before. */
export async function recordSellIn(db: Db, { lines, timeZone, ...arrival }: Arrival): Promise<void> {
  const removed = await db.delete(sellIn).where(eq(sellIn.sourceId, arrival.sourceId)).returning();
  const deliveredOn = dateIn(timeZone, new Date(arrival.deliveredAt));
  const added = lines.flatMap(({ productId, qty }) => (qty ? [{ ...arrival, deliveredOn, productId, qty }] : []));
  if (added.length > 0) await db.insert(sellIn).values(added);
  await refreshAffected(db, removed);
  await refreshAffected(db, added);
}
