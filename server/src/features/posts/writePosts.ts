import type { ChangeAction } from '@sro/domain/changes';
import type { NewPost, Post, PostPatch } from '@sro/domain/posts/schemas';
import { and, eq, type SQL } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { logChange } from '../../platform/logChange';
import { found } from '../../platform/Refusal';
import { posts } from '../../schema/posts';
import { attachUploads } from '../uploads/attachUploads';
import { readPost } from './readPosts';

const isOwn = (ctx: Context, id: string): SQL | undefined =>
  and(eq(posts.id, id), eq(posts.supplierId, ctx.caller.orgId));

function attachImage(ctx: Context, { imageUrl }: PostPatch): Promise<void> {
  const urls = imageUrl ? [imageUrl] : [];
  return attachUploads(ctx, { urls, purpose: 'post', orgId: ctx.caller.orgId, pointer: () => '/imageUrl' });
}

function logPost(ctx: Context, action: ChangeAction, recordId: string): Promise<void> {
  return logChange(ctx, { kind: 'post', action, recordId, supplierId: ctx.caller.orgId, broadcast: true });
}

export function createPost(outer: Context, input: NewPost): Promise<Creation<Post>> {
  const supplierId = outer.caller.orgId;
  return createOnce(outer, {
    scope: `post ${supplierId}`,
    input,
    async create(ctx, id) {
      await attachImage(ctx, input);
      await ctx.db.insert(posts).values({ ...input, id, supplierId, publishedAt: ctx.now.toISOString() });
      await logPost(ctx, 'created', id);
    },
    read: readPost,
  });
}

export function updatePost(outer: Context, id: string, patch: PostPatch): Promise<Post> {
  return inTransaction(outer, async (ctx) => {
    if (Object.keys(patch).length > 0) {
      found(await ctx.db.update(posts).set(patch).where(isOwn(ctx, id)).returning({ id: posts.id }));
      await attachImage(ctx, patch);
      await logPost(ctx, 'updated', id);
    }
    return readPost(ctx, id);
  });
}

export function deletePost(outer: Context, id: string): Promise<void> {
  return inTransaction(outer, async (ctx) => {
    found(await ctx.db.delete(posts).where(isOwn(ctx, id)).returning({ id: posts.id }));
    await logPost(ctx, 'deleted', id);
  });
}
