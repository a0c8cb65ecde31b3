import { randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { installation } from '../schema/installation';
import type { Db } from './database/openDatabase';
import { found } from './Refusal';

const NAME = 'signing-key';
const newKey = (): string => randomBytes(32).toString('base64url');

/** Makes the key on first start. Processes that start together all get the one that was stored first. */
export async function loadSigningKey(db: Db): Promise<string> {
  const rows = await db
    .insert(installation)
    .values({ name: NAME, value: newKey() })
    .onConflictDoUpdate({ target: installation.name, set: { value: sql`${installation.value}` } })
    .returning();
  return found(rows).value;
}

/** The `renew-key` command. Gives the text to show to the operator. */
export async function renewSigningKey(db: Db): Promise<string> {
  await db.update(installation).set({ value: newKey() }).where(eq(installation.name, NAME));
  return 'The signing key is new. Restart every server process, which ends all sign-ins and open invitations.';
}
