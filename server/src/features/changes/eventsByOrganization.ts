import type { ChangeEvent } from '@sro/domain/changes';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/openDatabase';
import { links } from '../../schema/links';
import type { LoggedChange } from './followChanges';

async function activeOutlets(db: Db, supplierIds: string[]): Promise<Map<string | null, (string | null)[]>> {
  const outlets = new Map(supplierIds.map((id) => [id, [] as (string | null)[]]));
  if (supplierIds.length === 0) return outlets;
  const rows = await db
    .select({ supplierId: links.supplierId, outletId: links.outletId })
    .from(links)
    .where(and(inArray(links.supplierId, [...outlets.keys()]), eq(links.status, 'active')));
  for (const { supplierId, outletId } of rows) outlets.get(supplierId)?.push(outletId);
  return outlets;
}

/** Sorts changes by who may know of them, among the organisations that are listening. */
export async function eventsByOrganization(
  db: Db,
  changes: LoggedChange[],
  isListening: (orgId: string) => boolean,
): Promise<Map<string, ChangeEvent[]>> {
  const broadcasters = changes.flatMap(({ broadcast, supplierId }) => (broadcast && supplierId ? [supplierId] : []));
  const outlets = await activeOutlets(db, broadcasters);
  const events = new Map<string, ChangeEvent[]>();
  for (const { kind, action, recordId: id, byOrgId, notice, supplierId, outletId, broadcast } of changes) {
    const event = { kind, action, id, byOrgId, notice };
    for (const orgId of [supplierId, outletId, ...((broadcast && outlets.get(supplierId)) || [])]) {
      if (!orgId || !isListening(orgId)) continue;
      const own = events.get(orgId) ?? [];
      own.push(event);
      events.set(orgId, own);
    }
  }
  return events;
}
