import { changes } from '../schema/changes';
import type { Context, Person } from './context';

type Change = Omit<typeof changes.$inferInsert, 'position' | 'byUser' | 'byOrgId' | 'at'>;

/**
 * Call this in the transaction that makes the change; sockets hear of it from the log. A `member` or `session`
 * change has the person's user id as its `recordId`, and makes the server check that person's sockets again.
 */
export async function logChange({ db, caller, now }: Context<Person | null>, change: Change): Promise<void> {
  await db
    .insert(changes)
    .values({ ...change, byUser: caller?.userId, byOrgId: caller?.organization?.id, at: now.toISOString() });
}
