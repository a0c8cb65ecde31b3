import { dateIn } from '@sro/domain/dates';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/openDatabase';
import { statement, type Marks } from '../../platform/database/statement';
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

type Ids<Name extends string> = Marks<Record<Name, string>>;

const removeRows = statement('remove_sell_in', (db, { sourceId }: Ids<'sourceId'>) => ({
  query: db.delete(sellIn).where(eq(sellIn.sourceId, sourceId)).returning(),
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
const holdLink = statement('hold_link', (db, { supplierId, receiverId }: Ids<'supplierId' | 'receiverId'>) => ({
  query: db
    .select({ id: links.id, outletId: links.outletId })
    .from(links)
    .where(and(eq(links.supplierId, supplierId), or(eq(links.id, receiverId), eq(links.outletId, receiverId))))
    .for('key share'),
}));

const holdLevelsSince = statement(
  'hold_levels',
  (db, asked: Ids<'supplierId' | 'outletId' | 'productIds' | 'since'>) => ({
    query: db
      .select({ productId: stockLevels.productId })
      .from(stockLevels)
      .where(
        and(
          isLevelOf(asked),
          sql`${stockLevels.productId} = any(string_to_array(${asked.productIds}, ',')::uuid[])`,
          sql`${stockLevels.countedAt} >= ${asked.since}`,
        ),
      )
      .orderBy(stockLevels.productId)
      .for('update'),
  }),
);

/** Only a delivery dated at or before a product's last count changes its coverage, so most change none. */
async function refreshAffected(db: Db, rows: Row[]): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const { supplierId, receiverId, deliveredAt } = first;
  const [link] = await holdLink(db, { supplierId, receiverId });
  if (!link?.outletId) return;
  const pair = { linkId: link.id, supplierId, outletId: link.outletId };
  const productIds = rows.map(({ productId }) => productId).join();
  const levels = await holdLevelsSince(db, { supplierId, outletId: link.outletId, productIds, since: deliveredAt });
  const affected = levels.map(({ productId }) => productId);
  if (affected.length > 0) await refreshLevels(db, pair, affected);
}

/** Records what an order or an outside delivery brought, in place of whatever was recorded for it before. */
export async function recordSellIn(db: Db, { lines, timeZone, ...arrival }: Arrival): Promise<void> {
  const removed = await removeRows(db, { sourceId: arrival.sourceId });
  const deliveredOn = dateIn(timeZone, new Date(arrival.deliveredAt));
  const added = lines.flatMap(({ productId, qty }) => (qty ? [{ ...arrival, deliveredOn, productId, qty }] : []));
  if (added.length > 0) await addRows(db, { json: JSON.stringify(added) });
  await refreshAffected(db, removed);
  await refreshAffected(db, added);
}
