import type { AccountDeletion } from '@sro/domain/accounts/schemas';
import { and, eq, ne } from 'drizzle-orm';
import { inTransaction, type Context, type Person } from '../../platform/context';
import { lockOrganization } from '../../platform/database/lockOrganization';
import { logChange } from '../../platform/logChange';
import { ownAudience } from '../../platform/ownAudience';
import { Refusal } from '../../platform/Refusal';
import { oneTimeCodes, sessions, users } from '../../schema/accounts';
import { invites, members } from '../../schema/members';
import { confirmPassword } from '../accounts/changePassword';
import { endSessions } from '../accounts/sessions';
import { closeInvites } from '../members/invites';
import { closeOrganization } from './closeOrganization';

async function leave(ctx: Context<Person>, mayClose: boolean): Promise<void> {
  const { db, caller } = ctx;
  const { userId, organization } = caller;
  if (!organization) return;
  // One such change at a time, or two owners could each leave the business to the other.
  await lockOrganization(db, organization.id);
  const isOtherOwner = and(eq(members.orgId, organization.id), eq(members.role, 'owner'), ne(members.userId, userId));
  if ((await db.$count(members, isOtherOwner)) === 0) {
    if (!mayClose) throw new Refusal('last-owner');
    return closeOrganization(ctx, organization);
  }
  await closeInvites(ctx, organization, eq(invites.invitedBy, userId));
  await db.delete(members).where(eq(members.userId, userId));
  await logChange(ctx, { kind: 'member', action: 'deleted', recordId: userId, ...ownAudience(organization) });
}

/** Removes the person and all that lets them in. What they did for their business stays in its records. */
export async function deleteAccount(outer: Context<Person>, input: AccountDeletion, address: string): Promise<void> {
  const { userId, identifier } = outer.caller;
  await confirmPassword(outer, input.currentPassword, address);
  await inTransaction(outer, async (ctx) => {
    const { db } = ctx;
    await leave(ctx, input.closeOrganization ?? false);
    await endSessions(ctx, eq(sessions.userId, userId));
    await db.delete(invites).where(eq(invites.invitedBy, userId));
    await db.delete(invites).where(eq(invites.identifier, identifier));
    await db.delete(oneTimeCodes).where(eq(oneTimeCodes.identifier, identifier));
    await db.delete(users).where(eq(users.id, userId));
  });
}
