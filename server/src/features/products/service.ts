import { checkDecimals } from '@sro/domain/money';
import type { NewProduct, Product, ProductPatch } from '@sro/domain/products/schemas';
import { searchText } from '@sro/domain/search';
import { and, eq, sql } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { found, invalidField } from '../../platform/Refusal';
import { categories } from '../../schema/categories';
import { organizations } from '../../schema/organizations';
import { products } from '../../schema/products';
import { attachUploads } from '../uploads/attachUploads';
import { logCatalogueChange } from './logCatalogueChange';
import { productChanges } from './productChanges';
import { readProduct } from './queries';

/** Folding can make a name many times longer, and an index entry has a size limit. */
const SORT_NAME_LENGTH = 200;

export function derivedColumns(
  { name, sku, barcode }: Pick<NewProduct, 'name' | 'sku' | 'barcode'>,
  now: Date,
): Pick<typeof products.$inferInsert, 'searchText' | 'sortName' | 'updatedAt'> {
  return {
    searchText: searchText(name, sku, barcode),
    sortName: Array.from(searchText(name)).slice(0, SORT_NAME_LENGTH).join(''),
    updatedAt: now.toISOString(),
  };
}

/** The currency is read again under a lock, so that it cannot change between a price's check and the commit. */
export async function lockCurrency({ db, caller }: Context): Promise<string> {
  const { currency } = found(
    await db
      .select({ currency: sql<string>`${organizations.currency}` })
      .from(organizations)
      .where(eq(organizations.id, caller.orgId))
      .for('share'),
  );
  return currency;
}

async function checkPrice(ctx: Context, price: string): Promise<void> {
  const breach = checkDecimals(price, await lockCurrency(ctx));
  if (breach) throw invalidField('/price', breach);
}

async function checkCategory({ db, caller }: Context, id: string): Promise<void> {
  const isOwn = and(eq(categories.id, id), eq(categories.supplierId, caller.orgId));
  const [category] = await db.select().from(categories).where(isOwn).for('key share');
  if (!category) throw invalidField('/categoryId', { rule: 'unknown-record' });
}

async function checkFields(ctx: Context, { price, categoryId, imageUrls: urls = [] }: ProductPatch): Promise<void> {
  if (price) await checkPrice(ctx, price);
  if (categoryId) await checkCategory(ctx, categoryId);
  await attachImages(ctx, urls);
}

export function attachImages(ctx: Context, urls: string[]): Promise<void> {
  const { orgId } = ctx.caller;
  return attachUploads(ctx, { urls, purpose: 'product', orgId, pointer: (index) => `/imageUrls/${index}` });
}

export function createProduct(outer: Context, input: NewProduct): Promise<Creation<Product>> {
  const supplierId = outer.caller.orgId;
  return createOnce(outer, {
    scope: `product ${supplierId}`,
    input,
    async create(ctx, id) {
      await checkFields(ctx, input);
      await ctx.db.insert(products).values({ ...input, ...derivedColumns(input, ctx.now), id, supplierId });
      await logCatalogueChange(ctx, 'product', 'created', [id]);
    },
    read: readProduct,
  });
}

async function categoryNames({ db }: Context, ids: (string | null)[]): Promise<(id: string) => string> {
  const rows = await db.select().from(categories).where(isAnyOf(categories.id, ids));
  return (id) => rows.find((row) => row.id === id)?.name ?? '';
}

/** A patch that changes nothing is not logged, so a back office that echoes the feed comes to rest. */
export function updateProduct(outer: Context, id: string, patch: ProductPatch): Promise<Product> {
  return inTransaction(outer, async (ctx) => {
    // The category is locked before the product, as when one is deleted, so the two cannot deadlock.
    const currency = await lockCurrency(ctx);
    await checkFields(ctx, patch);
    const isOwn = and(eq(products.id, id), eq(products.supplierId, ctx.caller.orgId));
    const product = found(await ctx.db.select().from(products).where(isOwn).for('no key update'));
    const after = { ...product, ...patch };
    const nameOf = await categoryNames(ctx, [product.categoryId, after.categoryId]);
    const edits = productChanges(product, after, currency, nameOf);
    if (edits.length > 0) {
      await ctx.db
        .update(products)
        .set({ ...patch, ...derivedColumns(after, ctx.now) })
        .where(isOwn);
      await logCatalogueChange(ctx, 'product', 'updated', [id], () => edits);
    }
    return readProduct(ctx, id);
  });
}

/** Takes every product out of a category that the transaction has locked. */
export async function emptyCategory(
  ctx: Context,
  { id: categoryId, name }: { id: string; name: string },
): Promise<void> {
  const moved = await ctx.db
    .update(products)
    .set({ categoryId: null, updatedAt: ctx.now.toISOString() })
    .where(eq(products.categoryId, categoryId))
    .returning({ id: products.id });
  await logCatalogueChange(
    ctx,
    'product',
    'updated',
    moved.map(({ id }) => id),
    () => [{ field: 'category', from: name, to: '' }],
  );
}
