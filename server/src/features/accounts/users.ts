import { eq } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import { inTransaction, type Context, type Person } from '../../platform/context';
import type { Db } from '../../platform/database/openDatabase';
import { logChange } from '../../platform/logChange';
import { ownAudience } from '../../platform/ownAudience';
import { users } from '../../schema/accounts';

type User = typeof users.$inferSelect;

export async function findUser(db: Db, identifier: string): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(eq(users.identifier, identifier));
  return user;
}

export async function addUser({ db, now }: Context<unknown>, user: Omit<User, 'id' | 'createdAt'>): Promise<string> {
  const id = newId();
  await db.insert(users).values({ ...user, id, createdAt: now.toISOString() });
  return id;
}

export function renameUser(outer: Context<Person>, name: string): Promise<void> {
  return inTransaction(outer, async (ctx) => {
    const { userId, organization } = ctx.caller;
    await ctx.db.update(users).set({ name }).where(eq(users.id, userId));
    if (!organization) return;
    await logChange(ctx, { kind: 'member', action: 'updated', recordId: userId, ...ownAudience(organization) });
  });
}
