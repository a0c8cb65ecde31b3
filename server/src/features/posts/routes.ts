import { IdParams, pageOf } from '@sro/domain/fields';
import { NewPost, Post, PostPatch, PostQuery } from '@sro/domain/posts/schemas';
import { member } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { posts } from '../../schema/posts';
import { listPosts, readPost } from './readPosts';
import { createPost, deletePost, updatePost } from './writePosts';

const reader = member({ area: 'posts' });
const supplier = member({ area: 'posts', side: 'supplier' });

export const postRoutes: Route[] = [
  creationRoute({
    url: '/posts',
    summary: 'Publish a post on the Home screen of your outlets',
    access: supplier,
    body: NewPost,
    response: Post,
    handle: (ctx, { body }) => createPost(ctx, body),
  }),
  route({
    method: 'GET',
    url: '/posts',
    summary: "List your own or your suppliers' posts, newest first",
    access: reader,
    query: PostQuery,
    response: pageOf(Post),
    handle: (ctx, { query }) => listPosts(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/posts/:id',
    summary: 'Get a post',
    access: reader,
    params: IdParams,
    response: Post,
    handle: (ctx, { params }) => readPost(ctx, params.id),
  }),
  route({
    method: 'PATCH',
    url: '/posts/:id',
    summary: 'Change a post',
    access: supplier,
    params: IdParams,
    body: PostPatch,
    response: Post,
    versioned: posts,
    handle: (ctx, { params, body }) => updatePost(ctx, params.id, body),
  }),
  route({
    method: 'DELETE',
    url: '/posts/:id',
    summary: 'Remove a post',
    access: supplier,
    params: IdParams,
    handle: (ctx, { params }) => deletePost(ctx, params.id),
  }),
];
