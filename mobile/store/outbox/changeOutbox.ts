import { releasePhotos } from '@/services/photos/heldPhotos';
import { oneAtATime } from '@/utils/oneAtATime';
import { loadPersonalSlice, savePersonalSlice } from '../savedState';
import type { AppThunk } from '../store';
import { outboxSaved, type OutboxItem, type Work } from './outboxSlice';

const inTurn = oneAtATime();

/** Changes the disk first and the screen after. It starts from the disk too, which browser tabs share. */
export function changeOutbox(
  personId: string | undefined,
  change: (items: OutboxItem[]) => OutboxItem[],
): AppThunk<Promise<{ before: OutboxItem[]; after: OutboxItem[] }>> {
  return (dispatch, getState) =>
    inTurn(async () => {
      if (!personId) throw new Error('Nobody is signed in.');
      const before = ((await loadPersonalSlice(personId, 'outbox')) ?? []) as OutboxItem[];
      const after = change(before);
      await savePersonalSlice(personId, 'outbox', after);
      if (getState().session.profile?.user.id === personId) dispatch(outboxSaved(after));
      return { before, after };
    });
}

/** Resolves once the work is on disk. It replaces a refused item of the same id, and leaves any other as it is. */
export function queue(work: Work): AppThunk<Promise<unknown>> {
  const item: OutboxItem = {
    ...work,
    state: 'waiting',
    problem: undefined,
    uploaded: [],
    queuedAt: new Date().toISOString(),
  };
  return (dispatch, getState) => {
    const { user, organization } = getState().session.profile ?? {};
    return dispatch(
      changeOutbox(user?.id, (items) => {
        const kept = items.filter(({ id, state }) => id !== work.id || state !== 'refused');
        return kept.some(({ id }) => id === work.id) ? kept : [...kept, { ...item, orgId: organization?.id }];
      }),
    );
  };
}

/** Takes an item out to be edited, and leaves its photos held. False if it may have reached the server meanwhile. */
export function withdraw(id: string): AppThunk<Promise<boolean>> {
  const isFree = (item: OutboxItem): boolean => item.id === id && item.state !== 'sent';
  return async (dispatch, getState) => {
    const personId = getState().session.profile?.user.id;
    const { before } = await dispatch(changeOutbox(personId, (items) => items.filter((item) => !isFree(item))));
    return before.some(isFree);
  };
}

/** Takes an item out for good, with its photos. False if it may have reached the server meanwhile. */
export function discard({ id, photos }: Work): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const isGone = await dispatch(withdraw(id));
    if (isGone) await releasePhotos(photos?.urls ?? []);
    return isGone;
  };
}
