import { z } from 'zod';
import { amount, id, longText, name, PageQuery, price, shortText, time, uploadUrl, version } from '../fields';
import { limits } from '../limits';

export const Product = z.object({
  id,
  version,
  supplierId: id,
  categoryId: id.nullable(),
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  price: amount,
  currency: z.string(),
  description: z.string(),
  imageUrls: z.array(z.string()),
  barcode: z.string().nullable(),
  orderMultiple: z.number(),
  archived: z.boolean(),
  /** Null for outlets. */
  externalId: z.string().nullable(),
  updatedAt: time,
});
export type Product = z.infer<typeof Product>;

export const NewProduct = z.strictObject({
  id: id.optional(),
  sku: name,
  name,
  unit: name,
  price,
  categoryId: id.nullish(),
  description: longText.optional(),
  imageUrls: z.array(uploadUrl).max(limits.photosPerRecord).optional(),
  barcode: name.nullish(),
  orderMultiple: z.int().min(1).max(limits.orderQty).optional(),
  archived: z.boolean().optional(),
  externalId: name.nullish(),
});
export type NewProduct = z.infer<typeof NewProduct>;

export const ProductPatch = NewProduct.omit({ id: true }).partial();
export type ProductPatch = z.infer<typeof ProductPatch>;

/** An item of a batch. A new product needs `sku`, `name` and `price`. `category` is a name, and is created if new. */
export const ProductItem = NewProduct.partial().extend({ category: name.nullish() });
export type ProductItem = z.infer<typeof ProductItem>;

const ProductSearch = PageQuery.extend({ categoryId: id.optional(), q: shortText.optional() });

/** A supplier's own products. */
export const ProductQuery = ProductSearch.extend({ archived: z.stringbool().optional(), externalId: name.optional() });
export type ProductQuery = z.infer<typeof ProductQuery>;

export const CatalogueQuery = ProductSearch.extend({ supplierId: id });
export type CatalogueQuery = z.infer<typeof CatalogueQuery>;

export const CatalogueChangesQuery = PageQuery.extend({
  supplierId: id,
  limit: PageQuery.shape.limit.unwrap().default(limits.pageRows),
});
export type CatalogueChangesQuery = z.infer<typeof CatalogueChangesQuery>;

/** Products as they are now, archived ones too. Ask again at once while `more`, and keep `nextCursor` for later. */
export const CatalogueChanges = z.object({ items: z.array(Product), nextCursor: z.string(), more: z.boolean() });
export type CatalogueChanges = z.infer<typeof CatalogueChanges>;

export const UsualItemsQuery = z.object({ supplierId: id });

/** `orders` counts the recent orders that held the product, and `qty` is their median quantity. */
export const UsualItems = z.object({
  items: z.array(z.object({ product: Product, qty: z.number(), orders: z.number() })),
});
export type UsualItems = z.infer<typeof UsualItems>;
