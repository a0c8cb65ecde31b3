import { checkDecimals } from '@sro/domain/money';
import { NewProduct, ProductItem } from '@sro/domain/products/schemas';
import { sql, type SQL } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { upsertRows } from '../../platform/database/upsertRows';
import { invalidField, readInput, Refusal } from '../../platform/Refusal';
import { upsertBatch } from '../../platform/upsertBatch';
import type { BatchWriter, Decision, UpsertPlan } from '../../platform/upsertBatch';
import { products } from '../../schema/products';
import { batchCategories } from './batchCategories';
import { logCatalogueChange } from './logCatalogueChange';
import { editedFields, productChanges } from './productChanges';
import { attachImages, derivedColumns, lockCurrency } from './service';

type Row = typeof products.$inferSelect;

const Essentials = NewProduct.pick({ id: true, sku: true, name: true, price: true }).strip();

function newRow(supplierId: string, item: ProductItem): Row {
  const { id = newId(), sku, name, price } = readInput(Essentials, item);
  return {
    id,
    supplierId,
    sku,
    name,
    price,
    unit: 'each',
    categoryId: null,
    description: '',
    imageUrls: [],
    barcode: null,
    orderMultiple: 1,
    archived: false,
    externalId: null,
    searchText: '',
    sortName: '',
    updatedAt: '',
    version: 1,
  };
}

/**
 * One probe a value, in the key's own index. `is true` keeps the planner off the supplier's other indexes: while its
 * statistics say that the supplier has no products, it would read all of them for each value.
 */
function idsBy(key: 'sku' | 'externalId', supplierId: string, items: ProductItem[]): SQL {
  const values = items.flatMap((item) => item[key] ?? []);
  return sql`array(
    select (select id from ${products} where ${products[key]} = wanted and (${products.supplierId} = ${supplierId}) is true)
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

  async function decide(item: ProductItem): Promise<Decision<Row>> {
    const { id, category: _category, ...fields } = item;
    const before = match(item);
    if (!before && id && usedIds.has(id)) throw new Refusal('id-reused');
    const row = before ? { ...before } : newRow(supplierId, item);
    const breach = item.price && checkDecimals(item.price, currency);
    if (breach) throw invalidField('/price', breach);
    const categoryId = categories.idFor(item);
    if (item.imageUrls && String(item.imageUrls) !== String(row.imageUrls)) await attachImages(ctx, item.imageUrls);
    // Assigned in place, since spreading several objects into one is most of the cost of a large import.
    Object.assign(row, fields, categoryId === undefined ? undefined : { categoryId });
    Object.assign(row, derivedColumns(row, ctx.now));
    return { row, changes: before && productChanges(before, row, currency, categories.nameOf) };
  }

  async function write(decisions: Decision<Row>[]): Promise<void> {
    const rows = decisions.map(({ row }) => row);
    await categories.create(rows.map(({ categoryId }) => categoryId));
    await upsertRows(ctx.db, products, rows, [...editedFields, 'searchText', 'sortName', 'updatedAt']);
    const editsById = new Map(decisions.map(({ row, changes }) => [row.id, changes]));
    for (const action of ['created', 'updated'] as const) {
      const ids = decisions.filter(({ changes }) => !changes === (action === 'created')).map(({ row }) => row.id);
      await logCatalogueChange(ctx, 'product', action, ids, (id) => editsById.get(id));
    }
  }
  return { decide, write };
}

/** Matches by `externalId`, else by `sku`. A field that an item leaves out stays as it is. */
export function productWriter(ctx: Context, dryRun?: boolean): BatchWriter {
  return upsertBatch(ctx, dryRun, {
    schema: ProductItem,
    keys: ['sku', 'externalId', 'id'],
    plan,
  });
}
