import type { Analytics, AnalyticsFilter, OutletStatus, Working, WorkingQuery } from '@sro/domain/analytics/schemas';
import { api } from './api';
import { pagedList, type Cursor } from './pagedList';
import { coverTags } from './stockMonitor';

export const { useAnalyticsInfiniteQuery, useOutletStatusQuery, useWorkingQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    analytics: build.infiniteQuery<Analytics, AnalyticsFilter, Cursor>({
      ...pagedList<AnalyticsFilter>('/analytics'),
      providesTags: coverTags,
    }),
    outletStatus: build.query<OutletStatus, string>({
      query: (id) => `/analytics/outlets/${encodeURIComponent(id)}`,
      providesTags: [...coverTags, 'countRequest', 'registration', 'program'],
    }),
    working: build.query<Working, WorkingQuery>({
      query: (params) => ({ url: '/stock-cover/working', params }),
      providesTags: coverTags,
    }),
  }),
});
