import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { installation } from '../schema/installation';
import type { Db } from './database/openDatabase';
import { found } from './Refusal';

/** Makes the key on first start. Processes that start together all get the one that was stored first. */
export async function loadSigningKey(db: Db): Promise<string> {
  const rows = await db
    .insert(installation)
    .values({ name: 'signing-key', value: randomBytes(32).toString('base64url') })
    .onConflictDoUpdate({ target: installation.name, set: { value: sql`${installation.value}` } })
    .returning();
  return found(rows).value;
}
