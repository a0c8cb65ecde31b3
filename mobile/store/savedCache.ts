import { createAction, createNextState, isAsyncThunkAction, type Middleware } from '@reduxjs/toolkit';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { isProblem } from '@/services/api/ApiError';
import { forgetAnswer, loadAnswer, saveAnswer, type SavedAnswer } from '@/services/savedAnswers';
import type { RootState } from './store';

export const answerLoaded = createAction<{ cacheKey: string; answer: SavedAnswer }>('savedCache/answerLoaded');

interface QueryArg {
  queryCacheKey: string;
  endpointName: string;
  originalArgs?: { q?: string };
}

/** The profile is saved with the session, and invitations and the back office's set-up are of no use offline. */
const UNSAVED = /^(getMe|invite|apiKeys|webhook|auditTrail)/;

/** Fills a query that is still waiting for the server, or could not reach it. */
export function withAnswer(state: RootState, { payload }: ReturnType<typeof answerLoaded>): RootState {
  return createNextState(state, (draft) => {
    const entry = draft.api.queries[payload.cacheKey];
    if (entry && entry.data === undefined && !isProblem(entry.error)) Object.assign(entry, payload.answer);
  });
}

function ownerOf({ session: { profile } }: RootState): string | undefined {
  return profile ? `${profile.user.id}/${profile.organization?.id}` : undefined;
}

type RunningQuery = Pick<BaseQueryApi, 'getState' | 'queryCacheKey'>;

/** Where a query's answer is saved for the person signed in. */
export function answerKey({ getState, queryCacheKey }: RunningQuery): string {
  return `${ownerOf(getState() as RootState)}/${queryCacheKey}`;
}

/** For a `queryFn` that builds on its own last answer, which after a restart is only on disk. */
export async function lastAnswer<Data>(query: RunningQuery): Promise<Data | undefined> {
  const inMemory = (query.getState() as RootState).api.queries[query.queryCacheKey ?? '']?.data;
  return (inMemory ?? (await loadAnswer(answerKey(query)).catch(() => undefined))?.data) as Data | undefined;
}

/** Saves each query's answer, and shows it the next time that query starts with nothing in memory. */
export const savedCache: Middleware<object, RootState> = (store) => {
  async function follow(
    status: string,
    { queryCacheKey: cacheKey, endpointName, originalArgs }: QueryArg,
  ): Promise<void> {
    const owner = ownerOf(store.getState());
    const entry = store.getState().api.queries[cacheKey];
    if (!owner || !entry || originalArgs?.q || UNSAVED.test(endpointName)) return;
    const key = `${owner}/${cacheKey}`;
    const { data, error, fulfilledTimeStamp } = entry;

    if (status === 'fulfilled') return saveAnswer(key, { data, fulfilledTimeStamp });
    if (isProblem(error) && (error.status === 403 || error.status === 404)) return forgetAnswer(key);
    if (status !== 'pending' || data !== undefined) return;
    const answer = await loadAnswer(key);
    if (answer && ownerOf(store.getState()) === owner) store.dispatch(answerLoaded({ cacheKey, answer }));
  }

  return (next) => (action) => {
    const result = next(action);
    if (isAsyncThunkAction(action) && action.type.startsWith('api/executeQuery/')) {
      // The cache is a convenience: when storage fails, the screen waits for the server.
      follow(action.meta.requestStatus, action.meta.arg as QueryArg).catch(() => undefined);
    }
    return result;
  };
};
