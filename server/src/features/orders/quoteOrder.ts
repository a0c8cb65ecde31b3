import type { FieldError } from '@sro/domain/errors';
import { parseAmount, respellAmount } from '@sro/domain/money';
import { checkQuantity, missingToMinimum, priceLines, type Priced } from '@sro/domain/orders/pricing';
import type { NewOrder, OrderLine, Requote } from '@sro/domain/orders/schemas';
import type { LineDiscount } from '@sro/domain/programs/discounts';
import { fieldError } from '@sro/domain/validation';
import { Refusal } from '../../platform/Refusal';
import type { ProductTerms } from './readTerms';

type Line = Omit<OrderLine, 'lineTotal' | 'discount'>;

interface Conditions {
  products: ProductTerms[];
  discountOf: (productId: string) => LineDiscount;
  currency: string;
  minOrderTotal: string | null;
}

/** Two lines for one product become one, in the place of the first. */
function mergeLines(lines: NewOrder['lines']): Map<string, { index: number; qty: number }> {
  const merged = new Map<string, { index: number; qty: number }>();
  lines.forEach(({ productId, qty }, index) => {
    const earlier = merged.get(productId);
    merged.set(productId, { index: earlier?.index ?? index, qty: (earlier?.qty ?? 0) + qty });
  });
  return merged;
}

/** Prices an order at the supplier's prices of this moment, or refuses it with what the buyer must see first. */
export function quoteOrder(
  input: NewOrder,
  { products, discountOf, currency, minOrderTotal }: Conditions,
): Priced<Line> {
  const byId = new Map(products.map((product) => [product[0], product]));
  const errors: FieldError[] = [];
  const lines: Line[] = [];
  const archived: Line[] = [];
  for (const [productId, { index, qty }] of mergeLines(input.lines)) {
    const product = byId.get(productId);
    if (!product) {
      errors.push(fieldError(`/lines/${index}/productId`, { rule: 'unknown-record' }));
      continue;
    }
    const [, sku, name, unit, price, multiple, isArchived] = product;
    const breach = checkQuantity(qty, multiple);
    if (breach && !isArchived) errors.push(fieldError(`/lines/${index}/qty`, breach));
    const unitPrice = respellAmount(price, currency);
    (isArchived ? archived : lines).push({
      productId,
      sku,
      name,
      unit,
      unitPrice,
      qty,
      confirmedQty: null,
      deliveredQty: null,
      ...discountOf(productId),
    });
  }
  if (errors.length > 0) throw new Refusal('invalid', undefined, { errors });

  const quote = priceLines(lines, currency);
  const requote: Requote = { ...quote, archivedProductIds: archived.map(({ productId }) => productId) };
  if (archived.length > 0) {
    throw new Refusal('product-archived', { names: archived.map(({ name }) => name).join(', ') }, requote);
  }
  if (input.expectedTotal !== undefined && parseAmount(quote.total) > parseAmount(input.expectedTotal)) {
    throw new Refusal('price-changed', { total: quote.total }, requote);
  }
  const missing = missingToMinimum(quote.total, minOrderTotal, currency);
  if (minOrderTotal && missing) {
    throw new Refusal('below-minimum', { minimum: respellAmount(minOrderTotal, currency), missing });
  }
  return quote;
}
