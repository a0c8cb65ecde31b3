import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found, Refusal } from '../../platform/Refusal';
import { links } from '../../schema/links';

type Id = string | Placeholder;

const isPair = (outletId: Id, supplierId: Id): SQL | undefined =>
  and(eq(links.outletId, outletId), eq(links.supplierId, supplierId));

/** A supplier's goods are open to its own staff, and to outlets while their link is active. */
export const mayBrowse = (orgId: Id, supplierId: Id): SQL<boolean> =>
  sql`(${orgId}::uuid = ${supplierId}::uuid
    or exists (select from ${links} where ${isPair(orgId, supplierId)} and ${links.status} = 'active'))`;

/** Refuses where `mayBrowse` does not hold, and tells an ended link from none. */
export async function assertMayBrowse({ db, caller }: Context, supplierId: string): Promise<void> {
  if (caller.orgId === supplierId) return;
  const { status } = found(
    await db.select({ status: links.status }).from(links).where(isPair(caller.orgId, supplierId)),
  );
  if (status !== 'active') throw new Refusal('link-inactive');
}
