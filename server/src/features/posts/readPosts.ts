import type { Page, PageQuery } from '@sro/domain/fields';
import type { Post, PostQuery } from '@sro/domain/posts/schemas';
import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { paginate } from '../../platform/database/paginate';
import { found } from '../../platform/Refusal';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { posts } from '../../schema/posts';

/** Told who an outlet's suppliers are, the planner knows whether to go by their posts or down the whole list. */
async function isVisible({ db, caller: { side, orgId } }: Context): Promise<SQL> {
  if (side === 'supplier') return eq(posts.supplierId, orgId);
  const isActiveLink = and(eq(links.outletId, orgId), eq(links.status, 'active'));
  const suppliers = await db.select({ id: links.supplierId }).from(links).where(isActiveLink);
  return inArray(
    posts.supplierId,
    suppliers.map(({ id }) => id),
  );
}

async function pageOfPosts(ctx: Context, page: PageQuery, where: SQL | undefined): Promise<Page<Post>> {
  const select = ctx.db
    .select({ ...getTableColumns(posts), supplierName: organizations.name })
    .from(posts)
    .innerJoin(organizations, eq(organizations.id, posts.supplierId));
  return paginate(select, page, {
    where: and(await isVisible(ctx), where),
    by: [posts.publishedAt, posts.id],
    key: (post) => [post.publishedAt, post.id],
    direction: 'desc',
    view: (post) => post,
  });
}

export async function readPosts(ctx: Context, ids: string[]): Promise<Post[]> {
  return (await pageOfPosts(ctx, { limit: ids.length }, inArray(posts.id, ids))).items;
}

export const readPost = async (ctx: Context, id: string): Promise<Post> => found(await readPosts(ctx, [id]));

export function listPosts(ctx: Context, query: PostQuery): Promise<Page<Post>> {
  return pageOfPosts(ctx, query, query.supplierId ? eq(posts.supplierId, query.supplierId) : undefined);
}
