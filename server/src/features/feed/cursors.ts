import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/openDatabase';
import { invalidField, Refusal } from '../../platform/Refusal';
import { installation } from '../../schema/installation';
import { EPOCH, markAt } from '../changes/markAt';

/** Makes every cursor given out so far answer 410. Call this after restoring a backup. */
export async function renewFeedEpoch(db: Db): Promise<void> {
  const value = randomUUID();
  await db
    .insert(installation)
    .values({ name: EPOCH, value })
    .onConflictDoUpdate({ target: installation.name, set: { value } });
}

export async function cursorAt({ db, caller }: Context, position: number): Promise<string> {
  return `${position}.${await markAt(db, caller.orgId, position)}`;
}

export async function positionOf(ctx: Context, cursor: string): Promise<number> {
  const digits = /^(\d{1,15})\.[0-9a-f]{16}$/.exec(cursor)?.[1];
  if (!digits) throw invalidField('/cursor', { rule: 'cursor' });
  if (cursor !== (await cursorAt(ctx, Number(digits)))) throw new Refusal('cursor-gone');
  return Number(digits);
}
