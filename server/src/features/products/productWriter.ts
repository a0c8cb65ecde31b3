import { checkDecimals, formatAmount, parseAmount } from '@sro/domain/money';
import { NewProduct, ProductItem } from '@sro/domain/products/schemas';
import { sql, type SQL } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { upsertRows } from '../../platform/database/upsertRows';
import { invalidField, readInput, Refusal } from '../../platform/Refusal';
import { changesBetween, upsertBatch } from '../../platform/upsertBatch';
import type { BatchWriter, Decision, UpsertPlan } from '../../platform/upsertBatch';
import { products } from '../../schema/products';
import { batchCategories } from './batchCategories';
import { logCatalogueChange } from './logCatalogueChange';
import { attachImages, derivedColumns, lockCurrency } from './service';

type Row = typeof products.$inferSelect;

const FIELDS = [
  'sku',
  'name',
  'unit',
  'price',
  'categoryId',
  'description',
  'imageUrls',
  'barcode',
  'orderMultiple',
  'archived',
  'externalId',
] as const;

const DEFAULTS = {
  unit: 'each',
  categoryId: null,
  description: '',
  imageUrls: [],
  barcode: null,
  orderMultiple: 1,
  archived: false,
  externalId: null,
  version: 1,
};

const Essentials = NewProduct.pick({ sku: true, name: true, price: true }).strip();

/** One index probe a value. Given a plain list, the planner reads all the products of a supplier that it thinks small. */
function idsBy(key: 'sku' | 'externalId', supplierId: string, items: ProductItem[]): SQL {
  const values = items.flatMap((item) => item[key] ?? []);
  return sql`array(
    select (select id from ${products} where ${products.supplierId} = ${supplierId} and ${products[key]} = wanted)
    from unnest(${sql.param(values)}::text[]) as wanted)`;
}

/** A SKU finds a product only where that does not take it from another back-office id. */
function matcher(stored: Row[], isFree: (row: Row) => boolean): (item: ProductItem) => Row | undefined {
  const bySku = new Map(stored.map((row) => [row.sku, row]));
  const byExternalId = new Map(stored.map((row) => [row.externalId, row]));
  return ({ sku, externalId }) => {
    if (!sku && !externalId) throw invalidField('/sku', { rule: 'required' });
    const [known, holder] = [externalId && byExternalId.get(externalId), sku && bySku.get(sku)].map((row) =>
      row && isFree(row) ? row : undefined,
    );
    if (holder && holder !== known && (known || (externalId && holder.externalId))) throw new Refusal('sku-taken');
    return known ?? holder;
  };
}

async function plan(
  ctx: Context,
  items: ProductItem[],
  isFree: (row: Row) => boolean,
): Promise<UpsertPlan<ProductItem, Row>> {
  const supplierId = ctx.caller.orgId;
  const currency = await lockCurrency(ctx);
  const categories = await batchCategories(ctx);
  const isNamed = sql`${products.id} = any(${idsBy('sku', supplierId, items)} || ${idsBy('externalId', supplierId, items)})`;
  const stored = await ctx.db.select().from(products).where(isNamed).for('no key update');
  const used = await ctx.db
    .select({ id: products.id })
    .from(products)
    .where(
      isAnyOf(
        products.id,
        items.map(({ id }) => id),
      ),
    );
  const usedIds = new Set(used.map(({ id }) => id));
  const match = matcher(stored, isFree);

  const shown = (row: Row): Row => ({
    ...row,
    price: formatAmount(parseAmount(row.price), currency),
    categoryId: row.categoryId && categories.nameOf(row.categoryId),
  });

  async function decide(item: ProductItem): Promise<Decision<Row>> {
    const { id, category: _category, ...fields } = item;
    const before = match(item);
    if (!before && id && usedIds.has(id)) throw new Refusal('id-reused');
    const base = before ?? { ...DEFAULTS, ...readInput(Essentials, item), id: id ?? newId(), supplierId };
    const breach = item.price && checkDecimals(item.price, currency);
    if (breach) throw invalidField('/price', breach);
    const categoryId = categories.idFor(item);
    const merged = { ...base, ...fields, categoryId: categoryId === undefined ? base.categoryId : categoryId };
    if (String(merged.imageUrls) !== String(base.imageUrls)) await attachImages(ctx, merged.imageUrls);
    const row = { ...merged, ...derivedColumns(merged, ctx.now) };
    return { row, changes: before && changesBetween(shown(before), shown(row), FIELDS) };
  }

  async function write(decisions: Decision<Row>[]): Promise<void> {
    const rows = decisions.map(({ row }) => row);
    await categories.create(rows.map(({ categoryId }) => categoryId));
    await upsertRows(ctx.db, products, rows, [...FIELDS, 'searchText', 'sortName', 'updatedAt']);
    for (const action of ['created', 'updated'] as const) {
      const ids = decisions.filter(({ changes }) => !changes === (action === 'created')).map(({ row }) => row.id);
      await logCatalogueChange(ctx, 'product', action, ids);
    }
  }
  return { decide, write };
}

/** Matches by `externalId`, else by `sku`. A field that an item leaves out stays as it is. */
export function productWriter(ctx: Context, dryRun?: boolean): BatchWriter {
  return upsertBatch(ctx, dryRun, {
    schema: ProductItem,
    keysOf: ({ sku, externalId, id }) => ({ sku, externalId, id }),
    plan,
  });
}
