import { isDeepStrictEqual } from 'node:util';
import type { Link, LinkPatch, NewLink } from '@sro/domain/links/schemas';
import { searchText } from '@sro/domain/search';
import { and, eq } from 'drizzle-orm';
import { changesBetween } from '../../platform/changesBetween';
import { inTransaction, type Context } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { logChange } from '../../platform/logChange';
import { found, Refusal } from '../../platform/Refusal';
import { links } from '../../schema/links';
import { freshCode } from './inviteCodes';
import { isOwnLink, managesLinks, readLink, type LinkRow } from './queries';

export function createLink(outer: Context, input: NewLink): Promise<Creation<Link>> {
  const supplierId = outer.caller.orgId;
  return createOnce(outer, {
    scope: `link ${supplierId}`,
    input,
    async create(ctx, id) {
      await ctx.db.insert(links).values({
        ...input,
        ...freshCode(ctx.now),
        id,
        supplierId,
        status: 'pending',
        searchText: searchText(input.name, input.externalId),
        createdAt: ctx.now.toISOString(),
      });
      await logChange(ctx, { kind: 'link', action: 'created', recordId: id, supplierId });
    },
    read: readLink,
  });
}

/** Writes to a link that the transaction has locked. An outlet that gains or loses the link hears of it. */
export async function saveLink(ctx: Context, link: LinkRow, update: Partial<LinkRow>): Promise<Link> {
  const { id, supplierId } = link;
  const after = { ...link, ...update };
  if (isDeepStrictEqual(link, after)) return readLink(ctx, id);
  await ctx.db.update(links).set(update).where(eq(links.id, id));
  const outletId = update.outletId ?? link.outletId;
  const edits = changesBetween(link, after, ['name', 'externalId', 'status']);
  await logChange(ctx, { kind: 'link', action: 'updated', recordId: id, supplierId, outletId, edits });
  return readLink(ctx, id);
}

function changeLink(outer: Context, id: string, decide: (link: LinkRow) => Partial<LinkRow>): Promise<Link> {
  return inTransaction(outer, async (ctx) => {
    const isWanted = and(eq(links.id, id), isOwnLink(ctx.caller));
    const link = found(await ctx.db.select().from(links).where(isWanted).for('no key update'));
    return saveLink(ctx, link, decide(link));
  });
}

/** Anyone at the outlet may end a link. All else is for the supplier's admins. */
export function updateLink(ctx: Context, id: string, patch: LinkPatch): Promise<Link> {
  const { side } = ctx.caller;
  const isAllowed =
    side === 'supplier' ? managesLinks(ctx.caller) : patch.name === undefined && patch.externalId === undefined;
  if (!isAllowed) throw new Refusal('forbidden');
  return changeLink(ctx, id, (link) => {
    const { name, externalId } = { ...link, ...patch };
    const withdrawnCode = patch.status && { inviteCode: null, inviteExpiresAt: null };
    return { ...patch, ...withdrawnCode, searchText: searchText(name, externalId) };
  });
}

export function renewCode(ctx: Context, id: string): Promise<Link> {
  return changeLink(ctx, id, ({ status, outletId }) => {
    if (status === 'active') throw new Refusal('link-state');
    return { ...freshCode(ctx.now), status: outletId ? 'ended' : 'pending' };
  });
}

export function releaseLink(ctx: Context, id: string): Promise<Link> {
  return changeLink(ctx, id, ({ outletId }) => {
    if (!outletId) throw new Refusal('link-state');
    return { ...freshCode(ctx.now), status: 'pending', outletId: null };
  });
}
