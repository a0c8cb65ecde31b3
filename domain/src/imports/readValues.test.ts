import { expect, test } from 'vitest';
import { amountReader } from './amountReader';
import { importKinds, fieldsOf } from './importFields';
import { matchHeadings } from './matchHeadings';
import { readDate } from './readDate';

test.each([
  ['EUR', '2,4', undefined, '2.4'],
  ['EUR', '1.234,56 €', undefined, '1234.56'],
  ['EUR', '1\u00a0234,5', undefined, '1234.5'],
  ['EUR', '12.500', '12.500', '12500'],
  ['EUR', '0.125', '0.125', undefined],
  ['EUR', '$5', undefined, undefined],
  ['EUR', '1.2.3', undefined, undefined],
  ['USD', '($1,200.00)', '-1200.00', undefined],
  ['USD', '5-', '-5', '-5'],
  ['USD', '-', undefined, undefined],
  ['INR', '1,23,456.70', '123456.70', undefined],
  ['VND', '12.500 đ', undefined, '12500'],
])('in %s, %s is %s with a decimal point and %s with a decimal comma', (currency, text, point, comma) => {
  expect(amountReader(currency)(text)).toEqual({ '.': point, ',': comma });
});

test.each([
  ['01/02/2026', '2026-02-01', '2026-01-02'],
  ['13.2.26 09:30', '2026-02-13', undefined],
  ['2026/2/1', '2026-02-01', '2026-02-01'],
  ['1-Feb-26', '2026-02-01', '2026-02-01'],
  ['February 1, 2026', '2026-02-01', '2026-02-01'],
  ['30/02/2026', undefined, undefined],
  ['46054', undefined, undefined],
])('%s is %s with the day first and %s with the month first', (text, dmy, mdy) => {
  expect(readDate(text)).toEqual({ dmy, mdy });
});

test.each(importKinds)('no heading stands for two fields of %s', (kind) => {
  for (const [field, { heading, aliases }] of fieldsOf(kind)) {
    for (const name of [field, heading, ...(aliases?.split(',') ?? [])]) {
      expect(matchHeadings(kind, [name]).columns).toEqual({ [field]: name });
    }
  }
});
