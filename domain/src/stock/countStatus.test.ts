import { expect, test } from 'vitest';
import { needsPhoto } from './countStatus';

const schedule = { timeZone: 'Asia/Ho_Chi_Minh', today: '2030-06-08', countIntervalDays: 7 };

test.each([
  ['silent', null, true],
  ['non_compliant', '2030-06-08T00:00:00Z', true],
  ['waiting', '2030-05-01T00:00:00Z', false],
  ['compliant', '2030-06-01T16:59:00Z', true],
  ['compliant', '2030-06-01T17:00:00Z', false],
])('a display that is %s, last photographed at %s, needs a photo: %s', (state, lastReportAt, isNeeded) => {
  expect(needsPhoto({ state, lastReportAt }, schedule)).toBe(isNeeded);
});
