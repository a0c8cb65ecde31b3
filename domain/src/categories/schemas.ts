import { z } from 'zod';
import { id, name, PageQuery, version } from '../fields';

export const Category = z.object({ id, version, supplierId: id, name: z.string(), sort: z.number() });
export type Category = z.infer<typeof Category>;

export const CategoryPatch = z.strictObject({ name, sort: z.int().min(0).max(1_000_000) }).partial();
export type CategoryPatch = z.infer<typeof CategoryPatch>;

export const NewCategory = CategoryPatch.extend({ id: id.optional(), name });
export type NewCategory = z.infer<typeof NewCategory>;

/** An outlet names the supplier. */
export const CategoryQuery = PageQuery.extend({ supplierId: id.optional() });
export type CategoryQuery = z.infer<typeof CategoryQuery>;
