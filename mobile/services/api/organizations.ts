import type { Onboarded } from '@sro/domain/accounts/schemas';
import type { NewOrganization, Organization, OrganizationPatch } from '@sro/domain/organizations/schemas';
import { api } from './api';

const organizationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    createOrganization: build.mutation<Onboarded, NewOrganization>({
      query: (data) => ({ url: '/organizations', method: 'POST', data }),
    }),
    updateOrganization: build.mutation<Organization, OrganizationPatch & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/organizations/${id}`, method: 'PATCH', data }),
      invalidatesTags: ['organization'],
    }),
  }),
});

export const { useCreateOrganizationMutation, useUpdateOrganizationMutation } = organizationsApi;
