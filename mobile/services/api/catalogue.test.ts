import { expect, it, jest } from '@jest/globals';
import { askAgain, selectHasUnanswered } from '@/store/askAgain';
import { restoreSession, signIn } from '@/store/session';
import { store } from '@/store/store';
import { restart } from '@/test/fakePhone';
import { fakeServer, ok, profileOf, tokensOf } from '@/test/fakeServer';
import { catalogueApi } from './catalogue';

// The cache's own timers would outlive the test.
jest.useFakeTimers();

it('takes a cut download up where it stopped, after a restart too, and shows no half catalogue meanwhile', async () => {
  fakeServer(() => ok(profileOf('ana')));
  await store.dispatch(restoreSession());
  await store.dispatch(signIn(tokensOf('ana')));
  const asked: number[] = [];
  fakeServer(({ params }) => {
    const at = Number((params as { cursor?: string }).cursor ?? 0);
    if (asked.push(at) === 3) return 'no-signal';
    return ok({ items: [{ id: `p${at}`, name: `Tea ${at}` }], nextCursor: String(at + 1), more: at < 3 });
  });
  const download = () =>
    store.dispatch(catalogueApi.endpoints.savedCatalogue.initiate('harbour', { forceRefetch: true }));

  expect((await download()).data).toBeUndefined();
  await restart();
  expect((await download()).data?.products.map(({ id }) => id)).toEqual(['p0', 'p1', 'p2', 'p3']);
  expect(asked).toEqual([0, 1, 2, 2, 3]);
});

it('repeats a read that got no answer once the server answers, and no other', async () => {
  let hasSignal = true;
  const calls = fakeServer(() => (hasSignal ? ok({ items: [], nextCursor: '1', more: false }) : 'no-signal'));
  await store.dispatch(catalogueApi.endpoints.savedCatalogue.initiate('answered'));
  hasSignal = false;
  await store.dispatch(catalogueApi.endpoints.savedCatalogue.initiate('lost'));
  await store.dispatch(askAgain());
  expect(selectHasUnanswered(store.getState())).toBe(true);

  hasSignal = true;
  calls.length = 0;
  await store.dispatch(askAgain());
  await jest.advanceTimersByTimeAsync(100);
  expect(calls).toMatchObject([{ url: '/health' }, { params: { supplierId: 'lost' } }]);
  expect(selectHasUnanswered(store.getState())).toBe(false);
});
