import type { Side } from '@sro/domain/organizations/schemas';
import { eq, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** Keeps a table of records between a supplier and an outlet to those in which the caller has its own side. */
export function isPartyTo(
  { supplierId, outletId }: { supplierId: PgColumn; outletId: PgColumn },
  { side, orgId }: { side: Side; orgId: string | Placeholder },
): SQL {
  return eq(side === 'supplier' ? supplierId : outletId, orgId);
}
