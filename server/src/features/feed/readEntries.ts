import { kindOf, kindsOpenTo, type EventType } from '@sro/domain/feed/eventTypes';
import type { FeedEntry } from '@sro/domain/feed/schemas';
import { and, eq, gt, isNull, max, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database/asJson';
import { changes } from '../../schema/changes';
import { numberChanges } from '../changes/followChanges';
import { changeId } from './changeId';
import { readRecords } from './readRecords';

/** Gives positions to all that the supplier has committed so far. Call this outside a transaction. */
export async function numberOwnChanges({ db, caller }: Context): Promise<void> {
  const isWaiting = and(isNull(changes.position), eq(changes.supplierId, caller.orgId));
  const [newest] = await db
    .select({ id: changes.id })
    .from(changes)
    .where(isWaiting)
    .orderBy(sql`1 desc`)
    .limit(1);
  if (!newest) return;
  const stillWaits = (): Promise<number> => db.$count(changes, and(isWaiting, eq(changes.id, newest.id)));
  do await numberChanges(db);
  while (await stillWaits());
}

export async function latestPosition({ db, caller }: Context): Promise<number> {
  const [latest] = await db
    .select({ position: max(changes.position) })
    .from(changes)
    .where(eq(changes.supplierId, caller.orgId));
  return latest?.position ?? 0;
}

export type Entry = Omit<FeedEntry, 'data'> & { dataJson: string };

interface Stretch {
  after: number;
  types: EventType[];
  limit: number;
}

function isOfTypes(supplierId: string, { after, types, limit }: Stretch): SQL {
  // Given `in`, the planner expects few rows to pass, and sorts the whole rest of the log for every page.
  const isWanted = sql`array_position(${sql.param(types)}::text[], kind || '.' || action) is not null`;
  const kinds = [...new Set(types.map(kindOf))];
  if (kinds.length === kindsOpenTo().length) return isWanted;
  // The wanted kinds may lie far apart among the others, so each is followed in its own index.
  return sql`${changes.position} = any(array(
    select next.position from unnest(${sql.param(kinds)}::text[]) as wanted, lateral (
      select position from changes
      where supplier_id = ${supplierId} and kind = wanted and position > ${after} and ${isWanted}
      order by position limit ${limit}
    ) next order by 1 limit ${limit}))`;
}

/** The supplier's next changes of these types, and the position to go on from, which passes over all other types. */
export async function readEntries(
  ctx: Context,
  { after, types, limit }: Stretch,
): Promise<{ entries: Entry[]; position: number }> {
  const latest = await latestPosition(ctx);
  const { position, kind, action, recordId, at } = changes;
  const logged = await ctx.db
    .select({ row: asJson({ position, kind, action, recordId, at }) })
    .from(changes)
    .where(
      and(
        eq(changes.supplierId, ctx.caller.orgId),
        gt(changes.position, after),
        isOfTypes(ctx.caller.orgId, { after, types, limit }),
      ),
    )
    .orderBy(changes.position)
    .limit(limit);
  const rows = logged.map(({ row }) => row);
  const recordOf = await readRecords(ctx, rows);
  const last = rows.at(-1)?.position ?? after;
  return {
    entries: rows.map((row) => ({
      id: changeId(row),
      type: `${row.kind}.${row.action}` as EventType,
      at: row.at,
      dataJson: recordOf(row)?.text ?? JSON.stringify({ id: row.recordId }),
    })),
    position: rows.length === limit ? last : Math.max(last, latest),
  };
}
