import { dateIn } from '@sro/domain/dates';
import { discountFinder, isRunning, type LineDiscount } from '@sro/domain/programs/discounts';
import type { Program } from '@sro/domain/programs/schemas';
import { useMemo } from 'react';
import type { ListQuery } from '@/components/ui/List';
import { useAllProgramsQuery } from '@/services/api/programs';

export interface Offers {
  /** The running programs that name a product, whether or not the outlet has joined them. */
  programsOf: (productId: string) => Program[];
  /** What the outlet gets today, from the programs that it is approved for. */
  discountOf: (productId: string) => LineDiscount;
}

function offersOf(programs: Program[], today: string): Offers {
  const running = programs.filter((program) => isRunning(program, today));
  const byProduct = new Map<string, Program[]>();
  for (const program of running) {
    for (const id of program.productIds) byProduct.set(id, [...(byProduct.get(id) ?? []), program]);
  }
  const approved = running.filter(({ registration }) => registration?.status === 'approved');
  return { programsOf: (id) => byProduct.get(id) ?? [], discountOf: discountFinder(approved, today) };
}

/** An outlet gets its own. A supplier that takes an order down names the outlet. */
export function useOfferedPrograms(supplierId: string, outletId?: string): ListQuery & { currentData?: Program[] } {
  return useAllProgramsQuery({ supplierId, outletId, status: 'active' });
}

export function useOffers(supplierId: string, outletId?: string): Offers {
  const { currentData: programs } = useOfferedPrograms(supplierId, outletId);
  const timeZone = programs?.[0]?.timeZone;
  const today = timeZone ? dateIn(timeZone, new Date()) : '';
  return useMemo(() => offersOf(programs ?? [], today), [programs, today]);
}
