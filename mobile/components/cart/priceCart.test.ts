import { expect, it } from '@jest/globals';
import type { Cart } from '@/store/carts';
import { priceCart } from './priceCart';

const lineOf = (productId: string) => ({
  productId,
  name: productId,
  unit: 'case',
  unitPrice: '10.00',
  orderMultiple: 1,
  archived: false,
  qty: 1,
});
const tenPercentOff = () => ({ programId: 'spring', programTitle: 'Spring', discountPct: 10 });

it('takes the discounts that a refusal quoted, and the usual one for a line that was not in that order', () => {
  const cart: Cart = {
    lines: ['raised', 'ended', 'added since'].map(lineOf),
    note: '',
    requestedDate: null,
    quotedDiscounts: { raised: 20, ended: null },
  };

  expect(priceCart(cart, tenPercentOff, 'USD').lines.map(({ discount }) => discount)).toEqual(['2.00', '0.00', '1.00']);
});
