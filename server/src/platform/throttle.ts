import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { throttles } from '../schema/throttles';
import type { Context } from './context';
import { later } from './later';
import { found, Refusal } from './Refusal';

const WINDOW = { minutes: 15 };
/** The subject's allowance from all addresses, as a multiple of that from one. */
const ADDRESSES = 3;

interface Attempt {
  /** What is tried and for whom, such as `password ann@example.com`. */
  subject: string;
  address: string;
  tries?: number;
}

async function count({ db, now }: Context<unknown>, key: string, allowed: number): Promise<void> {
  const isOver = lte(throttles.resetsAt, now.toISOString());
  const { tries, resetsAt } = found(
    await db
      .insert(throttles)
      .values({ key, tries: 1, resetsAt: later(now, WINDOW) })
      .onConflictDoUpdate({
        target: throttles.key,
        set: {
          tries: sql`case when ${isOver} then 1 else ${throttles.tries} + 1 end`,
          resetsAt: sql`case when ${isOver} then excluded.resets_at else ${throttles.resetsAt} end`,
        },
      })
      .returning(),
  );
  if (tries <= allowed) return;
  throw new Refusal('too-many-requests', { seconds: Math.ceil((Date.parse(resetsAt) - now.getTime()) / 1000) });
}

async function sweep({ db, now }: Context<unknown>): Promise<void> {
  const over = db.select({ key: throttles.key }).from(throttles).where(lte(throttles.resetsAt, now.toISOString()));
  await db.delete(throttles).where(inArray(throttles.key, over.for('update', { skipLocked: true })));
}

const keyAt = ({ subject, address }: Attempt): string => `${address} ${subject}`;

/**
 * Counts a try, and refuses past the allowance. An address has no count of its own, since a whole market may share
 * one, and a single address runs out before it can lock the subject out elsewhere.
 */
export async function countTry(ctx: Context<unknown>, attempt: Attempt): Promise<void> {
  if (ctx.services.config.RATE_LIMITS === 'off') return;
  const { subject, tries = 10 } = attempt;
  await count(ctx, keyAt(attempt), tries);
  await count(ctx, subject, tries * ADDRESSES);
  await sweep(ctx);
}

/**
 * Runs a guess, which counts against the allowance if it throws. It is counted first and given back after, so that
 * guesses sent at once gain nothing. Call this outside a transaction, whose rollback would undo the count.
 */
export async function throttle<T>(ctx: Context<unknown>, attempt: Attempt, guess: () => Promise<T>): Promise<T> {
  if (ctx.services.config.RATE_LIMITS === 'off') return guess();
  await countTry(ctx, attempt);
  const result = await guess();
  for (const key of [keyAt(attempt), attempt.subject]) {
    await ctx.db
      .update(throttles)
      .set({ tries: sql`${throttles.tries} - 1` })
      .where(and(eq(throttles.key, key), gt(throttles.tries, 0)));
  }
  return result;
}
