import type { Category, CategoryPatch, CategoryQuery, NewCategory } from '@sro/domain/categories/schemas';
import type { Page } from '@sro/domain/fields';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { paginate } from '../../platform/database/paginate';
import { found, invalidField } from '../../platform/Refusal';
import { categories } from '../../schema/categories';
import { assertMayBrowse } from '../links/assertMayBrowse';
import { logCatalogueChange } from '../products/logCatalogueChange';
import { emptyCategory } from '../products/service';

const isOwn = ({ caller }: Context, id: string): SQL | undefined =>
  and(eq(categories.id, id), eq(categories.supplierId, caller.orgId));

export async function readCategory(ctx: Context, id: string): Promise<Category> {
  const category = found(await ctx.db.select().from(categories).where(eq(categories.id, id)));
  await assertMayBrowse(ctx, category.supplierId);
  return category;
}

export async function listCategories(ctx: Context, query: CategoryQuery): Promise<Page<Category>> {
  if (!query.supplierId && ctx.caller.side === 'outlet') throw invalidField('/supplierId', { rule: 'required' });
  const supplierId = query.supplierId ?? ctx.caller.orgId;
  await assertMayBrowse(ctx, supplierId);
  return paginate(ctx.db.select().from(categories), query, {
    where: eq(categories.supplierId, supplierId),
    by: [categories.sort, categories.name],
    key: ({ sort, name }) => [sort, name],
    direction: 'asc',
    view: (category) => category,
  });
}

export function createCategory(outer: Context, input: NewCategory): Promise<Creation<Category>> {
  return createOnce(outer, {
    scope: `category ${outer.caller.orgId}`,
    input,
    async create(ctx, id) {
      await ctx.db.insert(categories).values({ ...input, id, supplierId: ctx.caller.orgId });
      await logCatalogueChange(ctx, 'category', 'created', [id]);
    },
    read: readCategory,
  });
}

export function updateCategory(outer: Context, id: string, patch: CategoryPatch): Promise<Category> {
  return inTransaction(outer, async (ctx) => {
    const category = found(
      await ctx.db
        .update(categories)
        .set({ id, ...patch })
        .where(isOwn(ctx, id))
        .returning(),
    );
    await logCatalogueChange(ctx, 'category', 'updated', [id]);
    return category;
  });
}

/** Its products stay, with no category. The lock keeps others from being filed under it meanwhile. */
export function deleteCategory(outer: Context, id: string): Promise<void> {
  return inTransaction(outer, async (ctx) => {
    const category = found(await ctx.db.select().from(categories).where(isOwn(ctx, id)).for('update'));
    await emptyCategory(ctx, category);
    await ctx.db.delete(categories).where(isOwn(ctx, id));
    await logCatalogueChange(ctx, 'category', 'deleted', [id]);
  });
}

export function readCategories({ db, caller }: Context, ids: string[]): Promise<Category[]> {
  return db
    .select()
    .from(categories)
    .where(and(inArray(categories.id, ids), eq(categories.supplierId, caller.orgId)));
}
