import type { InviteAcceptance } from '@sro/domain/accounts/schemas';
import { and, eq } from 'drizzle-orm';
import { inTransaction, type Context, type Person } from '../../platform/context';
import { invalidField, Refusal } from '../../platform/Refusal';
import { unseal } from '../../platform/seal';
import { invites } from '../../schema/members';
import { organizations } from '../../schema/organizations';
import { hashSecret } from '../accounts/secrets';
import { issueTokens, startSession, type IssuedTokens } from '../accounts/sessions';
import { addUser, findUser } from '../accounts/users';
import { closeInvites, isOpen } from './invites';
import { addMember } from './members';

type Visit = Context<Person | null>;

/** An invitation never sets the password of an account that exists: its maker knows the token too. */
async function inviteeOf(ctx: Visit, identifier: string, { name, password }: InviteAcceptance): Promise<string> {
  const { db, caller } = ctx;
  if (caller?.identifier === identifier) return caller.userId;
  if (await findUser(db, identifier)) throw new Refusal(caller ? 'invite-for-another' : 'sign-in-first');
  if (caller && !password) throw new Refusal('invite-for-another');
  if (!name) throw invalidField('/name', { rule: 'required' });
  if (!password) throw invalidField('/password', { rule: 'required' });
  return addUser(ctx, { name, identifier, passwordHash: await hashSecret(password) });
}

export function acceptInvite(outer: Visit, input: InviteAcceptance): Promise<IssuedTokens> {
  const id = unseal(outer.services, 'invite', input.token);
  if (!id) throw new Refusal('invalid-invite');
  return inTransaction(outer, async (ctx) => {
    const [invite] = await ctx.db
      .select({
        identifier: invites.identifier,
        role: invites.role,
        organization: { id: organizations.id, kind: organizations.kind },
      })
      .from(invites)
      .innerJoin(organizations, eq(organizations.id, invites.orgId))
      .where(and(eq(invites.id, id), isOpen(ctx.now)))
      .for('update', { of: invites });
    if (!invite) throw new Refusal('invalid-invite');
    const { identifier, role, organization } = invite;
    const userId = await inviteeOf(ctx, identifier, input);
    await addMember(ctx, organization, { userId, role });
    await closeInvites(ctx, organization, eq(invites.identifier, identifier));
    return ctx.caller?.userId === userId ? issueTokens(ctx, ctx.caller.sessionId) : startSession(ctx, userId);
  });
}
