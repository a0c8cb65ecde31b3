import type { Invite, IssuedInvite, Member, MemberPatch, NewInvite } from '@sro/domain/members/schemas';
import { api } from './api';
import { pagedList, type Cursor, type Page } from './pagedList';

const membersApi = api.injectEndpoints({
  endpoints: (build) => ({
    members: build.infiniteQuery<Page<Member>, void, Cursor>({
      ...pagedList<void>('/members'),
      providesTags: ['member'],
    }),
    updateMember: build.mutation<Member, MemberPatch & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/members/${id}`, method: 'PATCH', data }),
      invalidatesTags: ['member'],
    }),
    removeMember: build.mutation<void, string>({
      query: (id) => ({ url: `/members/${id}`, method: 'DELETE' }),
      invalidatesTags: ['member'],
    }),
    // Accepting an invitation makes a member and uses the invitation up.
    invites: build.infiniteQuery<Page<Invite>, void, Cursor>({
      ...pagedList<void>('/invites'),
      providesTags: ['invite', 'member'],
    }),
    createInvite: build.mutation<IssuedInvite, NewInvite>({
      query: (data) => ({ url: '/invites', method: 'POST', data }),
      invalidatesTags: ['invite'],
    }),
    withdrawInvite: build.mutation<void, string>({
      query: (id) => ({ url: `/invites/${id}`, method: 'DELETE' }),
      invalidatesTags: ['invite'],
    }),
  }),
});

export const {
  useCreateInviteMutation,
  useInvitesInfiniteQuery,
  useMembersInfiniteQuery,
  useRemoveMemberMutation,
  useUpdateMemberMutation,
  useWithdrawInviteMutation,
} = membersApi;
