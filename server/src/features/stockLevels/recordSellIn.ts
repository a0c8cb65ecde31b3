import { dateIn } from '@sro/domain/dates';
import { and, eq, or, sql } from 'drizzle-orm';
import { isListed } from '../../platform/database/isAnyOf';
import type { Db } from '../../platform/database/openDatabase';
import { statement, type Marks } from '../../platform/database/statement';
import { links } from '../../schema/links';
import { sellIn } from '../../schema/sellIn';
import { stockLevels } from '../../schema/stock';
import { refreshShelves } from './refreshLevels';

type Row = typeof sellIn.$inferSelect;

export interface Arrival extends Pick<Row, 'sourceId' | 'supplierId' | 'receiverId' | 'deliveredAt'> {
  timeZone: string;
  lines: { productId: string; qty: number }[];
}

type Ids<Name extends string> = Marks<Record<Name, string>>;

const removeRows = statement('remove_sell_in', (db, { sourceIds }: Ids<'sourceIds'>) => ({
  query: db.delete(sellIn).where(isListed(sellIn.sourceId, sourceIds)).returning(),
}));

const addRows = statement('add_sell_in', (db, { json }: Ids<'json'>) => ({
  query: db
    .insert(sellIn)
    .select(
      sql`select * from json_to_recordset(${json}) as rows ("sourceId" uuid, "productId" uuid, "supplierId" uuid,
        "receiverId" uuid, "deliveredAt" timestamptz, "deliveredOn" date, qty integer)`,
    )
    .returning({ qty: sellIn.qty }),
}));

/** Waits for a count that is being written, and makes the next one wait. Deliveries do not hold each other up. */
const holdLinks = statement('hold_links', (db, { supplierId, receiverIds }: Ids<'supplierId' | 'receiverIds'>) => ({
  query: db
    .select({ id: links.id, outletId: links.outletId })
    .from(links)
    .where(
      and(eq(links.supplierId, supplierId), or(isListed(links.id, receiverIds), isListed(links.outletId, receiverIds))),
    )
    .for('key share'),
}));

/** Always in one order and in one statement, so that two writers cannot each hold a level that the other waits for. */
const holdLevelsSince = statement('hold_levels', (db, asked: Ids<'supplierId' | 'outletIds' | 'earliest'>) => ({
  query: db
    .select({ outletId: stockLevels.outletId, productId: stockLevels.productId })
    .from(stockLevels)
    .where(
      and(
        eq(stockLevels.supplierId, asked.supplierId),
        isListed(stockLevels.outletId, asked.outletIds),
        // A look-up, since a join that the planner misjudges would read the whole list again for each level.
        sql`counted_at >= (${asked.earliest}::jsonb ->> (outlet_id || ' ' || product_id))::timestamptz`,
      ),
    )
    .orderBy(stockLevels.outletId, stockLevels.productId)
    .for('update'),
}));

/** Only a delivery dated at or before a product's last count changes its coverage, so most change none. */
async function refreshAffected(db: Db, rows: Row[]): Promise<void> {
  const supplierId = rows[0]?.supplierId;
  if (!supplierId) return;
  const receiverIds = [...new Set(rows.map(({ receiverId }) => receiverId))].join();
  const linkOf = new Map<string, string>();
  const outletOf = new Map<string, string>();
  for (const { id, outletId } of await holdLinks(db, { supplierId, receiverIds })) {
    if (!outletId) continue;
    linkOf.set(outletId, id);
    outletOf.set(id, outletId).set(outletId, outletId);
  }
  const earliest: Record<string, string> = {};
  for (const { receiverId, productId, deliveredAt } of rows) {
    const shelf = `${outletOf.get(receiverId)} ${productId}`;
    if (deliveredAt <= (earliest[shelf] ?? deliveredAt)) earliest[shelf] = deliveredAt;
  }
  const outletIds = [...linkOf.keys()].join();
  const levels = await holdLevelsSince(db, { supplierId, outletIds, earliest: JSON.stringify(earliest) });
  const shelves = levels.map((level) => ({ linkId: linkOf.get(level.outletId) ?? '', ...level }));
  await refreshShelves(db, supplierId, shelves);
}

/** Records what one supplier's orders or outside deliveries brought, in place of whatever was recorded for them before. */
export async function recordSellIn(db: Db, arrivals: Arrival[]): Promise<void> {
  if (arrivals.length === 0) return;
  const removed = await removeRows(db, { sourceIds: arrivals.map(({ sourceId }) => sourceId).join() });
  const added = arrivals.flatMap(({ lines, timeZone, ...arrival }) => {
    const deliveredOn = dateIn(timeZone, new Date(arrival.deliveredAt));
    return lines.flatMap(({ productId, qty }) => (qty ? [{ deliveredOn, productId, qty, ...arrival }] : []));
  });
  if (added.length > 0) await addRows(db, { json: JSON.stringify(added) });
  await refreshAffected(db, [...removed, ...added]);
}
