import { topicKinds, type Badges, type Seen } from '@sro/domain/notifications/schemas';
import { api } from './api';

export const { useBadgesQuery, useMarkSeenMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    badges: build.query<Badges, void>({
      query: () => '/badges',
      providesTags: [...Object.values(topicKinds), 'badge'],
    }),
    markSeen: build.mutation<void, Seen>({ query: (data) => ({ url: '/badges/seen', method: 'POST', data }) }),
  }),
});
