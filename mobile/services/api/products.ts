import type { NewProduct, Product, ProductPatch, ProductQuery } from '@sro/domain/products/schemas';
import { api } from './api';
import { pagedList, type Cursor, type Page } from './pagedList';

type Filters = Pick<ProductQuery, 'q' | 'categoryId' | 'archived'>;

export const { useProductsInfiniteQuery, useProductQuery, useCreateProductMutation, useUpdateProductMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      products: build.infiniteQuery<Page<Product>, Filters, Cursor>({
        ...pagedList<Filters>('/products'),
        providesTags: ['product'],
      }),
      product: build.query<Product, string>({
        query: (id) => `/products/${encodeURIComponent(id)}`,
        providesTags: ['product', 'link'],
      }),
      createProduct: build.mutation<Product, NewProduct>({
        query: (data) => ({ url: '/products', method: 'POST', data }),
        invalidatesTags: ['product'],
      }),
      updateProduct: build.mutation<Product, ProductPatch & { id: string; ifMatch?: number }>({
        query: ({ id, ifMatch, ...data }) => ({ url: `/products/${id}`, method: 'PATCH', data, ifMatch }),
        invalidatesTags: ['product'],
      }),
    }),
  });
