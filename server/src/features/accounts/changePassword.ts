import type { PasswordChange } from '@sro/domain/accounts/schemas';
import { and, eq, gt, ne } from 'drizzle-orm';
import { inTransaction, type Context, type Person } from '../../platform/context';
import { invalidField } from '../../platform/Refusal';
import { throttle } from '../../platform/throttle';
import { sessions, users } from '../../schema/accounts';
import { hashSecret, matchesSecret } from './secrets';
import { endSessions } from './sessions';
import { findUser } from './users';

async function assertMayReset({ db, caller, now }: Context<Person>): Promise<void> {
  const mayReset = and(eq(sessions.id, caller.sessionId), gt(sessions.mayResetUntil, now.toISOString()));
  if ((await db.$count(sessions, mayReset)) === 0) throw invalidField('/currentPassword', { rule: 'required' });
}

async function assertCurrent({ db, caller }: Context<Person>, typed: string): Promise<void> {
  const user = await findUser(db, caller.identifier);
  if (!(await matchesSecret(user?.passwordHash, typed)))
    throw invalidField('/currentPassword', { rule: 'wrong-password' });
}

/** Refuses a wrong password, which counts as a guess. Call this outside a transaction. */
export function confirmPassword(ctx: Context<Person>, typed: string, address: string): Promise<void> {
  return throttle(ctx, { subject: `password ${ctx.caller.identifier}`, address }, () => assertCurrent(ctx, typed));
}

export async function changePassword(outer: Context<Person>, input: PasswordChange, address: string): Promise<void> {
  const { userId, sessionId } = outer.caller;
  const { password, currentPassword } = input;
  await (currentPassword ? confirmPassword(outer, currentPassword, address) : assertMayReset(outer));
  const passwordHash = await hashSecret(password);
  await inTransaction(outer, async (ctx) => {
    await ctx.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await ctx.db.update(sessions).set({ mayResetUntil: null }).where(eq(sessions.id, sessionId));
    await endSessions(ctx, eq(sessions.userId, userId), ne(sessions.id, sessionId));
  });
}
