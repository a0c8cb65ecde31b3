import { expect, it } from 'vitest';
import { readCounts } from './readCounts';

it('counts zero, skips a blank, and guesses at nothing else', () => {
  const unclear = { point: '1.5', grouped: '1,500', negative: '-1', power: '1e3', huge: '10000000' };
  expect(readCounts({ none: '0', skipped: '', spaces: ' ', padded: ' 012 ', most: '9999999', ...unclear })).toEqual({
    lines: [
      { productId: 'none', qtyOnHand: 0 },
      { productId: 'padded', qtyOnHand: 12 },
      { productId: 'most', qtyOnHand: 9_999_999 },
    ],
    invalidIds: Object.keys(unclear),
  });
});
