import type { Login, Registration } from '@sro/domain/accounts/schemas';
import { and, eq } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { Refusal } from '../../platform/Refusal';
import { throttle } from '../../platform/throttle';
import { users } from '../../schema/accounts';
import { readIdentifier } from './identifiers';
import { redeemCode } from './oneTimeCodes';
import { hashSecret, matchesSecret } from './secrets';
import { startSession, type IssuedTokens } from './sessions';
import { addUser, findUser } from './users';

export async function register(outer: Context<unknown>, input: Registration): Promise<IssuedTokens> {
  const user = { name: input.name, identifier: readIdentifier(input), passwordHash: await hashSecret(input.password) };
  return inTransaction(outer, async (ctx) => startSession(ctx, await addUser(ctx, user)));
}

async function byPassword(outer: Context<unknown>, identifier: string, password: string): Promise<IssuedTokens> {
  const user = await findUser(outer.db, identifier);
  const isRight = await matchesSecret(user?.passwordHash, password);
  if (!user || !isRight) throw new Refusal('wrong-credentials');
  return inTransaction(outer, async (ctx) => {
    // A change of password that came meanwhile has ended the other sign-ins, and must stop this one too.
    const isUnchanged = and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash));
    const [current] = await ctx.db.select({ id: users.id }).from(users).where(isUnchanged).for('share');
    if (!current) throw new Refusal('wrong-credentials');
    return startSession(ctx, user.id);
  });
}

async function byCode(ctx: Context<unknown>, identifier: string, code: string): Promise<IssuedTokens> {
  const user = (await redeemCode(ctx, identifier, code)) && (await findUser(ctx.db, identifier));
  if (!user) throw new Refusal('wrong-code');
  return startSession(ctx, user.id, { byCode: true });
}

/** Codes are counted apart from passwords, so that someone who has forgotten theirs can still get in. */
export function signIn(ctx: Context<unknown>, input: Login, address: string): Promise<IssuedTokens> {
  const identifier = readIdentifier(input);
  const { code, password = '' } = input;
  return code
    ? throttle(ctx, { subject: `code ${identifier}`, address }, () => byCode(ctx, identifier, code))
    : throttle(ctx, { subject: `password ${identifier}`, address }, () => byPassword(ctx, identifier, password));
}
