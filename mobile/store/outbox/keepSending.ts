import type { AppThunk } from '../store';
import { sendOutbox } from './sendOutbox';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;

/** Retries on a timer until the returned function is called, since no network event says that a server is back. */
export function keepSending(): AppThunk<() => void> {
  return (dispatch) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;

    function sendAfter(delay: number): void {
      if (stopped) return;
      timer = setTimeout(() => {
        void dispatch(sendOutbox()).then(() => sendAfter(Math.min(delay * 2, LONGEST_DELAY_MS)));
      }, delay);
    }

    sendAfter(FIRST_DELAY_MS);
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  };
}
