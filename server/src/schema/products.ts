import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, numeric, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { categories } from './categories';
import { instant, version } from './columns';
import { organizationId } from './organizations';

export const products = pgTable(
  'products',
  {
    id: uuid().primaryKey(),
    version: version(),
    supplierId: organizationId(),
    categoryId: uuid().references(() => categories.id),
    sku: text().notNull(),
    name: text().notNull(),
    unit: text().notNull(),
    price: numeric({ precision: 12, scale: 2 }).notNull(),
    description: text().notNull().default(''),
    imageUrls: text().array().notNull().default([]),
    barcode: text(),
    orderMultiple: integer().notNull().default(1),
    archived: boolean().notNull().default(false),
    externalId: text(),
    searchText: text().notNull(),
    /** The name without case or accents, so that the order of a list does not hang on the database's locale. */
    sortName: text().notNull(),
    updatedAt: instant().notNull(),
  },
  (t) => [
    // These two lead with the key, for the probes of a batch.
    unique('products_sku').on(t.sku, t.supplierId),
    unique('products_external_id').on(t.externalId, t.supplierId),
    index('products_by_id').on(t.supplierId, t.id),
    index('products_by_name').on(t.supplierId, t.sortName, t.id),
    index('products_archived')
      .on(t.supplierId, t.sortName, t.id)
      .where(sql`${t.archived}`),
    index('products_by_category').on(t.categoryId, t.sortName, t.id),
    index('products_search').using('gin', t.searchText.op('gin_trgm_ops')),
    check('products_figures', sql`${t.price} >= 0 and ${t.orderMultiple} >= 1`),
  ],
);
