import type { HomeCounts } from '@sro/domain/home/schemas';
import { api } from './api';

export const { useHomeCountsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    homeCounts: build.query<HomeCounts, void>({
      query: () => '/home/counts',
      providesTags: ['registration', 'stockReport'],
    }),
  }),
});
