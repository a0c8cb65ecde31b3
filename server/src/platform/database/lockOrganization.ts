import { eq } from 'drizzle-orm';
import { organizations } from '../../schema/organizations';
import type { Db } from './openDatabase';

/** Makes changes to one organisation take turns until the transaction ends. Its orders are not held up. */
export async function lockOrganization(db: Db, id: string): Promise<void> {
  await db.select({ id: organizations.id }).from(organizations).where(eq(organizations.id, id)).for('no key update');
}
