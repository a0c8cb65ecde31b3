import type { UnknownAction } from '@reduxjs/toolkit';
import { api } from '@/services/api/api';
import { isNetworkError } from '@/services/api/ApiError';
import { serverAnswers } from '@/services/api/serverAnswers';
import type { AppThunk, RootState } from './store';

/** The endpoints by name, which their types do not know, since each resource adds its own. */
type Endpoints = Record<string, { initiate: (arg: unknown, options: object) => UnknownAction }>;

export function selectHasUnanswered({ api: { queries } }: RootState): boolean {
  return Object.values(queries).some((query) => isNetworkError(query?.error));
}

/** Repeats the reads that got no answer, if the server gives one now. A lost request need not drop the socket. */
export function askAgain(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!(await serverAnswers())) return;
    for (const query of Object.values(getState().api.queries)) {
      const endpoint = isNetworkError(query?.error) && (api.endpoints as Endpoints)[query?.endpointName ?? ''];
      if (endpoint) dispatch(endpoint.initiate(query?.originalArgs, { subscribe: false, forceRefetch: true }));
    }
  };
}
