import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useIsReachable } from '@/hooks/useIsReachable';
import { keepTrying } from '@/utils/keepTrying';
import { askAgain, selectHasUnanswered } from './askAgain';
import { followServer } from './followServer';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectWaitingCount } from './outbox/outboxSlice';
import { sendOutbox } from './outbox/sendOutbox';
import { sweepHeldPhotos } from './outbox/sweepHeldPhotos';
import { restoreSession } from './session';
import { store } from './store';

export function StoreProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <Provider store={store}>
      <SessionKeeper />
      {children}
    </Provider>
  );
}

function SessionKeeper(): null {
  const dispatch = useAppDispatch();
  const personId = useAppSelector((state) => state.session.profile?.user.id);
  const organizationId = useAppSelector((state) => state.session.profile?.organization?.id);
  const hasWaiting = useAppSelector((state) => selectWaitingCount(state) > 0);
  const hasUnanswered = useAppSelector(selectHasUnanswered);
  const isCutOff = (!useIsReachable() || hasUnanswered) && personId !== undefined;

  // Back after a reload of the page mounts the whole app again, over a store that already has its sign-in.
  useEffect(() => void (store.getState().session.isKnown || dispatch(restoreSession())), [dispatch]);
  // A socket hears one organisation's changes, so joining or leaving one needs a new socket.
  useEffect(() => (personId ? dispatch(followServer()) : undefined), [dispatch, personId, organizationId]);
  useEffect(() => void (personId && dispatch(sweepHeldPhotos(personId))), [dispatch, personId]);
  useEffect(() => (hasWaiting ? keepTrying(() => dispatch(sendOutbox())) : undefined), [dispatch, hasWaiting]);
  useEffect(() => (isCutOff ? keepTrying(() => dispatch(askAgain())) : undefined), [dispatch, isCutOff]);
  return null;
}
