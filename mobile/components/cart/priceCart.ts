import { priceLines, type Priced } from '@sro/domain/orders/pricing';
import type { Offers } from '@/components/catalogue/useOffers';
import { orderableLines, type Cart, type CartLine } from '@/store/carts';

export function discountIn(cart: Cart, discountOf: Offers['discountOf'], productId: string): number | null {
  const quoted = cart.quotedDiscounts?.[productId];
  return quoted === undefined ? discountOf(productId).discountPct : quoted;
}

/** A cart's figures, by the functions that the server prices an order with. */
export function priceCart(cart: Cart, discountOf: Offers['discountOf'], currency: string): Priced<CartLine> {
  const lines = orderableLines(cart).map((line) => ({
    ...line,
    discountPct: discountIn(cart, discountOf, line.productId),
  }));
  return priceLines(lines, currency);
}
