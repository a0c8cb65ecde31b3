import type { Page } from '@sro/domain/fields';
import { wholeCurrencies } from '@sro/domain/money';
import type { CatalogueQuery, Product, ProductQuery } from '@sro/domain/products/schemas';
import { and, eq, getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database/asJson';
import { hasPatterns, wordPatterns } from '../../platform/database/hasWords';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { pagedStatement } from '../../platform/database/paginate';
import type { Marks } from '../../platform/database/statement';
import { JsonText } from '../../platform/http/JsonText';
import { found } from '../../platform/Refusal';
import { isOneOf } from '../../schema/columns';
import { organizations } from '../../schema/organizations';
import { products } from '../../schema/products';
import { assertMayBrowse, mayBrowse } from '../links/assertMayBrowse';

const { searchText, sortName, ...shown } = getTableColumns(products);
const ofSupplier = eq(organizations.id, products.supplierId);
const decimals = sql`case when ${isOneOf(organizations.currency, wholeCurrencies)} then 0 else 2 end`;

/** A product as the API gives it to one organisation. */
const productFor = (readerId: string | Placeholder): SQL<Product> =>
  asJson({
    ...shown,
    price: sql<string>`round(${products.price}, ${decimals})::text`,
    currency: sql<string>`${organizations.currency}`,
    externalId: sql<string | null>`case when ${products.supplierId} = ${readerId} then ${products.externalId} end`,
  });

type Filters = Pick<ProductQuery, 'categoryId' | 'archived' | 'externalId'> & {
  supplierId: string;
  readerId: string;
  words: string[];
};

const readPage = pagedStatement('products', (db, filters: Marks<Filters>) => ({
  select: db
    .select({ id: products.id, sortName, json: sql<string>`${productFor(filters.readerId)}::text` })
    .from(products)
    .innerJoin(organizations, ofSupplier),
  where: and(
    eq(products.supplierId, filters.supplierId),
    mayBrowse(filters.readerId, filters.supplierId),
    filters.categoryId && eq(products.categoryId, filters.categoryId),
    filters.externalId && eq(products.externalId, filters.externalId),
    filters.archived === undefined ? undefined : sql`${products.archived} = ${sql.raw(String(filters.archived))}`,
    hasPatterns(searchText, filters.words),
  ),
  by: [sortName, products.id],
  direction: 'asc',
  planEachTime: filters.words.length > 0,
}));

async function pageOfProducts(ctx: Context, supplierId: string, query: ProductQuery): Promise<JsonText<Page<Product>>> {
  const { categoryId, archived, externalId, q } = query;
  const filters: Filters = {
    supplierId,
    readerId: ctx.caller.orgId,
    categoryId,
    archived,
    externalId,
    words: wordPatterns(q),
  };
  const page = await readPage(ctx.db, query, filters, {
    key: (row) => [row.sortName, row.id],
    view: (row) => row.json,
  });
  // One statement serves a page. Only an empty one may need explaining.
  if (page.items.length === 0) await assertMayBrowse(ctx, supplierId);
  return JsonText.ofPage(page);
}

async function selectProducts({ db, caller }: Context, where: SQL | undefined): Promise<Product[]> {
  const select = db.select({ product: productFor(caller.orgId) }).from(products);
  return (await select.innerJoin(organizations, ofSupplier).where(where)).map(({ product }) => product);
}

/** An outlet can read an archived product too, since its cart or an old order may name it. */
export async function readProduct(ctx: Context, id: string): Promise<Product> {
  const product = found(await selectProducts(ctx, eq(products.id, id)));
  await assertMayBrowse(ctx, product.supplierId);
  return product;
}

export const listProducts = (ctx: Context, query: ProductQuery): Promise<JsonText<Page<Product>>> =>
  pageOfProducts(ctx, ctx.caller.orgId, query);

export const listCatalogue = (ctx: Context, query: CatalogueQuery): Promise<JsonText<Page<Product>>> =>
  pageOfProducts(ctx, query.supplierId, { ...query, archived: false });

/** For a caller that is known to be allowed this supplier's goods. */
export function readProducts(ctx: Context, supplierId: string, ids: string[]): Promise<Product[]> {
  return selectProducts(ctx, and(eq(products.supplierId, supplierId), isAnyOf(products.id, ids)));
}
