import type { PairQuery } from '@sro/domain/analytics/schemas';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found, invalidField, Refusal } from '../../platform/Refusal';
import { links } from '../../schema/links';
import type { Pair } from '../stockLevels/readCoverage';

/** The caller and the business that it names. An outlet needs an active link; a supplier keeps its history. */
export async function readPair({ db, caller }: Context, query: PairQuery, { lock = false } = {}): Promise<Pair> {
  const { supplierId, outletId } =
    caller.side === 'supplier' ? { ...query, supplierId: caller.orgId } : { ...query, outletId: caller.orgId };
  if (!supplierId) throw invalidField('/supplierId', { rule: 'required' });
  if (!outletId) throw invalidField('/outletId', { rule: 'required' });
  const select = db
    .select({ id: links.id, status: links.status })
    .from(links)
    .where(and(eq(links.outletId, outletId), eq(links.supplierId, supplierId)));
  const link = found(await (lock ? select.for('update') : select));
  if (caller.side === 'outlet' && link.status !== 'active') throw new Refusal('link-inactive');
  return { linkId: link.id, supplierId, outletId };
}
