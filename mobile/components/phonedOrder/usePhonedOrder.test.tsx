import { afterEach, expect, it, jest } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { store } from '@/store/store';
import { fakeServer, ok, refusal, type Reply } from '@/test/fakeServer';
import { usePhonedOrder } from './usePhonedOrder';

const wrapper = ({ children }: { children: ReactNode }) => <Provider store={store}>{children}</Provider>;
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

afterEach(() => void jest.useRealTimers());

it('marks an order that got no answer as one that may have arrived, until the server has spoken', async () => {
  jest.useFakeTimers();
  let reply: Reply = 'no-signal';
  const calls = fakeServer(({ url }) => (url === '/orders' ? reply : ok({ items: [], nextCursor: null })));
  const { result } = await renderHook(usePhonedOrder, { wrapper });
  const { id } = result.current.draft;

  await act(async () => result.current.place());
  await settle();
  expect(result.current.draft.orderId).toBe(id);

  reply = refusal('link-inactive');
  await act(async () => result.current.place());
  await settle();
  expect(result.current.draft.orderId).toBeUndefined();
  expect(calls.filter(({ url }) => url === '/orders')).toMatchObject([{ body: { id } }, { body: { id } }]);
});
