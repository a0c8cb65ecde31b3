import { expect, test } from 'vitest';
import { fitQuantity } from './fitQuantity';

test.each([
  [12, 6, 12],
  [7, 6, 12],
  [1, 24, 24],
  [9999, 1, 9999],
  [9999, 1000, 9000],
])('%i in multiples of %i becomes %i', (qty, multiple, fitted) => {
  expect(fitQuantity(qty, multiple)).toBe(fitted);
});
