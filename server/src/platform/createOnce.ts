import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import stringify from 'safe-stable-stringify';
import { v7 as newId } from 'uuid';
import { receipts } from '../schema/receipts';
import { inTransaction, type Context } from './context';
import { Refusal } from './Refusal';

export interface Creation<T> {
  /** False for a retry, which is answered with 200 in place of 201. */
  created: boolean;
  record: T;
}

/** `scope` names the kind of record and its maker, so that nobody else's request counts as a retry. */
export function fingerprintOf(scope: string, input: object): string {
  return createHash('sha256')
    .update(`${scope} ${stringify(input)}`)
    .digest('base64url');
}

export function assertRetry(stored: string | undefined, fingerprint: string): void {
  if (stored !== fingerprint) throw new Refusal('id-reused');
}

interface Steps<Caller, T> {
  scope: string;
  input: { id?: string };
  create: (ctx: Context<Caller>, id: string) => Promise<unknown>;
  read: (ctx: Context<Caller>, id: string) => Promise<T>;
}

/**
 * Creates a record in a transaction, once however often its id is sent. A twin request waits on the receipt until
 * the first commits, and a refusal rolls the receipt back.
 */
export function createOnce<Caller, T>(outer: Context<Caller>, steps: Steps<Caller, T>): Promise<Creation<T>> {
  const { scope, input, create, read } = steps;
  return inTransaction(outer, async (ctx) => {
    const id = input.id ?? newId();
    if (input.id) {
      const fingerprint = fingerprintOf(scope, input);
      const claimed = await ctx.db.insert(receipts).values({ id, fingerprint }).onConflictDoNothing().returning();
      if (claimed.length === 0) {
        const [receipt] = await ctx.db.select().from(receipts).where(eq(receipts.id, id));
        assertRetry(receipt?.fingerprint, fingerprint);
        return { created: false, record: await read(ctx, id) };
      }
    }
    await create(ctx, id);
    return { created: true, record: await read(ctx, id) };
  });
}
