import type { ProgramRegistration } from '@sro/domain/programs/schemas';
import { sql } from 'drizzle-orm';
import { programs, registrations } from '../../schema/programs';
import { sellIn } from '../../schema/sellIn';

/** For a select that joins a registration with its program. Outside deliveries count, and those before the registration. */
export const progressQty = sql`(
  select coalesce(sum(${sellIn.qty}), 0) from ${sellIn}
  where ${sellIn.receiverId} in (${registrations.outletId}, (
      select l.id from links l where l.outlet_id = ${registrations.outletId} and l.supplier_id = ${programs.supplierId}
    ))
    and ${sellIn.deliveredOn} between ${programs.start} and ${programs.end}
    and ${sellIn.productId} = any(${programs.productIds})
)`.mapWith(Number);

export function viewRegistration(
  { supplierId: _supplierId, ...registration }: typeof registrations.$inferSelect,
  details: Pick<ProgramRegistration, 'outletName' | 'progressQty'>,
): ProgramRegistration {
  return { ...registration, ...details };
}
