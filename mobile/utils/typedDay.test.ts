import { expect, test } from '@jest/globals';
import { readTypedDay } from './typedDay';

test.each([
  ['en-GB', '03/04/2027', '2027-04-03'],
  ['en-US', '03/04/2027', '2027-03-04'],
  ['vi-VN', '3.4.2027', '2027-04-03'],
  ['en-CA', '2027-04-03', '2027-04-03'],
  ['en-GB', '31/04/2027', undefined],
  ['en-GB', '03/04/202', undefined],
  ['en-GB', '03/04', undefined],
])('in %s, %s is read as %s', (locale, text, day) => {
  expect(readTypedDay(text, locale)).toBe(day);
});
