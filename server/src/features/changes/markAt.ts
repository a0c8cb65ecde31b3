import { createHash } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/openDatabase';
import { statement, type Marks } from '../../platform/database/statement';
import { found } from '../../platform/Refusal';
import { changes } from '../../schema/changes';
import { installation } from '../../schema/installation';

export const EPOCH = 'feed-epoch';

type Place = { supplierId: string; position: number };

const readPlace = statement('log_place', (db, { supplierId, position }: Marks<Place>) => {
  const epoch = db.select({ value: installation.value }).from(installation).where(eq(installation.name, EPOCH));
  const change = db
    .select({ text: sql`${changes.recordId}::text || extract(epoch from ${changes.at})` })
    .from(changes)
    .where(and(eq(changes.position, position), eq(changes.supplierId, supplierId)));
  return { query: db.select({ text: sql<string>`concat((${epoch}), ' ', (${change}))` }).from(sql`(select) as one`) };
});

/**
 * For a cursor into a supplier's changes: a mark of the epoch and of the change that stands at the position. The change
 * gives away a restore that was made with the database's own tools, which leave the epoch as it was.
 */
export async function markAt(db: Db, supplierId: string, position: number): Promise<string> {
  const { text } = found(await readPlace(db, { supplierId, position }));
  return createHash('sha256').update(text).digest('hex').slice(0, 16);
}
