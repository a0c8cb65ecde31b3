import type { BatchResult } from '@sro/domain/batches';
import { sql, TransactionRollbackError } from 'drizzle-orm';
import { inTransaction, type Context } from './context';
import { locks } from './database/locks';
import { Refusal } from './Refusal';

export type ItemResult = BatchResult['results'][number];

export function failure(error: unknown): ItemResult {
  if (error instanceof Refusal) return { outcome: 'failed', error: error.problem };
  throw error;
}

export function tally(results: ItemResult[]): BatchResult {
  const counts = { created: 0, updated: 0, unchanged: 0, failed: 0 };
  for (const { outcome } of results) counts[outcome]++;
  return { ...counts, results: results.map(({ outcome, id, error }) => ({ outcome, id, error })) };
}

/** A supplier's batches take turns, so that two cannot both create one record, or lock the same ones in opposite orders. */
export async function takeTurn({ db, caller }: Context): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(${locks.batches}, hashtext(${caller.orgId}))`);
}

/** A transaction that a dry run undoes. */
export async function inBatch(outer: Context, dryRun = false, work: (ctx: Context) => Promise<void>): Promise<void> {
  await inTransaction(outer, async (ctx) => {
    await takeTurn(ctx);
    await work(ctx);
    if (dryRun) throw new TransactionRollbackError();
  }).catch((error: unknown) => {
    if (!(error instanceof TransactionRollbackError)) throw error;
  });
}
