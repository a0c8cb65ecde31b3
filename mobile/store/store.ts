import {
  combineReducers,
  configureStore,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { i18n } from '@/constants/translations/i18n';
import { api } from '@/services/api/api';
import { toast } from '@/utils/toast';
import { socketState } from './chat/socketState';
import { outboxSaved } from './outbox/outboxSlice';
import { uploadProgress } from './outbox/uploadProgress';
import { personalReducers } from './personal';
import { answerLoaded, savedCache, withAnswer } from './savedCache';
import { personalSliceNames, savePersonalSlice, saveProfile } from './savedState';
import { sessionClosed, sessionOpened, sessionSlice } from './sessionSlice';

const slices = combineReducers({
  ...personalReducers,
  uploadProgress: uploadProgress.reducer,
  session: sessionSlice.reducer,
  socket: socketState.reducer,
  [api.reducerPath]: api.reducer,
});

export type RootState = ReturnType<typeof slices>;

/** Swaps the personal slices in the same step as the person, so that no render mixes two people. */
function reducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (sessionOpened.match(action))
    return slices({ ...action.payload.saved, api: state?.api, socket: state?.socket }, action);
  if (sessionClosed.match(action)) return slices({ api: state?.api }, action);
  if (state && answerLoaded.match(action)) return withAnswer(state, action);
  return slices(state, action);
}

const saveChanges: Middleware<object, RootState> = (store) => (next) => (action) => {
  const before = store.getState();
  const result = next(action);
  const after = store.getState();
  const { profile } = after.session;

  const writes = profile === before.session.profile ? [] : [saveProfile(profile)];
  if (profile && !sessionOpened.match(action) && !outboxSaved.match(action)) {
    const changed = personalSliceNames.filter((name) => after[name] !== before[name]);
    writes.push(...changed.map((name) => savePersonalSlice(profile.user.id, name, after[name])));
  }
  for (const write of writes) write.catch(() => toast.error(i18n.t('errors.storage')));
  return result;
};

export const store = configureStore({
  reducer,
  // The development checks walk the whole state on each action, which stalls on a long catalogue.
  middleware: (defaults) =>
    defaults({ immutableCheck: false, serializableCheck: false }).concat(api.middleware, saveChanges, savedCache),
  // Actions carry passwords and tokens.
  devTools: false,
});

export type AppDispatch = typeof store.dispatch;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
