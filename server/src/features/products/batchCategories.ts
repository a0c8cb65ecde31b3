import type { ProductItem } from '@sro/domain/products/schemas';
import { eq } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { Context } from '../../platform/context';
import { upsertRows } from '../../platform/database/upsertRows';
import { invalidField } from '../../platform/Refusal';
import { categories } from '../../schema/categories';
import { logCatalogueChange } from './logCatalogueChange';

export interface BatchCategories {
  /** The category that an item asks for: null for none, undefined where it does not say. A new name gets a new id. */
  idFor: (item: ProductItem) => string | null | undefined;
  nameOf: (id: string) => string;
  /** Creates those new categories that products will use. */
  create: (usedIds: (string | null)[]) => Promise<void>;
}

const inAnyCase = (name: string): string => name.normalize().toLowerCase();

/** Locks the supplier's categories against deletion, which takes its locks in the same order: these, then products. */
export async function batchCategories(ctx: Context): Promise<BatchCategories> {
  const supplierId = ctx.caller.orgId;
  const stored = await ctx.db
    .select({ id: categories.id, name: categories.name })
    .from(categories)
    .where(eq(categories.supplierId, supplierId))
    .for('key share');
  const names = new Map(stored.map(({ id, name }) => [id, name]));
  const exactly = new Map(stored.map(({ id, name }) => [name, id]));
  const loosely = new Map(stored.map(({ id, name }) => [inAnyCase(name), id]));
  const added: (typeof categories.$inferInsert)[] = [];

  function add(name: string): string {
    const id = newId();
    added.push({ id, supplierId, name });
    names.set(id, name);
    loosely.set(inAnyCase(name), id);
    return id;
  }

  return {
    idFor({ category, categoryId }) {
      if (category === undefined) {
        if (categoryId && !names.has(categoryId)) throw invalidField('/categoryId', { rule: 'unknown-record' });
        return categoryId;
      }
      if (categoryId !== undefined) throw invalidField('/categoryId', { rule: 'not-allowed' });
      return category && (exactly.get(category) ?? loosely.get(inAnyCase(category)) ?? add(category));
    },
    nameOf: (id) => names.get(id) ?? '',
    async create(usedIds) {
      const used = new Set(usedIds);
      const rows = added.filter(({ id }) => used.has(id));
      const ids = rows.map(({ id }) => id);
      await upsertRows(ctx.db, categories, rows);
      await logCatalogueChange(ctx, 'category', 'created', ids);
    },
  };
}
