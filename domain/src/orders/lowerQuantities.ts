import type { FieldError } from '../errors';
import { fieldError, type Checked } from '../validation';
import { priceLines, type Priced } from './pricing';
import type { OrderLine, StatusChange } from './schemas';

/** The quantity that a line's totals follow. */
export const latestQty = (line: OrderLine): number => line.deliveredQty ?? line.confirmedQty ?? line.qty;

/** An order's lines and totals once it is confirmed or delivered, in full or with lower quantities. */
export function lowerQuantities(
  lines: OrderLine[],
  { status, reason, lines: asked = [] }: StatusChange,
  currency: string,
): Checked<Priced<OrderLine>> {
  const before = new Map(lines.map((line) => [line.productId, latestQty(line)]));
  const after = new Map(before);
  const errors: FieldError[] = [];
  asked.forEach(({ productId, qty }, index) => {
    const max = after.get(productId);
    if (max === undefined) errors.push(fieldError(`/lines/${index}/productId`, { rule: 'unknown-record' }));
    else if (qty > max) errors.push(fieldError(`/lines/${index}/qty`, { rule: 'not-lower', params: { max } }));
    else after.set(productId, qty);
  });
  if ([...after.values()].every((qty) => qty === 0)) errors.push(fieldError('/lines', { rule: 'all-zero' }));
  const isShort = [...after].some(([productId, qty]) => qty !== before.get(productId));
  if (isShort && !reason) errors.push(fieldError('/reason', { rule: 'required' }));
  if (errors.length > 0) return { ok: false, errors };

  const field = status === 'delivered' ? 'deliveredQty' : 'confirmedQty';
  const lowered = lines.map((line): OrderLine => ({ ...line, [field]: after.get(line.productId) }));
  return { ok: true, value: priceLines(lowered, currency, latestQty) };
}
