import type { Link } from '@sro/domain/links/schemas';
import { and, eq, isNull, or } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { Refusal } from '../../platform/Refusal';
import { links } from '../../schema/links';
import { refreshLevels } from '../stockLevels/refreshLevels';
import { readTypedCode } from './inviteCodes';
import { isOwnLink } from './queries';
import { saveLink } from './service';

/** A used code stays on its link with no expiry, so that an outlet whose reply was lost learns that it is linked. */
export async function redeemCode(outer: Context, typed: string): Promise<Link> {
  return inTransaction(outer, async (ctx) => {
    const [link] = await ctx.db
      .select()
      .from(links)
      .where(and(eq(links.inviteCode, readTypedCode(typed)), or(isNull(links.outletId), isOwnLink(ctx.caller))))
      .for('update');
    if (link?.status === 'active') throw new Refusal('already-linked');
    if (!link?.inviteExpiresAt || new Date(link.inviteExpiresAt) <= ctx.now) throw new Refusal('invalid-invite-code');
    // An outlet that was released and comes back has counts, which this link's outside deliveries now bear on.
    await refreshLevels(ctx.db, { linkId: link.id, supplierId: link.supplierId, outletId: ctx.caller.orgId });
    return saveLink(ctx, link, { status: 'active', outletId: ctx.caller.orgId, inviteExpiresAt: null });
  });
}
