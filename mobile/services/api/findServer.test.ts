import { expect, it } from '@jest/globals';
import { fakeServer, ok } from '@/test/fakeServer';
import { findServer } from './findServer';

it.each([
  [' orders.example.com ', 'https://orders.example.com'],
  ['http://shop.test:3000/', 'http://shop.test:3000'],
  ['https://app.example.com/app/sign-in', 'https://app.example.com'],
])('reads "%s" as %s', async (typed, address) => {
  fakeServer(() => ok({ codeByEmail: false, codeBySms: false, supplierSignUp: true }));
  expect(await findServer(typed)).toBe(address);
});

it('refuses an address where something else answers', async () => {
  fakeServer(() => ok({ hello: 'world' }));
  expect(await findServer('example.com')).toBeUndefined();
});
