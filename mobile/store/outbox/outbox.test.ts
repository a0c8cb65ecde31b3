import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadAnswer, saveAnswer } from '@/services/savedAnswers';
import { restart, signInAs, wipePhone } from '@/test/fakePhone';
import { fakeServer, ok, profileOf, refusal, tokensOf, type Reply } from '@/test/fakeServer';
import { keepTrying } from '@/utils/keepTrying';
import { signIn, signOut } from '../session';
import { store } from '../store';
import { queue, withdraw } from './changeOutbox';
import { firstTry } from './firstTry';
import { orderWork } from './orderWork';
import { sendOutbox } from './sendOutbox';

const cart = { lines: [], note: '', requestedDate: null };
const draft = { supplierId: 'harbour', supplierName: 'Harbour', currency: 'GBP', total: '1.00', cart };
const place = (id: string) => store.dispatch(queue(orderWork(id, draft)));
const states = () => store.getState().outbox.map(({ id, state }) => `${id} ${state}`);

/** Returns the ids of the orders that it is sent. */
function serveOrders(answer: (id: string) => Reply = (id) => ok({ id })) {
  const sent: string[] = [];
  fakeServer(({ url, body }) => {
    if (url !== '/orders') return ok(url === '/health' ? { status: 'ok' } : tokensOf('ana', 2));
    const { id } = body as { id: string };
    sent.push(id);
    return answer(id);
  });
  return sent;
}

beforeEach(async () => {
  await wipePhone();
  await signInAs('ana');
});

afterEach(() => void jest.useRealTimers());

it('sends after a restart with no network event, and a refused order holds up no other', async () => {
  jest.useFakeTimers();
  fakeServer(() => 'no-signal');
  for (const id of ['A', 'B', 'C']) await place(id);
  await restart();
  const stop = keepTrying(() => store.dispatch(sendOutbox()));
  await jest.advanceTimersByTimeAsync(600_000);
  expect(states()).toEqual(['A waiting', 'B waiting', 'C waiting']);

  const sent = serveOrders((id) => (id === 'B' ? refusal('product-archived') : ok({ id })));
  await jest.advanceTimersByTimeAsync(60_000);
  stop();
  expect(sent).toEqual(['A', 'B', 'C']);
  expect(store.getState().outbox).toMatchObject([{ id: 'B', state: 'refused', problem: { code: 'product-archived' } }]);
});

it('does not send an order in the name of a business that the person joined after making it', async () => {
  await place('A');
  fakeServer(() => ok({ ...profileOf('ana'), organization: { id: 'new-shop', kind: 'outlet' } }));
  await store.dispatch(signIn(tokensOf('ana')));
  await place('B');
  const sent = serveOrders();
  await store.dispatch(sendOutbox());
  expect(sent).toEqual(['B']);
  expect(states()).toEqual(['A refused']);
});

it('stops watching an order after two seconds of a dead signal, and still sends it', async () => {
  jest.useFakeTimers();
  const late = (url: string) => ok(url === '/health' ? { status: 'ok' } : { id: 'A' });
  fakeServer(({ url }) => new Promise((resolve) => setTimeout(() => resolve(late(url)), 4000)));
  await place('A');
  const watched = store.dispatch(firstTry('A'));
  await jest.advanceTimersByTimeAsync(2000);
  await watched;
  expect(states()).toEqual(['A waiting']);
  await jest.advanceTimersByTimeAsync(7000);
  expect(states()).toEqual([]);
});

it('keeps an order through a 500, a Wi-Fi portal and an ended sign-in, and no longer lets it be withdrawn', async () => {
  await place('A');
  for (const reply of [refusal('server-error'), ok('<html>Log in</html>'), ok({}), refusal('not-signed-in')]) {
    serveOrders(() => reply);
    await store.dispatch(sendOutbox());
    await signInAs('ana');
    expect(states()).toEqual(['A sent']);
  }
  expect(await store.dispatch(withdraw('A'))).toBe(false);
});

it('neither shows nor sends one person’s orders for the next', async () => {
  await place('A');
  await store.dispatch(signOut());
  await signInAs('ben');
  const sent = serveOrders();
  await store.dispatch(sendOutbox());
  expect([states(), sent]).toEqual([[], []]);

  await signInAs('ana');
  expect(states()).toEqual(['A waiting']);
});

it('drops saved answers to make room for an order', async () => {
  await saveAnswer('orders', { data: [], fulfilledTimeStamp: 1 });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await place('A');
  await restart();
  expect(states()).toEqual(['A waiting']);
  expect(await loadAnswer('orders')).toBeUndefined();
});
