import type { Category, CategoryPatch, CategoryQuery, NewCategory } from '@sro/domain/categories/schemas';
import { allPages } from './allPages';
import { api } from './api';

export const {
  useCategoriesQuery,
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
  useReorderCategoriesMutation,
  useDeleteCategoryMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    categories: build.query<Category[], Pick<CategoryQuery, 'supplierId'> | void>({
      queryFn: (filters, _api, _options, send) => allPages<Category>(send, '/categories', filters),
      providesTags: ['category', 'link'],
    }),
    createCategory: build.mutation<Category, NewCategory>({
      query: (data) => ({ url: '/categories', method: 'POST', data }),
      invalidatesTags: ['category'],
    }),
    updateCategory: build.mutation<Category, CategoryPatch & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/categories/${id}`, method: 'PATCH', data }),
      invalidatesTags: ['category'],
    }),
    /** Takes all the categories in their new order, and writes those that moved. */
    reorderCategories: build.mutation<null, Category[]>({
      queryFn: async (categories, _api, _options, send) => {
        for (const [sort, category] of categories.entries()) {
          if (category.sort === sort) continue;
          const { error } = await send({ url: `/categories/${category.id}`, method: 'PATCH', data: { sort } });
          if (error) return { error };
        }
        return { data: null };
      },
      invalidatesTags: ['category'],
    }),
    deleteCategory: build.mutation<void, string>({
      query: (id) => ({ url: `/categories/${id}`, method: 'DELETE' }),
      invalidatesTags: ['category', 'product'],
    }),
  }),
});
