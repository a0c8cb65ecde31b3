import { grants } from '@sro/domain/apiKeys/scopes';
import type { Page } from '@sro/domain/fields';
import type { Link, LinkQuery } from '@sro/domain/links/schemas';
import { isAdmin } from '@sro/domain/members/schemas';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context, Member } from '../../platform/context';
import { hasWords } from '../../platform/database/hasWords';
import { isPartyTo } from '../../platform/database/isPartyTo';
import { paginate } from '../../platform/database/paginate';
import { found, invalidField } from '../../platform/Refusal';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { matchesLink } from './matchesOutlet';

export type LinkRow = typeof links.$inferSelect;

const supplier = alias(organizations, 'supplier');
const outlet = alias(organizations, 'outlet');

export const isOwnLink = (caller: Member): SQL => isPartyTo(links, caller);

export const managesLinks = ({ role, scopes }: Member): boolean =>
  scopes ? grants(scopes, 'links:write') : isAdmin(role);

function viewOf({ link, ...parties }: { link: LinkRow } & Pick<Link, 'supplier' | 'outlet'>, caller: Member): Link {
  const isSupplier = caller.side === 'supplier';
  const showsCode = isSupplier && managesLinks(caller) && link.inviteExpiresAt !== null;
  return {
    id: link.id,
    version: link.version,
    supplierId: link.supplierId,
    outletId: link.outletId,
    status: link.status,
    name: isSupplier ? link.name : null,
    externalId: isSupplier ? link.externalId : null,
    inviteCode: showsCode ? link.inviteCode : null,
    inviteExpiresAt: showsCode ? link.inviteExpiresAt : null,
    createdAt: link.createdAt,
    ...parties,
  };
}

function pageOfLinks({ db, caller }: Context, page: LinkQuery, where: SQL | undefined): Promise<Page<Link>> {
  const select = db
    .select({
      link: links,
      supplier: {
        name: supplier.name,
        address: supplier.address,
        logoUrl: supplier.logoUrl,
        currency: sql<string>`${supplier.currency}`,
        timeZone: sql<string>`${supplier.timeZone}`,
        minOrderTotal: supplier.minOrderTotal,
      },
      outlet: { name: outlet.name, address: outlet.address, logoUrl: outlet.logoUrl },
    })
    .from(links)
    .innerJoin(supplier, eq(supplier.id, links.supplierId))
    .leftJoin(outlet, eq(outlet.id, links.outletId));
  return paginate(select, page, {
    where: and(isOwnLink(caller), where),
    by: [links.createdAt, links.id],
    key: ({ link }) => [link.createdAt, link.id],
    direction: 'desc',
    view: (row) => viewOf(row, caller),
  });
}

export async function readLink(ctx: Context, id: string): Promise<Link> {
  return found((await pageOfLinks(ctx, { limit: 1 }, eq(links.id, id))).items);
}

/** An outlet cannot filter by what its supplier keeps about it, as the results would give that away. */
export async function listLinks(ctx: Context, query: LinkQuery): Promise<Page<Link>> {
  const { status, externalId, q } = query;
  const isSupplier = ctx.caller.side === 'supplier';
  if (externalId && !isSupplier) throw invalidField('/externalId', { rule: 'not-allowed' });
  const where = and(
    status && eq(links.status, status),
    externalId ? eq(links.externalId, externalId) : undefined,
    isSupplier ? await matchesLink(ctx, q, outlet.searchText) : hasWords(supplier.searchText, q),
  );
  return pageOfLinks(ctx, query, where);
}

export async function readLinks(ctx: Context, ids: string[]): Promise<Link[]> {
  return (await pageOfLinks(ctx, { limit: ids.length }, inArray(links.id, ids))).items;
}
