import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { changeKinds } from '@sro/domain/changes';
import { isNetworkError, isProblem, type ApiError } from './ApiError';
import { request } from './request';
import type { ApiRequest } from './send';

const baseQuery: BaseQueryFn<ApiRequest | string, unknown, ApiError> = async (call) => {
  try {
    return { data: await request(typeof call === 'string' ? { url: call } : call) };
  } catch (error) {
    if (isProblem(error) || isNetworkError(error)) return { error: error as ApiError };
    throw error;
  }
};

/** Each resource adds its endpoints with `injectEndpoints`, tagged with the kinds of change that outdate them. */
export const api = createApi({
  baseQuery,
  tagTypes: changeKinds,
  // Otherwise one slow upload would hold back every live update.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export const markAllStale = api.util.invalidateTags([...changeKinds]);
