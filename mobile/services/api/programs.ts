import type {
  NewProgram,
  Program,
  ProgramPatch,
  ProgramQuery,
  ProgramRegistration,
  RegistrationPatch,
} from '@sro/domain/programs/schemas';
import { allPages } from './allPages';
import { api } from './api';
import { byCursor, pagedList, type Cursor, type Page } from './pagedList';

type Filters = Pick<ProgramQuery, 'supplierId' | 'outletId' | 'status'>;

// A program carries the outlet's own registration, and is seen through a link.
const programTags = ['program', 'registration', 'link'] as const;

export const {
  useAllProgramsQuery,
  useCreateProgramMutation,
  useDecideRegistrationMutation,
  useJoinProgramMutation,
  usePendingRegistrationsInfiniteQuery,
  useProgramQuery,
  useRegistrationsInfiniteQuery,
  useUpdateProgramMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    /** Every page at once, for the list, badges and the cart's discount. */
    allPrograms: build.query<Program[], Filters>({
      queryFn: (filters, _api, _options, fetchPage) => allPages<Program>(fetchPage, '/programs', filters),
      providesTags: programTags,
    }),
    // A delivery moves progress, here and in the registrations.
    program: build.query<Program, string>({
      query: (id) => `/programs/${encodeURIComponent(id)}`,
      providesTags: [...programTags, 'order'],
    }),
    registrations: build.infiniteQuery<Page<ProgramRegistration>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: `/programs/${queryArg}/registrations`,
        params: { cursor: pageParam },
      }),
      providesTags: [...programTags, 'order'],
    }),
    pendingRegistrations: build.infiniteQuery<Page<ProgramRegistration>, void, Cursor>({
      ...pagedList<void>('/registrations?status=pending'),
      providesTags: programTags,
    }),
    createProgram: build.mutation<Program, NewProgram>({
      query: (data) => ({ url: '/programs', method: 'POST', data }),
      invalidatesTags: ['program'],
    }),
    updateProgram: build.mutation<Program, ProgramPatch & { id: string; ifMatch?: number }>({
      query: ({ id, ifMatch, ...data }) => ({ url: `/programs/${id}`, method: 'PATCH', data, ifMatch }),
      invalidatesTags: ['program'],
    }),
    joinProgram: build.mutation<ProgramRegistration, { programId: string; id: string }>({
      query: ({ programId, id }) => ({ url: `/programs/${programId}/registrations`, method: 'POST', data: { id } }),
      invalidatesTags: ['registration'],
    }),
    decideRegistration: build.mutation<ProgramRegistration, RegistrationPatch & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/registrations/${id}`, method: 'PATCH', data }),
      invalidatesTags: ['registration'],
    }),
  }),
});
