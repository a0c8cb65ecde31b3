import type { Batch, BatchResult } from '@sro/domain/batches';
import { TransactionRollbackError } from 'drizzle-orm';
import type { z } from 'zod';
import { inTransaction, type Context } from './context';
import { readInput, Refusal } from './Refusal';

type Result = BatchResult['results'][number];

/** Applies each item under a savepoint, so that good ones go in and bad ones say why. A dry run undoes it all. */
export async function runBatch<Item>(
  outer: Context,
  { items, dryRun }: Batch,
  schema: z.ZodType<Item>,
  apply: (ctx: Context, item: Item) => Promise<Result>,
): Promise<BatchResult> {
  const results: Result[] = [];
  await inTransaction(outer, async (batch) => {
    for (const item of items) {
      const result = await inTransaction(batch, (ctx) => apply(ctx, readInput(schema, item))).catch(
        (error: unknown): Result => {
          if (error instanceof Refusal) return { outcome: 'failed', error: error.problem };
          throw error;
        },
      );
      results.push(result);
    }
    if (dryRun) throw new TransactionRollbackError();
  }).catch((error: unknown) => {
    if (!(error instanceof TransactionRollbackError)) throw error;
  });
  const count = (outcome: Result['outcome']): number => results.filter((result) => result.outcome === outcome).length;
  return {
    created: count('created'),
    updated: count('updated'),
    unchanged: count('unchanged'),
    failed: count('failed'),
    results,
  };
}
