import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found, Refusal } from '../../platform/Refusal';
import { links } from '../../schema/links';

/** A supplier's goods are open to its own staff, and to outlets while their link is active. */
export async function assertMayBrowse({ db, caller }: Context, supplierId: string): Promise<void> {
  if (caller.orgId === supplierId) return;
  const isPair = and(eq(links.outletId, caller.orgId), eq(links.supplierId, supplierId));
  const { status } = found(await db.select({ status: links.status }).from(links).where(isPair));
  if (status !== 'active') throw new Refusal('link-inactive');
}
