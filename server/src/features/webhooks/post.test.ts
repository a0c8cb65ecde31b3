import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ALLOW_LOOPBACK, startReceiver } from '../../../test/startReceiver';
import { post } from './post';

test('a receiver that does not answer is given up on after 15 seconds', async () => {
  const receiver = await startReceiver(null);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => {
    vi.useRealTimers();
    receiver.close();
  });
  const answer = post({ url: receiver.url, headers: {}, body: '{}', allowed: [ALLOW_LOOPBACK.WEBHOOK_ALLOW] });
  while (receiver.received.length === 0) await nextTurn();

  vi.advanceTimersByTime(14_999);
  expect(await Promise.race([answer, nextTurn('waiting')])).toBe('waiting');
  vi.advanceTimersByTime(1);
  expect(await answer).toEqual({ outcome: 'timed-out', httpStatus: null });
});
