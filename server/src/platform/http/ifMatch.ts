import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { inTransaction, type Context } from '../context';
import { Refusal } from '../Refusal';

export type VersionedTable = PgTable & { id: PgColumn; version: PgColumn };

interface Condition {
  table: VersionedTable;
  id: string;
  header: string;
}

/** Tags are compared by their number alone, since a proxy that compresses an answer makes its tag weak. */
const names = (header: string, version: unknown): boolean =>
  header.split(',').some((tag) => ['*', String(version)].includes(tag.trim().replace(/^W\/|"/g, '')));

/**
 * Runs an update, and keeps it only if the record had a version that `If-Match` names. The update goes first, so that
 * a stranger is refused as usual and learns nothing of the record.
 */
export function ifMatch<Caller, T>(
  outer: Context<Caller>,
  { table, id, header }: Condition,
  update: (ctx: Context<Caller>) => Promise<T>,
): Promise<T> {
  return inTransaction(outer, async (ctx) => {
    const [before] = await ctx.db
      .select({ version: table.version })
      .from(table)
      .where(eq(table.id, id))
      .for('no key update');
    const result = await update(ctx);
    if (!names(header, before?.version)) throw new Refusal('stale');
    return result;
  });
}
