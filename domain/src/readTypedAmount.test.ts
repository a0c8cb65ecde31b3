import { expect, test } from 'vitest';
import { readTypedAmount } from './readTypedAmount';

test.each([
  ['2,4', 'EUR', '2.40'],
  ['1.234,56', 'EUR', '1234.56'],
  ['1,234.56', 'USD', '1234.56'],
  [' 1 234,5 ', 'EUR', '1234.50'],
  ["1'234.50", 'CHF', '1234.50'],
  ['1,23,456.00', 'INR', '123456.00'],
  ['1.234.567', 'EUR', '1234567.00'],
  ['.5', 'USD', '0.50'],
  ['7.', 'USD', '7.00'],
  ['0', 'USD', '0.00'],
  ['12.500', 'VND', '12500'],
])('the typed price %j in %s is %s', (typed, currency, amount) => {
  expect(readTypedAmount(typed, currency)).toEqual({ amount });
});

test.each([
  ['12.500', 'EUR', 'amount-ambiguous'],
  ['1,234', 'USD', 'amount-ambiguous'],
  ['0.125', 'USD', 'amount-decimals'],
  ['12,5', 'VND', 'amount-decimals'],
  ['1.2.3', 'USD', 'amount'],
  ['-3', 'USD', 'amount'],
  ['.', 'USD', 'amount'],
  ['1e3', 'USD', 'amount'],
  ['12345678901', 'USD', 'amount'],
  [' ', 'USD', 'required'],
])('the typed price %j in %s is refused as %s', (typed, currency, rule) => {
  expect(readTypedAmount(typed, currency)).toMatchObject({ rule });
});
