import { and, eq, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../../platform/context';
import { hasWords } from '../../platform/database/hasWords';
import { ifFew } from '../../platform/database/ifFew';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';

interface Matches {
  linkIds: string[];
  outletIds: (string | null)[];
}

/** The supplier may know an outlet by the outlet's own name, by its name for it, or by its back-office id. */
async function fewMatches({ db, caller }: Context, q: string | undefined): Promise<Matches | undefined> {
  const isNamed = hasWords(organizations.searchText, q);
  if (!isNamed) return undefined;
  const outlets = await ifFew(db.select({ id: organizations.id }).from(organizations).where(isNamed));
  const isOwnMatch = and(eq(links.supplierId, caller.orgId), hasWords(links.searchText, q));
  const own = outlets && (await ifFew(db.select({ id: links.id, of: links.outletId }).from(links).where(isOwnMatch)));
  if (!own) return undefined;
  return { linkIds: own.map(({ id }) => id), outletIds: [...outlets.map(({ id }) => id), ...own.map(({ of }) => of)] };
}

const eitherHas = (outletText: PgColumn, q: string | undefined): SQL | undefined =>
  or(hasWords(outletText, q), hasWords(links.searchText, q));

/** For a supplier's select that joins outlets with their links. */
export async function matchesOutlet(ctx: Context, q: string | undefined): Promise<SQL | undefined> {
  const few = await fewMatches(ctx, q);
  return few ? isAnyOf(organizations.id, few.outletIds) : eitherHas(organizations.searchText, q);
}

/** For a supplier's select of links, claimed or not. */
export async function matchesLink(ctx: Context, q: string | undefined, outletText: PgColumn): Promise<SQL | undefined> {
  const few = await fewMatches(ctx, q);
  return few ? or(isAnyOf(links.id, few.linkIds), isAnyOf(links.outletId, few.outletIds)) : eitherHas(outletText, q);
}
