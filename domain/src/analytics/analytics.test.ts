import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../dates';
import { coverageOf } from './coverage';
import { suggestOrder } from './suggestOrder';
import { seriesOf } from './turnover';

const day = (offset) => addDays('2030-01-01', offset);
const counted = (qty, offset) => ({ qty, countedOn: day(offset) });

function suggest([before, after, days], outlook = {}) {
  const usual = { today: day(days), coverDays: 14, orderMultiple: 1, onOrder: 0, deliveriesSince: [] };
  return suggestOrder(coverageOf(counted(before, 0), counted(after, days), 0), { ...usual, ...outlook });
}

test.each([
  ['a need that is exactly whole, though a day of it is not', [29, 0, 7], { coverDays: 7 }, 29],
  ['a part of a unit', [10, 0, 3], {}, 47],
  ['more in stock than is needed', [110, 100, 10], {}, 0],
  ['stock that ran out long ago', [20, 10, 10], { today: day(90) }, 14],
  ['a return of more than is left', [20, 10, 10], { deliveriesSince: [{ deliveredOn: day(10), qty: -50 }] }, 14],
  ['a need past the order limit', [9_999_999, 0, 1], { orderMultiple: 24 }, 9984],
])('the suggestion for %s', (_name, counts, outlook, qty) => {
  expect(suggest(counts, outlook).qty).toBe(qty);
});

test('a series covers each day of its range once', () => {
  const property = fc.property(fc.integer({ min: 1, max: 800 }), (length) => {
    const days = Array.from({ length }, (_, offset) => ({ day: day(offset), orders: 1, sellIn: 2 }));
    const series = seriesOf(days, { from: day(0), to: day(length - 1) });
    expect(series.map(({ from }) => from)).toEqual([day(0), ...series.slice(0, -1).map(({ to }) => addDays(to, 1))]);
    expect(series.at(-1).to).toBe(day(length - 1));
    expect(new Set(series.map(({ unitsPer30Days }) => unitsPer30Days))).toEqual(new Set([60]));
  });
  fc.assert(property, { seed: 7 });
});
