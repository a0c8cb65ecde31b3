import type { Program } from './schemas';

export type Offer = Pick<Program, 'id' | 'title' | 'status' | 'start' | 'end' | 'discountPct' | 'productIds'>;

export interface LineDiscount {
  programId: string | null;
  programTitle: string | null;
  discountPct: number | null;
}

/** While it runs, a program gives its discount and takes registrations. `today` is the supplier's. */
export function isRunning({ status, start, end }: Pick<Program, 'status' | 'start' | 'end'>, today: string): boolean {
  return status === 'active' && start <= today && today <= end;
}

/** From the programs that an outlet is approved for, finds each product's highest discount of the day. */
export function discountFinder(approved: Offer[], today: string): (productId: string) => LineDiscount {
  const best = new Map<string, LineDiscount>();
  for (const offer of approved.filter((one) => isRunning(one, today))) {
    const discount = { programId: offer.id, programTitle: offer.title, discountPct: offer.discountPct };
    for (const productId of offer.productIds) {
      if ((offer.discountPct ?? 0) > (best.get(productId)?.discountPct ?? 0)) best.set(productId, discount);
    }
  }
  return (productId) => best.get(productId) ?? { programId: null, programTitle: null, discountPct: null };
}
