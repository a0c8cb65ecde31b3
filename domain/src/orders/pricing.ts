import { limits } from '../limits';
import { formatAmount, parseAmount, percentOf } from '../money';
import type { Breach } from '../validation';

interface Priceable {
  unitPrice: string;
  qty: number;
  discountPct?: number | null;
}

export interface Priced<Line> {
  lines: (Line & { lineTotal: string; discount: string })[];
  subtotal: string;
  discount: string;
  total: string;
}

/** The figures of a cart or an order. A discount is rounded once a line, and `lineTotal` is before it. */
export function priceLines<Line extends Priceable>(
  lines: Line[],
  currency: string,
  qtyOf = (line: Line): number => line.qty,
): Priced<Line> {
  let subtotal = 0n;
  let discount = 0n;
  const priced = lines.map((line) => {
    const lineTotal = parseAmount(line.unitPrice) * BigInt(qtyOf(line));
    const lineDiscount = percentOf(lineTotal, line.discountPct ?? 0, currency);
    subtotal += lineTotal;
    discount += lineDiscount;
    return { ...line, lineTotal: formatAmount(lineTotal, currency), discount: formatAmount(lineDiscount, currency) };
  });
  return {
    lines: priced,
    subtotal: formatAmount(subtotal, currency),
    discount: formatAmount(discount, currency),
    total: formatAmount(subtotal - discount, currency),
  };
}

/** What a total, after discount, lacks of a supplier's minimum order. Null when it is enough. */
export function missingToMinimum(total: string, minimum: string | null, currency: string): string | null {
  const missing = parseAmount(minimum ?? '0') - parseAmount(total);
  return missing > 0n ? formatAmount(missing, currency) : null;
}

/** Checks all that an order holds of one product. */
export function checkQuantity(qty: number, orderMultiple: number): Breach | undefined {
  if (qty > limits.orderQty) return { rule: 'too-high', params: { max: limits.orderQty } };
  return qty % orderMultiple === 0 ? undefined : { rule: 'order-multiple', params: { multiple: orderMultiple } };
}
