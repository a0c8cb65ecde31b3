import { createHash, randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/openDatabase';
import { invalidField, Refusal } from '../../platform/Refusal';
import { changes } from '../../schema/changes';
import { installation } from '../../schema/installation';
import { changeId } from './changeId';

const EPOCH = 'feed-epoch';

/** Makes every cursor given out so far answer 410. Call this after restoring a backup. */
export async function renewFeedEpoch(db: Db): Promise<void> {
  const value = randomUUID();
  await db
    .insert(installation)
    .values({ name: EPOCH, value })
    .onConflictDoUpdate({ target: installation.name, set: { value } });
}

/**
 * A position with a mark of the epoch and of the change that stands there. The change gives away a restore that was
 * made with the database's own tools, which leave the epoch as it was.
 */
export async function cursorAt({ db, caller }: Context, position: number): Promise<string> {
  const [epoch] = await db.select().from(installation).where(eq(installation.name, EPOCH));
  const [change] = await db
    .select()
    .from(changes)
    .where(and(eq(changes.position, position), eq(changes.supplierId, caller.orgId)));
  const mark = createHash('sha256').update(`${epoch?.value} ${change && changeId(change)}`);
  return `${position}.${mark.digest('hex').slice(0, 16)}`;
}

export async function positionOf(ctx: Context, cursor: string): Promise<number> {
  const digits = /^(\d{1,15})\.[0-9a-f]{16}$/.exec(cursor)?.[1];
  if (!digits) throw invalidField('/cursor', { rule: 'cursor' });
  if (cursor !== (await cursorAt(ctx, Number(digits)))) throw new Refusal('cursor-gone');
  return Number(digits);
}
