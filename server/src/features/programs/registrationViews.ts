import type { ProgramRegistration } from '@sro/domain/programs/schemas';
import { sql } from 'drizzle-orm';
import { programs, registrations } from '../../schema/programs';
import { sellIn } from '../../schema/sellIn';

/**
 * For a select that joins a registration with its program. Outside deliveries count, and those before the registration.
 * Each shelf is summed by itself, with its dates out of the planner's sight, or it would read all that the outlet received.
 */
export const progressQty = sql`(
  select coalesce(sum((
    select sum(${sellIn.qty}) filter (where ${sellIn.deliveredOn} between ${programs.start} and ${programs.end})
    from ${sellIn}
    where ${sellIn.productId} = counted.id and ${sellIn.receiverId} in (${registrations.outletId}, own.id)
  )), 0)
  from unnest(${programs.productIds}) as counted (id)
  left join links own on own.outlet_id = ${registrations.outletId} and own.supplier_id = ${programs.supplierId}
  where ${registrations.outletId} is not null
)`.mapWith(Number);

export function viewRegistration(
  { supplierId: _supplierId, ...registration }: typeof registrations.$inferSelect,
  details: Pick<ProgramRegistration, 'outletName' | 'progressQty'>,
): ProgramRegistration {
  return { ...registration, ...details };
}
