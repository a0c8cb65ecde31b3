import { isReachable } from '@/services/reachability';
import type { AppThunk } from '../store';
import { sendOutbox } from './sendOutbox';

const SIGN_OF_LIFE_MS = 2000;
const ANSWER_MS = 5000;

function waitAtMost(ms: number, work: Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    void work.then(resolve).finally(() => clearTimeout(timer));
  });
}

/** Starts sending, and resolves once an order has been tried or is not worth watching. The try then goes on behind. */
export function firstTry(orderId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const tried = dispatch(sendOutbox());
    if (!isReachable()) return;
    await waitAtMost(SIGN_OF_LIFE_MS, tried);
    if (getState().outbox.some(({ id, state }) => id === orderId && state === 'sent'))
      await waitAtMost(ANSWER_MS, tried);
  };
}
