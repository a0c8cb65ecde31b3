import { changes } from '../schema/changes';
import type { Context, Person } from './context';
import { upsertRows } from './database/upsertRows';

type Change = Omit<typeof changes.$inferInsert, 'position' | 'byUser' | 'byOrgId' | 'at'>;

/**
 * Call this in the transaction that makes the change; sockets hear of it from the log. A `member` or `session`
 * change has the person's user id as its `recordId`, and makes the server check that person's sockets again.
 */
export async function logChange({ db, caller, now }: Context<Person | null>, change: Change | Change[]): Promise<void> {
  const stamp = { byUser: caller?.userId, byOrgId: caller?.organization?.id, at: now.toISOString() };
  const rows = [change].flat().map((row) => ({ ...row, broadcast: row.broadcast ?? false, ...stamp }));
  await upsertRows(db, changes, rows);
}
