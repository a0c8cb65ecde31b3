import { qtyOnHand, type NewStockReport } from './schemas';

/** A typed count. Blank is "not counted", never zero. "1.500" is refused, since it may mean 1.5 or 1,500. */
export function readCount(text: string): number | 'blank' | 'invalid' {
  const typed = text.trim();
  if (typed === '') return 'blank';
  return /^\d+$/.test(typed) && qtyOnHand.safeParse(Number(typed)).success ? Number(typed) : 'invalid';
}

/** The lines of a count sheet, from what was typed for each product, and the products whose text is no count. */
export function readCounts(typed: Record<string, string>): { lines: NewStockReport['lines']; invalidIds: string[] } {
  const lines: NewStockReport['lines'] = [];
  const invalidIds: string[] = [];
  for (const [productId, text] of Object.entries(typed)) {
    const count = readCount(text);
    if (count === 'invalid') invalidIds.push(productId);
    else if (count !== 'blank') lines.push({ productId, qtyOnHand: count });
  }
  return { lines, invalidIds };
}
