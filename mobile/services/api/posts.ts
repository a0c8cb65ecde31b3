import type { NewPost, Post, PostPatch } from '@sro/domain/posts/schemas';
import { api } from './api';
import { pagedList, type Cursor, type Page } from './pagedList';

// A post is seen through a link.
const providesTags = ['post', 'link'] as const;
const invalidatesTags = ['post'] as const;

export const {
  useCreatePostMutation,
  useDeletePostMutation,
  usePostQuery,
  usePostsInfiniteQuery,
  useUpdatePostMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    posts: build.infiniteQuery<Page<Post>, void, Cursor>({ ...pagedList<void>('/posts'), providesTags }),
    post: build.query<Post, string>({ query: (id) => `/posts/${encodeURIComponent(id)}`, providesTags }),
    createPost: build.mutation<Post, NewPost>({
      query: (data) => ({ url: '/posts', method: 'POST', data }),
      invalidatesTags,
    }),
    updatePost: build.mutation<Post, PostPatch & Pick<Post, 'id' | 'version'>>({
      query: ({ id, version, ...data }) => ({ url: `/posts/${id}`, method: 'PATCH', data, ifMatch: version }),
      invalidatesTags,
    }),
    deletePost: build.mutation<unknown, string>({
      query: (id) => ({ url: `/posts/${id}`, method: 'DELETE' }),
      invalidatesTags,
    }),
  }),
});
