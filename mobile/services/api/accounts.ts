import type {
  AuthOptions,
  CodeRequest,
  InviteAcceptance,
  Login,
  Me,
  PasswordChange,
  ProfilePatch,
  Registration,
  Tokens,
} from '@sro/domain/accounts/schemas';
import { api } from './api';

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query<Me, void>({ query: () => '/me', providesTags: ['member', 'organization', 'session'] }),
    updateMe: build.mutation<Me, ProfilePatch>({
      query: (data) => ({ url: '/me', method: 'PATCH', data }),
      invalidatesTags: ['member'],
    }),
    // The server's address is the cache key, since a phone can be pointed at another one.
    getAuthOptions: build.query<AuthOptions, string>({ query: (baseURL) => ({ url: '/auth/options', baseURL }) }),
    register: build.mutation<Tokens, Registration>({
      query: (data) => ({ url: '/auth/register', method: 'POST', data }),
    }),
    login: build.mutation<Tokens, Login>({ query: (data) => ({ url: '/auth/login', method: 'POST', data }) }),
    requestCode: build.mutation<void, CodeRequest>({ query: (data) => ({ url: '/auth/code', method: 'POST', data }) }),
    acceptInvite: build.mutation<Tokens, InviteAcceptance>({
      query: (data) => ({ url: '/auth/invite/accept', method: 'POST', data }),
    }),
    changePassword: build.mutation<void, PasswordChange>({
      query: (data) => ({ url: '/auth/password', method: 'POST', data }),
    }),
  }),
});

export const {
  useAcceptInviteMutation,
  useChangePasswordMutation,
  useGetAuthOptionsQuery,
  useLoginMutation,
  useRegisterMutation,
  useRequestCodeMutation,
  useUpdateMeMutation,
} = accountsApi;
