import { currentCredentials } from '@/services/api/credentials';
import { serverAnswers } from '@/services/api/serverAnswers';
import { oneAtATime } from '@/utils/oneAtATime';
import type { AppThunk } from '../store';
import type { OutboxItem, Work } from './outboxSlice';
import { sendItem } from './sendItem';

/** Each lane sends one item at a time, beside the others, so that neither photos nor a long count hold up an order. */
const lanes = { orders: oneAtATime(), forms: oneAtATime(), photos: oneAtATime() };
type Lane = keyof typeof lanes;

/** Passes that have not started. Whoever asks during a slow upload shares the next one. */
const upcoming = new Map<Lane, Promise<void>>();

function laneOf({ kind, photos }: Work): Lane {
  if (kind === 'order') return 'orders';
  return photos?.urls.length ? 'photos' : 'forms';
}

/** Tries each waiting item of a lane once, oldest first. Never rejects: the outbox shows how each one fared. */
function sendLane(lane: Lane): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const waiting = (): OutboxItem[] =>
      getState().outbox.filter((item) => item.state !== 'refused' && laneOf(item) === lane);

    async function pass(): Promise<void> {
      upcoming.delete(lane);
      const credentials = currentCredentials();
      // Asking first keeps items editable for as long as nothing could have reached the server.
      if (!credentials || waiting().length === 0 || !(await serverAnswers())) return;
      for (const { id } of waiting()) await dispatch(sendItem(id, credentials));
    }

    const next = upcoming.get(lane) ?? lanes[lane](pass).catch(() => undefined);
    upcoming.set(lane, next);
    return next;
  };
}

/** Starts every lane, and resolves once the orders have been tried. */
export function sendOutbox(): AppThunk<Promise<void>> {
  return (dispatch) => {
    void dispatch(sendLane('forms'));
    void dispatch(sendLane('photos'));
    return dispatch(sendLane('orders'));
  };
}

/** Starts every lane, and resolves once they all have been tried, however long the photos take. */
export function sendEverything(): AppThunk<Promise<unknown>> {
  return (dispatch) => Promise.all((Object.keys(lanes) as Lane[]).map((lane) => dispatch(sendLane(lane))));
}
