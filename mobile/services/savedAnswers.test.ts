import { expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dropAnswers, forgetAnswer, loadAnswer, saveAnswer } from './savedAnswers';

const writesOf = (text: string) =>
  jest.mocked(AsyncStorage.setItem).mock.calls.filter(([, value]) => value.includes(text)).length;

it('writes only the time of a refresh that changed nothing, also after a restart', async () => {
  const data = { products: ['Green tea'] };
  await saveAnswer('catalogue', { data, fulfilledTimeStamp: 1 });
  await saveAnswer('catalogue', { data, fulfilledTimeStamp: 2 });
  const loaded = await loadAnswer('catalogue');
  await saveAnswer('catalogue', { data: loaded?.data, fulfilledTimeStamp: 3 });

  expect(writesOf('Green tea')).toBe(1);
  expect(await loadAnswer('catalogue')).toEqual({ data, fulfilledTimeStamp: 3 });
});

it.each([
  ['dropped for room', dropAnswers],
  ['forgotten', () => forgetAnswer('orders')],
])('writes an unchanged answer again once it has been %s', async (_how, lose) => {
  const answer = { data: { items: [] }, fulfilledTimeStamp: 1 };
  await saveAnswer('orders', answer);
  await lose();
  expect(await loadAnswer('orders')).toBeUndefined();
  await saveAnswer('orders', answer);
  expect(await loadAnswer('orders')).toEqual(answer);
});
