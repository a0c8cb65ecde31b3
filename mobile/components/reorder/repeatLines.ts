import { parseAmount } from '@sro/domain/money';
import { fitQuantity } from '@sro/domain/orders/fitQuantity';
import type { OrderLine } from '@sro/domain/orders/schemas';
import type { Product } from '@sro/domain/products/schemas';
import { cartLineOf, type CartLine } from '@/store/carts';

/** An order's lines as they would be today. One that is no longer sold stays in view, marked so. */
export function repeatLines(lines: OrderLine[], onSale: readonly Product[]): CartLine[] {
  const products = new Map(onSale.map((product) => [product.id, product]));
  return lines.map(({ productId, name, unit, unitPrice, qty }) => {
    const product = products.get(productId);
    if (!product) return { productId, name, unit, unitPrice, qty, orderMultiple: 1, archived: true };
    const line = cartLineOf(product, fitQuantity(qty, product.orderMultiple));
    return parseAmount(product.price) === parseAmount(unitPrice) ? line : { ...line, previousPrice: unitPrice };
  });
}
