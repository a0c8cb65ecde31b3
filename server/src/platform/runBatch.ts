import type { Batch, BatchResult } from '@sro/domain/batches';
import { check } from '@sro/domain/validation';
import type { z } from 'zod';
import { failure, inBatch, tally, type ItemResult } from './batchResults';
import type { Context } from './context';
import { accepted } from './Refusal';

export interface BatchPlan<Item> {
  /** Must have written nothing where it refuses the item. */
  apply: (item: Item) => ItemResult | Promise<ItemResult>;
  /** Writes what the items have left to be written together. */
  finish: () => Promise<void>;
}

/**
 * Applies items in their order, so that good ones go in and bad ones say why. `plan` first reads and locks all that
 * the well-formed ones name. A dry run undoes it all.
 */
export async function runBatch<Item>(
  outer: Context,
  { items, dryRun }: Batch,
  schema: z.ZodType<Item>,
  plan: (ctx: Context, items: Item[]) => Promise<BatchPlan<Item>>,
): Promise<BatchResult> {
  const checked = items.map((item) => check(schema, item ?? {}));
  const valid = checked.flatMap((result) => (result.ok ? [result.value] : []));
  const results: ItemResult[] = [];
  await inBatch(outer, dryRun, async (ctx) => {
    const { apply, finish } = await plan(ctx, valid);
    for (const item of checked) {
      try {
        results.push(await apply(accepted(item)));
      } catch (error) {
        results.push(failure(error));
      }
    }
    await finish();
  });
  return tally(results);
}
