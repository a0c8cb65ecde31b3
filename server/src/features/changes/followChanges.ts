import { gt, max, sql } from 'drizzle-orm';
import type { Services } from '../../platform/context';
import { causeOf } from '../../platform/database/failures';
import { locks } from '../../platform/database/locks';
import type { Db } from '../../platform/database/openDatabase';
import { repeat, type Repeater } from '../../platform/repeat';
import { changes } from '../../schema/changes';

export type LoggedChange = typeof changes.$inferSelect;

const PAUSE_MS = 100;
const CHUNK = 2000;

/**
 * Gives committed changes their positions. The lock is a statement of its own so that the update sees what the
 * lock's last holder wrote; sent as one text, the two form one transaction. The update joins by id alone: with a test of
 * `position` too, the planner reads all the waiting rows again for each one after a large import.
 */
const NUMBER_CHANGES = `
  select pg_advisory_xact_lock(${locks.changeNumbers});
  update changes set position = numbered.position
  from (
    select id, row_number() over (order by id) + (select coalesce(max(position), 0) from changes) as position
    from (select id from changes where position is null order by id limit ${CHUNK}) as waiting
  ) as numbered
  where changes.id = numbered.id`;

/** Call this outside a transaction, which would keep the lock. */
export async function numberChanges(db: Db): Promise<void> {
  await db.execute(sql.raw(NUMBER_CHANGES));
}

/** Hands over every change from now on, once and in order, whichever server process made it. */
export async function followChanges(
  { db, log }: Services,
  onChanges: (changes: LoggedChange[]) => Promise<void>,
): Promise<Repeater> {
  const [last] = await db.select({ position: max(changes.position) }).from(changes);
  let position = last?.position ?? 0;

  async function catchUp(): Promise<void> {
    let rows: LoggedChange[];
    do {
      await numberChanges(db);
      rows = await db
        .select()
        .from(changes)
        .where(gt(changes.position, position))
        .orderBy(changes.position)
        .limit(CHUNK);
      if (rows.length > 0) await onChanges(rows);
      position = rows.at(-1)?.position ?? position;
    } while (rows.length === CHUNK);
  }
  return repeat(PAUSE_MS, catchUp, (error) => log.error({ err: causeOf(error) }, 'could not follow the change log'));
}
