import {
  combineReducers,
  configureStore,
  createAction,
  isAnyOf,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { i18n } from '@/constants/translations/i18n';
import { api } from '@/services/api/api';
import { hearOtherTabs, tellOtherTabs } from '@/services/otherTabs';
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

/** Browser tabs share one disk, so a tab that had not heard of a change would write over it. */
const savedElsewhere = createAction<{ personId: string; values: Partial<RootState> }>('personal/savedElsewhere');

/** Swaps the personal slices in the same step as the person, so that no render mixes two people. */
function reducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (sessionOpened.match(action))
    return slices({ ...action.payload.saved, api: state?.api, socket: state?.socket }, action);
  if (sessionClosed.match(action)) return slices({ api: state?.api }, action);
  if (state && answerLoaded.match(action)) return withAnswer(state, action);
  if (state && savedElsewhere.match(action) && state.session.profile?.user.id === action.payload.personId)
    return { ...state, ...action.payload.values };
  return slices(state, action);
}

const saveChanges: Middleware<object, RootState> = (store) => (next) => (action) => {
  const before = store.getState();
  const result = next(action);
  const after = store.getState();
  const { profile } = after.session;

  const writes = profile === before.session.profile ? [] : [saveProfile(profile)];
  if (profile && !isAnyOf(sessionOpened, outboxSaved, savedElsewhere)(action)) {
    const changed = personalSliceNames.filter((name) => after[name] !== before[name]);
    writes.push(...changed.map((name) => savePersonalSlice(profile.user.id, name, after[name])));
    const values = Object.fromEntries(changed.map((name) => [name, after[name]]));
    if (changed.length > 0) tellOtherTabs(savedElsewhere({ personId: profile.user.id, values }));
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

hearOtherTabs((action) => savedElsewhere.match(action) && store.dispatch(action));

export type AppDispatch = typeof store.dispatch;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
