import { expect, test } from 'vitest';
import { pickList } from './pickList';

const line = (sku, qty, more = {}) => ({
  productId: sku,
  sku,
  name: sku,
  unit: 'case',
  qty,
  confirmedQty: null,
  deliveredQty: null,
  ...more,
});

test('a pick list adds up what will really leave, by product and unit', () => {
  const picks = pickList([
    { number: '1', status: 'submitted', lines: [line('B', 2), line('A', 5)] },
    { number: '2', status: 'confirmed', lines: [line('A', 9, { confirmedQty: 4 }), line('C', 3, { confirmedQty: 0 })] },
    { number: '3', status: 'cancelled', lines: [line('A', 100)] },
    { number: '4', status: 'submitted', lines: [line('B', 6, { unit: 'bottle' })] },
  ]);
  expect(picks.map(({ sku, qty, unit }) => `${sku} ${qty} ${unit}`)).toEqual(['A 9 case', 'B 2 case', 'B 6 bottle']);
  expect(picks[0].shares).toEqual([
    { number: '1', qty: 5 },
    { number: '2', qty: 4 },
  ]);
});
