import { randomBytes } from 'node:crypto';
import type { Tokens } from '@sro/domain/accounts/schemas';
import { and, eq, gt, inArray, lte, type SQL } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import { inTransaction, type Context, type Person, type Services } from '../../platform/context';
import { later } from '../../platform/later';
import { logChange } from '../../platform/logChange';
import { Refusal } from '../../platform/Refusal';
import { seal, unseal } from '../../platform/seal';
import { sessions } from '../../schema/accounts';
import { members } from '../../schema/members';
import { organizations } from '../../schema/organizations';
import { signAccessToken } from './accessTokens';

export const IDLE_DAYS = 90;
const RESET_WINDOW = { minutes: 60 };

export type IssuedTokens = Required<Tokens>;

const newNonce = (): string => randomBytes(16).toString('base64url');
const idleSince = (now: Date): string => later(now, { days: -IDLE_DAYS });

/** A refresh token names its session, the token that it succeeds, and itself. So rotation needs no row a token. */
function readRefreshToken(services: Services, token = ''): { sessionId: string; parent: string; nonce: string } | null {
  const [sessionId, parent, nonce] = unseal(services, 'refresh', token)?.split('.') ?? [];
  return sessionId && parent && nonce ? { sessionId, parent, nonce } : null;
}

/** New tokens for a session, with its person's membership as it is now. */
export async function issueTokens({ db, services }: Context<unknown>, sessionId: string): Promise<IssuedTokens> {
  const [session] = await db
    .select({
      sub: sessions.userId,
      org: members.orgId,
      kind: organizations.kind,
      role: members.role,
      lastNonce: sessions.lastNonce,
    })
    .from(sessions)
    .leftJoin(members, eq(members.userId, sessions.userId))
    .leftJoin(organizations, eq(organizations.id, members.orgId))
    .where(eq(sessions.id, sessionId));
  if (!session) throw new Refusal('not-signed-in');
  const { lastNonce, ...claims } = session;
  return {
    accessToken: signAccessToken(services, { ...claims, sid: sessionId }),
    refreshToken: seal(services, 'refresh', `${sessionId}.${lastNonce}.${newNonce()}`),
  };
}

export async function startSession(
  ctx: Context<unknown>,
  userId: string,
  { byCode = false } = {},
): Promise<IssuedTokens> {
  const { db, now } = ctx;
  const id = newId();
  await db.delete(sessions).where(and(eq(sessions.userId, userId), lte(sessions.refreshedAt, idleSince(now))));
  await db.insert(sessions).values({
    id,
    userId,
    lastNonce: newNonce(),
    mayResetUntil: byCode ? later(now, RESET_WINDOW) : null,
    refreshedAt: now.toISOString(),
    createdAt: now.toISOString(),
  });
  return issueTokens(ctx, id);
}

/** Ends the sign-ins that meet both conditions. Their sockets close when the change is read from the log. */
export function endSessions(outer: Context<Person | null>, which: SQL, only?: SQL): Promise<void> {
  return inTransaction(outer, async (ctx) => {
    const [ended] = await ctx.db.delete(sessions).where(and(which, only)).returning();
    if (ended) await logChange(ctx, { kind: 'session', action: 'deleted', recordId: ended.userId });
  });
}

export async function refreshSession(
  ctx: Context<Person | null>,
  refreshToken: string | undefined,
): Promise<IssuedTokens> {
  const token = readRefreshToken(ctx.services, refreshToken);
  if (!token) throw new Refusal('not-signed-in');
  const { sessionId, parent, nonce } = token;
  const isSession = eq(sessions.id, sessionId);
  const tokens = await inTransaction(ctx, async (tx) => {
    const renewed = await tx.db
      .update(sessions)
      .set({ lastNonce: nonce, refreshedAt: tx.now.toISOString() })
      .where(and(isSession, inArray(sessions.lastNonce, [parent, nonce]), gt(sessions.refreshedAt, idleSince(tx.now))))
      .returning();
    return renewed.length > 0 ? issueTokens(tx, sessionId) : null;
  });
  if (tokens) return tokens;
  // The token is ours, so it has expired or been overtaken, and then two parties hold this sign-in.
  await endSessions(ctx, isSession);
  throw new Refusal('not-signed-in');
}

export async function signOut(ctx: Context<Person | null>, refreshToken: string | undefined): Promise<void> {
  const sessionId = readRefreshToken(ctx.services, refreshToken)?.sessionId ?? ctx.caller?.sessionId;
  if (sessionId) await endSessions(ctx, eq(sessions.id, sessionId));
}
