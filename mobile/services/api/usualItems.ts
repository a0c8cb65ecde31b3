import type { UsualItems } from '@sro/domain/products/schemas';
import { api } from './api';

export const { useUsualItemsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    usualItems: build.query<UsualItems, string>({
      query: (supplierId) => ({ url: '/usual-items', params: { supplierId } }),
      providesTags: ['order', 'product', 'link'],
    }),
  }),
});
