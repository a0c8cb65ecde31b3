import type { Organization } from '@sro/domain/organizations/schemas';
import { and, eq, isNotNull, isNull, ne, or } from 'drizzle-orm';
import type { Context, Person } from '../../platform/context';
import { logChange } from '../../platform/logChange';
import { ownAudience } from '../../platform/ownAudience';
import { apiKeys } from '../../schema/apiKeys';
import { links } from '../../schema/links';
import { invites, members } from '../../schema/members';
import { webhooks } from '../../schema/webhooks';
import { closeInvites } from '../members/invites';

/** Leaves nobody who can act for the business. Its row stays, since the other side's records name it. */
export async function closeOrganization(ctx: Context<Person>, organization: Organization): Promise<void> {
  const { db } = ctx;
  const orgId = organization.id;

  const isOwn = or(eq(links.supplierId, orgId), eq(links.outletId, orgId));
  const ended = await db
    .update(links)
    .set({ status: 'ended', inviteCode: null, inviteExpiresAt: null })
    .where(and(isOwn, or(ne(links.status, 'ended'), isNotNull(links.inviteCode))))
    .returning({ recordId: links.id, supplierId: links.supplierId, outletId: links.outletId });
  await logChange(
    ctx,
    ended.map((link) => ({ ...link, kind: 'link', action: 'updated' })),
  );

  const revoked = await db
    .update(apiKeys)
    .set({ revokedAt: ctx.now.toISOString() })
    .where(and(eq(apiKeys.supplierId, orgId), isNull(apiKeys.revokedAt)))
    .returning({ recordId: apiKeys.id, supplierId: apiKeys.supplierId });
  await logChange(
    ctx,
    revoked.map((key) => ({ ...key, kind: 'apiKey', action: 'deleted' })),
  );

  await db.delete(webhooks).where(eq(webhooks.supplierId, orgId));

  await closeInvites(ctx, organization, eq(invites.orgId, orgId));
  const removed = await db.delete(members).where(eq(members.orgId, orgId)).returning({ recordId: members.userId });
  await logChange(
    ctx,
    removed.map((member) => ({ ...member, ...ownAudience(organization), kind: 'member', action: 'deleted' })),
  );
}
