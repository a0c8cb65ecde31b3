import type { ImportProgress } from '@sro/domain/imports/schemas';
import { and, eq, lt } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { later } from '../../platform/later';
import { found } from '../../platform/Refusal';
import { importProgress } from '../../schema/imports';

const { supplierId, id, done, total, startedAt } = importProgress;

/** Gives the function that notes how many rows are done. With no id, nobody is following, and nothing is stored. */
export async function startProgress(
  { db, caller, now }: Context,
  progressId: string | undefined,
  rows: number,
): Promise<(rowsDone: number) => Promise<void>> {
  async function note(rowsDone: number): Promise<void> {
    if (!progressId) return;
    const progress = { done: rowsDone, total: rows, startedAt: now.toISOString() };
    await db
      .insert(importProgress)
      .values({ ...progress, id: progressId, supplierId: caller.orgId })
      .onConflictDoUpdate({ target: [supplierId, id], set: progress });
  }
  await db.delete(importProgress).where(and(eq(supplierId, caller.orgId), lt(startedAt, later(now, { days: -1 }))));
  await note(0);
  return note;
}

export async function readProgress({ db, caller }: Context, progressId: string): Promise<ImportProgress> {
  const isWanted = and(eq(supplierId, caller.orgId), eq(id, progressId));
  return found(await db.select({ done, total }).from(importProgress).where(isWanted));
}
