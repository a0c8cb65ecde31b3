import { expect, test } from 'vitest';
import { extendThread } from './extendThread';
import type { Message } from './schemas';

const numbered = (timetokens: number[]) =>
  timetokens.map((timetoken) => ({ id: `m${timetoken}`, timetoken }) as Message);

test.each([
  { history: [], heard: [], shown: [], hasGap: false },
  { history: [2, 1], heard: [4, 2, 3, 4], shown: [4, 3, 2, 1], hasGap: false },
  { history: [60, 59], heard: [1, 2], shown: [60, 59], hasGap: false },
  { history: [2, 1], heard: [3, 5], shown: [5, 3, 2, 1], hasGap: true },
  { history: [], heard: [2], shown: [2], hasGap: true },
])('history $history and heard $heard give $shown', ({ history, heard, shown, hasGap }) => {
  expect(extendThread(numbered(history), numbered(heard))).toEqual({ messages: numbered(shown), hasGap });
});
