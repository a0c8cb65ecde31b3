import type { Batch, BatchResult } from '@sro/domain/batches';
import type { z } from 'zod';
import { failure, inBatch, tally, type ItemResult } from './batchResults';
import { inTransaction, type Context } from './context';
import { readInput } from './Refusal';

/** Applies each item under a savepoint, so that good ones go in and bad ones say why. A dry run undoes it all. */
export async function runBatch<Item>(
  outer: Context,
  { items, dryRun }: Batch,
  schema: z.ZodType<Item>,
  apply: (ctx: Context, item: Item) => Promise<ItemResult>,
): Promise<BatchResult> {
  const results: ItemResult[] = [];
  await inBatch(outer, dryRun, async (batch) => {
    for (const item of items) {
      results.push(await inTransaction(batch, (ctx) => apply(ctx, readInput(schema, item))).catch(failure));
    }
  });
  return tally(results);
}
