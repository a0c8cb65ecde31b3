import type { Link, LinkPatch, LinkQuery, NewLink, Redemption } from '@sro/domain/links/schemas';
import { allPages } from './allPages';
import { api } from './api';
import { pagedList, type Cursor, type Page } from './pagedList';

type LinkFilters = Pick<LinkQuery, 'status' | 'q'>;

// A link carries both parties' names and logos.
const providesTags = ['link', 'organization'] as const;
const invalidatesTags = ['link'] as const;

const linksApi = api.injectEndpoints({
  endpoints: (build) => ({
    links: build.infiniteQuery<Page<Link>, LinkFilters, Cursor>({ ...pagedList<LinkFilters>('/links'), providesTags }),
    /** Every page at once, for pickers, which search on the device. */
    allLinks: build.query<Link[], Pick<LinkFilters, 'status'> | void>({
      queryFn: (filters, _api, _options, fetchPage) => allPages<Link>(fetchPage, '/links', filters),
      providesTags,
    }),
    link: build.query<Link, string>({ query: (id) => `/links/${id}`, providesTags }),
    createLink: build.mutation<Link, NewLink>({
      query: (data) => ({ url: '/links', method: 'POST', data }),
      invalidatesTags,
    }),
    updateLink: build.mutation<Link, LinkPatch & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/links/${id}`, method: 'PATCH', data }),
      invalidatesTags,
    }),
    redeemCode: build.mutation<Link, Redemption>({
      query: (data) => ({ url: '/links/redeem', method: 'POST', data }),
      invalidatesTags: ['link', 'category', 'product'],
    }),
    renewCode: build.mutation<Link, string>({
      query: (id) => ({ url: `/links/${id}/code`, method: 'POST' }),
      invalidatesTags,
    }),
    releaseLink: build.mutation<Link, string>({
      query: (id) => ({ url: `/links/${id}/release`, method: 'POST' }),
      invalidatesTags,
    }),
  }),
});

export const {
  useAllLinksQuery,
  useCreateLinkMutation,
  useLinkQuery,
  useLinksInfiniteQuery,
  useRedeemCodeMutation,
  useReleaseLinkMutation,
  useRenewCodeMutation,
  useUpdateLinkMutation,
} = linksApi;
