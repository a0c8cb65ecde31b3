import type { Page } from '@sro/domain/fields';
import { formatAmount, parseAmount } from '@sro/domain/money';
import type { CatalogueQuery, Product, ProductQuery } from '@sro/domain/products/schemas';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { hasWords } from '../../platform/database/hasWords';
import { paginate } from '../../platform/database/paginate';
import { found } from '../../platform/Refusal';
import { organizations } from '../../schema/organizations';
import { products } from '../../schema/products';
import { assertMayBrowse } from '../links/assertMayBrowse';

function pageOfProducts({ db, caller }: Context, query: ProductQuery, scope: SQL | undefined): Promise<Page<Product>> {
  const { categoryId, archived, externalId, q } = query;
  const select = db
    .select({ product: products, currency: sql<string>`${organizations.currency}` })
    .from(products)
    .innerJoin(organizations, eq(organizations.id, products.supplierId));
  return paginate(select, query, {
    where: and(
      scope,
      categoryId ? eq(products.categoryId, categoryId) : undefined,
      archived === undefined ? undefined : eq(products.archived, archived),
      externalId ? eq(products.externalId, externalId) : undefined,
      hasWords(products.searchText, q),
    ),
    by: [products.sortName, products.id],
    key: ({ product }) => [product.sortName, product.id],
    direction: 'asc',
    view: ({ product: { searchText: _searchText, sortName: _sortName, ...product }, currency }) => ({
      ...product,
      price: formatAmount(parseAmount(product.price), currency),
      currency,
      externalId: product.supplierId === caller.orgId ? product.externalId : null,
    }),
  });
}

/** An outlet can read an archived product too, since its cart or an old order may name it. */
export async function readProduct(ctx: Context, id: string): Promise<Product> {
  const product = found((await pageOfProducts(ctx, { limit: 1 }, eq(products.id, id))).items);
  await assertMayBrowse(ctx, product.supplierId);
  return product;
}

export function listProducts(ctx: Context, query: ProductQuery): Promise<Page<Product>> {
  return pageOfProducts(ctx, query, eq(products.supplierId, ctx.caller.orgId));
}

export async function listCatalogue(ctx: Context, { supplierId, ...query }: CatalogueQuery): Promise<Page<Product>> {
  await assertMayBrowse(ctx, supplierId);
  return pageOfProducts(ctx, { ...query, archived: false }, eq(products.supplierId, supplierId));
}

/** For a caller that is known to be allowed this supplier's goods. */
export async function readProducts(ctx: Context, supplierId: string, ids: string[]): Promise<Product[]> {
  if (ids.length === 0) return [];
  const scope = and(eq(products.supplierId, supplierId), inArray(products.id, ids));
  return (await pageOfProducts(ctx, { limit: ids.length }, scope)).items;
}
