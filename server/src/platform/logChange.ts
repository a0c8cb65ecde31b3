import { changes } from '../schema/changes';
import type { Context, Person } from './context';

type Change = Omit<typeof changes.$inferInsert, 'position' | 'byUser' | 'byOrgId' | 'at'>;

/** A statement takes only so many parameters. */
const ROWS_A_STATEMENT = 1000;

/**
 * Call this in the transaction that makes the change; sockets hear of it from the log. A `member` or `session`
 * change has the person's user id as its `recordId`, and makes the server check that person's sockets again.
 */
export async function logChange({ db, caller, now }: Context<Person | null>, change: Change | Change[]): Promise<void> {
  const stamp = { byUser: caller?.userId, byOrgId: caller?.organization?.id, at: now.toISOString() };
  const rows = [change].flat().map((row) => ({ ...row, ...stamp }));
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    await db.insert(changes).values(rows.slice(start, start + ROWS_A_STATEMENT));
  }
}
