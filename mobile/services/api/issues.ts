import type { Issue, IssueCounts, IssueQuery, Message, NewIssue } from '@sro/domain/issues/schemas';
import { api } from './api';
import { byCursor, pagedList, type Cursor, type Page } from './pagedList';

type Filters = Partial<Pick<IssueQuery, 'status' | 'orderId' | 'sort'>>;

// An issue carries its latest message, the unread count, the state of its link and both parties' names.
const providesTags = ['issue', 'message', 'badge', 'link', 'organization'] as const;

const pathOf = (id: string): string => `/issues/${encodeURIComponent(id)}`;

export const {
  useCloseIssueMutation,
  useIssueCountsQuery,
  useIssueQuery,
  useIssuesInfiniteQuery,
  useMarkReadMutation,
  useMessagesInfiniteQuery,
  useOpenIssueMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    issues: build.infiniteQuery<Page<Issue>, Filters, Cursor>({ ...pagedList<Filters>('/issues'), providesTags }),
    issue: build.query<Issue, string>({ query: pathOf, providesTags: ['issue', 'link', 'organization'] }),
    issueCounts: build.query<IssueCounts, void>({ query: () => '/issues/counts', providesTags: ['issue'] }),
    /** A new message does not outdate this, since the socket brings the message itself. */
    messages: build.infiniteQuery<Page<Message>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({ url: `${pathOf(queryArg)}/messages`, params: { cursor: pageParam } }),
      providesTags: ['issue'],
    }),
    openIssue: build.mutation<Issue, NewIssue>({
      query: (data) => ({ url: '/issues', method: 'POST', data }),
      invalidatesTags: ['issue'],
    }),
    closeIssue: build.mutation<Issue, string>({
      query: (id) => ({ url: pathOf(id), method: 'PATCH', data: { status: 'closed' } }),
      invalidatesTags: ['issue'],
    }),
    markRead: build.mutation<void, { id: string; timetoken: number }>({
      query: ({ id, ...data }) => ({ url: `${pathOf(id)}/read`, method: 'POST', data }),
    }),
  }),
});
