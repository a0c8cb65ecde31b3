import type { Page, PageQuery } from '@sro/domain/fields';
import {
  mayManage,
  roles,
  type Invite,
  type IssuedInvite,
  type NewInvite,
  type Role,
} from '@sro/domain/members/schemas';
import type { Organization } from '@sro/domain/organizations/schemas';
import { and, eq, gt, inArray, isNull, type SQL } from 'drizzle-orm';
import { inTransaction, type Context, type Person } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { lockOrganization } from '../../platform/database/lockOrganization';
import { paginate } from '../../platform/database/paginate';
import { later } from '../../platform/later';
import { logChange } from '../../platform/logChange';
import { ownAudience } from '../../platform/ownAudience';
import { found, Refusal } from '../../platform/Refusal';
import { seal } from '../../platform/seal';
import { users } from '../../schema/accounts';
import { invites, members } from '../../schema/members';
import { readIdentifier } from '../accounts/identifiers';

const LIFETIME = { days: 14 };

const columns = {
  id: invites.id,
  identifier: invites.identifier,
  role: invites.role,
  expiresAt: invites.expiresAt,
  createdAt: invites.createdAt,
};

export const isOpen = (now: Date): SQL | undefined =>
  and(isNull(invites.closedAt), gt(invites.expiresAt, now.toISOString()));

export const isManagedBy = (own: Role | null): SQL =>
  inArray(
    invites.role,
    roles.filter((role) => mayManage(own, role)),
  );

export function listInvites({ db, caller, now }: Context, query: PageQuery): Promise<Page<Invite>> {
  return paginate(db.select(columns).from(invites), query, {
    where: and(eq(invites.orgId, caller.orgId), isOpen(now)),
    by: [invites.createdAt, invites.id],
    key: (row) => [row.createdAt, row.id],
    direction: 'desc',
    view: (row) => row,
  });
}

async function readInvite({ db, caller }: Context, id: string, only?: SQL): Promise<Invite> {
  return found(
    await db
      .select(columns)
      .from(invites)
      .where(and(eq(invites.id, id), eq(invites.orgId, caller.orgId), only)),
  );
}

export const readOpenInvite = (ctx: Context, id: string): Promise<Invite> => readInvite(ctx, id, isOpen(ctx.now));

export async function closeInvites(
  ctx: Context<Person | null>,
  organization: Pick<Organization, 'id' | 'kind'>,
  which: SQL | undefined,
): Promise<void> {
  const closed = await ctx.db
    .update(invites)
    .set({ closedAt: ctx.now.toISOString() })
    .where(and(eq(invites.orgId, organization.id), isOpen(ctx.now), which))
    .returning();
  for (const { id } of closed)
    await logChange(ctx, { kind: 'invite', action: 'deleted', recordId: id, ...ownAudience(organization) });
}

async function addInvite(ctx: Context, id: string, input: NewInvite): Promise<void> {
  const { db, caller, now } = ctx;
  const { orgId, organization } = caller;
  // The caller may have lost their role since the request began, and could invite themselves back.
  await lockOrganization(db, orgId);
  const [own] = await db
    .select({ role: members.role })
    .from(members)
    .where(and(eq(members.userId, caller.userId), eq(members.orgId, orgId)));
  if (!mayManage(own?.role ?? null, input.role)) throw new Refusal('forbidden');
  const identifier = readIdentifier(input);
  // Only a colleague is refused here. Whether the person belongs to another business is not the caller's to learn.
  const [colleague] = await db
    .select({ id: users.id })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.orgId, orgId), eq(users.identifier, identifier)));
  if (colleague) throw new Refusal('already-member');

  await closeInvites(ctx, organization, and(eq(invites.identifier, identifier), isManagedBy(caller.role)));
  const times = { createdAt: now.toISOString(), expiresAt: later(now, LIFETIME) };
  await db.insert(invites).values({ id, orgId, identifier, role: input.role, invitedBy: caller.userId, ...times });
  await logChange(ctx, { kind: 'invite', action: 'created', recordId: id, ...ownAudience(organization) });
}

/** The token is the sealed id, so a retry is given the same one though none is stored. */
export function createInvite(outer: Context, input: NewInvite, origin: string): Promise<Creation<IssuedInvite>> {
  return createOnce(outer, {
    scope: `invite ${outer.caller.userId}`,
    input,
    create: (ctx, id) => addInvite(ctx, id, input),
    async read(ctx, id) {
      const token = seal(ctx.services, 'invite', id);
      return { ...(await readInvite(ctx, id)), token, link: `${origin}/app/invite?token=${token}` };
    },
  });
}

export function withdrawInvite(outer: Context, id: string): Promise<void> {
  return inTransaction(outer, async (ctx) => {
    const { role } = await readOpenInvite(ctx, id);
    if (!mayManage(ctx.caller.role, role)) throw new Refusal('forbidden');
    await closeInvites(ctx, ctx.caller.organization, eq(invites.id, id));
  });
}
