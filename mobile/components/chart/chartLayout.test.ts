import { expect, test } from '@jest/globals';
import { chartLayout, labelledIndexes, valueTicks } from './chartLayout';

test.each([
  [
    [0, 0],
    [0, 1],
  ],
  [[3], [0, 1, 2, 3]],
  [
    [12, 40],
    [0, 10, 20, 30, 40],
  ],
  [[41], [0, 20, 40, 60]],
  [
    [-7, 30],
    [-10, 0, 10, 20, 30],
  ],
  [[-4], [-4, -3, -2, -1, 0]],
])('the axis for %j has whole, round steps that take in zero', (values, ticks) => {
  expect(valueTicks(values)).toEqual(ticks);
});

test('no more dates are written than fit', () => {
  expect(labelledIndexes(1, 4)).toEqual([0]);
  expect(labelledIndexes(3, 4)).toEqual([0, 1, 2]);
  expect(labelledIndexes(31, 4)).toEqual([0, 10, 20, 30]);
  expect(labelledIndexes(30, 4)).toEqual([0, 10, 20]);
});

test('a touch finds the nearest point, also from outside the plot', () => {
  const { x, indexAt } = chartLayout([5, 0, 9], 320, String);
  expect([-50, x(1) + 20, x(2) - 20, 900].map(indexAt)).toEqual([0, 1, 2, 2]);
  expect(chartLayout([5], 320, String).indexAt(300)).toBe(0);
});
