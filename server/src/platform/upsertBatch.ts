import type { FieldChange } from '@sro/domain/audit/schemas';
import { check } from '@sro/domain/validation';
import type { z } from 'zod';
import { failure, inBatch, type ItemResult } from './batchResults';
import type { Context } from './context';
import { accepted, invalidField } from './Refusal';

export type UpsertResult = ItemResult & { changes?: FieldChange[] };

/** Takes the items of one batch or file, in one call or in several. Each call is a transaction. */
export type BatchWriter = (items: unknown[]) => Promise<UpsertResult[]>;

export interface Decision<Row> {
  /** The record as the item would leave it. */
  row: Row;
  /** Left out for a new record. */
  changes?: FieldChange[];
}

interface Upsert<Item, Row extends { id: string }> {
  schema: z.ZodType<Item>;
  /** The fields that tell records apart. No two items may share a value of one. */
  keys: (keyof Item & keyof Row & string)[];
  /**
   * Reads and locks every record that the items may name. `isFree` is false for one that an earlier item took, whose
   * stored keys may be out of date.
   */
  plan: (ctx: Context, items: Item[], isFree: (row: Row) => boolean) => Promise<UpsertPlan<Item, Row>>;
}

export interface UpsertPlan<Item, Row> {
  decide: (item: Item) => Decision<Row> | Promise<Decision<Row>>;
  write: (decisions: Decision<Row>[]) => Promise<void>;
}

/**
 * Creates and updates records with a fixed number of statements a call. A second item for one record is refused, as
 * the two would undo each other at every sending. That also makes a dry run agree with the real one across calls.
 */
export function upsertBatch<Item, Row extends { id: string }>(
  outer: Context,
  dryRun: boolean | undefined,
  { schema, keys, plan }: Upsert<Item, Row>,
): BatchWriter {
  const takenIds = new Set<string>();
  const taken = keys.map((key) => ({ key, values: new Set<unknown>() }));

  async function take(item: Item, { decide }: UpsertPlan<Item, Row>): Promise<Decision<Row>> {
    const repeated = taken.find(({ key, values }) => item[key] && values.has(item[key]));
    if (repeated) throw invalidField(`/${repeated.key}`, { rule: 'repeated-key' });
    const decision = await decide(item);
    takenIds.add(decision.row.id);
    for (const { key, values } of taken) values.add(decision.row[key]);
    return decision;
  }

  return async (items) => {
    const checked = items.map((item) => check(schema, item ?? {}));
    const valid = checked.flatMap((result) => (result.ok ? [result.value] : []));
    const results: UpsertResult[] = [];
    await inBatch(outer, dryRun, async (ctx) => {
      const planned = await plan(ctx, valid, ({ id }) => !takenIds.has(id));
      const toWrite: Decision<Row>[] = [];
      for (const item of checked) {
        try {
          const decision = await take(accepted(item), planned);
          const { row, changes } = decision;
          if (changes?.length !== 0) toWrite.push(decision);
          if (changes) results.push({ outcome: changes.length > 0 ? 'updated' : 'unchanged', id: row.id, changes });
          else results.push({ outcome: 'created', id: dryRun ? undefined : row.id });
        } catch (error) {
          results.push(failure(error));
        }
      }
      if (!dryRun) await planned.write(toWrite);
    });
    return results;
  };
}
