import type { CatalogueQuery, Product } from '@sro/domain/products/schemas';
import { api } from './api';
import { pagedList, type Cursor, type Page } from './pagedList';

type Filters = Pick<CatalogueQuery, 'supplierId' | 'q' | 'categoryId'>;

export const { useCatalogueInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    catalogue: build.infiniteQuery<Page<Product>, Filters, Cursor>({
      ...pagedList<Filters>('/catalogue'),
      providesTags: ['product', 'link'],
    }),
  }),
});
