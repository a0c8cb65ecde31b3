import type { ApiKey, IssuedApiKey, NewApiKey } from '@sro/domain/apiKeys/schemas';
import { api } from './api';
import { pagedList, type Cursor, type Page } from './pagedList';

const apiKeysApi = api.injectEndpoints({
  endpoints: (build) => ({
    apiKeys: build.infiniteQuery<Page<ApiKey>, void, Cursor>({
      ...pagedList<void>('/api-keys'),
      providesTags: ['apiKey'],
    }),
    createApiKey: build.mutation<IssuedApiKey, NewApiKey>({
      query: (data) => ({ url: '/api-keys', method: 'POST', data }),
      invalidatesTags: ['apiKey'],
    }),
    revokeApiKey: build.mutation<void, string>({
      query: (id) => ({ url: `/api-keys/${id}`, method: 'DELETE' }),
      invalidatesTags: ['apiKey', 'webhook'],
    }),
  }),
});

export const { useApiKeysInfiniteQuery, useCreateApiKeyMutation, useRevokeApiKeyMutation } = apiKeysApi;
