import { randomInt } from 'node:crypto';
import type { CodeLanguage } from '@sro/domain/accounts/schemas';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/openDatabase';
import { later } from '../../platform/later';
import { mailSender, smsSender } from '../../platform/senders';
import { oneTimeCodes } from '../../schema/accounts';
import { codeMessage } from './codeMessage';
import { isEmail } from './identifiers';
import { hashSecret, matchesSecret } from './secrets';
import { findUser } from './users';

export const CODE_MINUTES = 10;
const DIGITS = 6;
const TRIES = 5;

interface StoredCode {
  codeHash: string;
  expiresAt: string;
}

export async function newCode(now: Date): Promise<{ code: string; stored: StoredCode }> {
  const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
  return { code, stored: { codeHash: await hashSecret(code), expiresAt: later(now, { minutes: CODE_MINUTES }) } };
}

/** A person has one code at a time: the newest. */
export async function storeCode(db: Db, identifier: string, stored: StoredCode): Promise<void> {
  await db
    .insert(oneTimeCodes)
    .values({ identifier, ...stored })
    .onConflictDoUpdate({
      target: oneTimeCodes.identifier,
      set: { ...stored, tries: 0 },
      setWhere: lte(oneTimeCodes.expiresAt, stored.expiresAt),
    });
}

/** With nothing to send it through, no code is made, so one that the operator issued stays good. */
export async function sendCode(
  { db, now, services }: Context<unknown>,
  identifier: string,
  language: CodeLanguage = 'en',
): Promise<void> {
  const send = isEmail(identifier) ? mailSender(services.config) : smsSender(services.config);
  if (!send) return;
  const { code, stored } = await newCode(now);
  if (!(await findUser(db, identifier))) return;
  await storeCode(db, identifier, stored);
  // Not awaited: a slow or failed delivery would tell the caller that the account exists.
  send({ to: identifier, ...codeMessage(language, code, CODE_MINUTES) }).catch((error: Error) => {
    const cause = error.cause instanceof Error ? error.cause : error;
    services.log.error(`A sign-in code was not sent: ${cause.message.replaceAll(code, '…')}`);
  });
}

/** Whether the code is right, in which case it is used up. The try is counted before the code is compared. */
export async function redeemCode({ db, now }: Context<unknown>, identifier: string, typed: string): Promise<boolean> {
  const isTheirs = eq(oneTimeCodes.identifier, identifier);
  const [live] = await db
    .update(oneTimeCodes)
    .set({ tries: sql`${oneTimeCodes.tries} + 1` })
    .where(and(isTheirs, lt(oneTimeCodes.tries, TRIES), gt(oneTimeCodes.expiresAt, now.toISOString())))
    .returning();
  const isRight = await matchesSecret(live?.codeHash, typed.replace(/[\s-]/g, ''));
  if (!live || !isRight) return false;
  const used = await db
    .delete(oneTimeCodes)
    .where(and(isTheirs, eq(oneTimeCodes.codeHash, live.codeHash)))
    .returning();
  return used.length > 0;
}
