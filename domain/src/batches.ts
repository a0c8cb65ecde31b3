import { z } from 'zod';
import { Problem } from './errors';
import { id } from './fields';
import { limits } from './limits';

/** Items are checked one by one, so that a bad one fails alone. */
export const Batch = z.strictObject({
  items: z.array(z.unknown()).max(limits.batchRows),
  dryRun: z.boolean().optional(),
});
export type Batch = z.infer<typeof Batch>;

export const BatchResult = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  failed: z.number(),
  /** In the order of the items. */
  results: z.array(
    z.object({
      outcome: z.enum(['created', 'updated', 'unchanged', 'failed']),
      id: id.optional(),
      error: Problem.optional(),
    }),
  ),
});
export type BatchResult = z.infer<typeof BatchResult>;
