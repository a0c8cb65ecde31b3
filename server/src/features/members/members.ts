import type { Page, PageQuery } from '@sro/domain/fields';
import { mayManage, type Member, type Role } from '@sro/domain/members/schemas';
import type { Organization } from '@sro/domain/organizations/schemas';
import { and, eq, not } from 'drizzle-orm';
import { inTransaction, type Context, type Person } from '../../platform/context';
import { lockOrganization } from '../../platform/database/lockOrganization';
import { paginate } from '../../platform/database/paginate';
import { logChange } from '../../platform/logChange';
import { ownAudience } from '../../platform/ownAudience';
import { found, Refusal } from '../../platform/Refusal';
import { users } from '../../schema/accounts';
import { invites, members } from '../../schema/members';
import { closeInvites, isManagedBy } from './invites';

const columns = {
  id: members.userId,
  name: users.name,
  identifier: users.identifier,
  role: members.role,
  createdAt: members.createdAt,
};
const isUser = eq(users.id, members.userId);

export function listMembers({ db, caller }: Context, query: PageQuery): Promise<Page<Member>> {
  return paginate(db.select(columns).from(members).innerJoin(users, isUser), query, {
    where: eq(members.orgId, caller.orgId),
    by: [members.createdAt, members.userId],
    key: (row) => [row.createdAt, row.id],
    direction: 'asc',
    view: (row) => row,
  });
}

export async function readMember({ db, caller }: Context, id: string): Promise<Member> {
  const isOwn = and(eq(members.userId, id), eq(members.orgId, caller.orgId));
  return found(await db.select(columns).from(members).innerJoin(users, isUser).where(isOwn));
}

export async function addMember(
  ctx: Context<Person | null>,
  organization: Pick<Organization, 'id' | 'kind'>,
  { userId, role }: { userId: string; role: Role },
): Promise<void> {
  const member = { userId, role, orgId: organization.id, createdAt: ctx.now.toISOString() };
  const added = await ctx.db.insert(members).values(member).onConflictDoNothing().returning();
  if (added.length === 0) throw new Refusal('already-member');
  await logChange(ctx, { kind: 'member', action: 'created', recordId: userId, ...ownAudience(organization) });
}

/** Gives a member another role, or with null removes them. Gives the member as they were. */
export function setRole(outer: Context, id: string, role: Role | null): Promise<Member> {
  return inTransaction(outer, async (ctx) => {
    const { db, caller } = ctx;
    // One such change at a time, or two owners could each remove the other.
    await lockOrganization(db, caller.orgId);
    const member = await readMember(ctx, id);
    if (!mayManage(caller.role, member.role) || (role && !mayManage(caller.role, role))) throw new Refusal('forbidden');

    const isMember = eq(members.userId, id);
    await (role ? db.update(members).set({ role }).where(isMember) : db.delete(members).where(isMember));
    const owners = await db.$count(members, and(eq(members.orgId, caller.orgId), eq(members.role, 'owner')));
    if (owners === 0) throw new Refusal('last-owner');

    // Whoever made an invitation knows its token, and could use it to get back what they have lost.
    await closeInvites(ctx, caller.organization, and(eq(invites.invitedBy, id), not(isManagedBy(role))));
    const action = role ? 'updated' : 'deleted';
    await logChange(ctx, { kind: 'member', action, recordId: id, ...ownAudience(caller.organization) });
    return member;
  });
}
