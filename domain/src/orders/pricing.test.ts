import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmount, parseAmount } from '../money';
import { priceLines } from './pricing';

test.each([
  ['0.35', 1000, 10, 'USD', { subtotal: '350.00', discount: '35.00', total: '315.00' }],
  ['19.99', 1, 25, 'USD', { subtotal: '19.99', discount: '5.00', total: '14.99' }],
  ['12345', 3, 10, 'VND', { subtotal: '37035', discount: '3704', total: '33331' }],
  ['9999999999.99', 9999, 0, 'USD', { total: '99989999999900.01' }],
])('%s x %i at %i%% in %s is exact', (unitPrice, qty, discountPct, currency, figures) => {
  expect(priceLines([{ unitPrice, qty, discountPct }], currency)).toMatchObject(figures);
});

test('totals add up, and a discount is within half a cent of the exact share', () => {
  const line = fc.record({
    unitPrice: fc.bigInt(0n, 10n ** 12n - 1n).map((cents) => formatAmount(cents, 'USD')),
    qty: fc.integer({ min: 1, max: 9999 }),
    basisPoints: fc.integer({ min: 0, max: 10_000 }),
  });
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const priced = priceLines(
        lines.map((one) => ({ ...one, discountPct: one.basisPoints / 100 })),
        'USD',
      );
      const sum = (field) => priced.lines.reduce((total, one) => total + parseAmount(one[field]), 0n);
      expect(parseAmount(priced.total)).toBe(sum('lineTotal') - sum('discount'));
      for (const { lineTotal, discount, basisPoints } of priced.lines) {
        const error = parseAmount(discount) * 10_000n - parseAmount(lineTotal) * BigInt(basisPoints);
        expect(error > -5000n && error <= 5000n).toBe(true);
      }
    }),
    { seed: 1 },
  );
});
