import { z } from 'zod';
import { id, longText, name, PageQuery, time, uploadUrl, version } from '../fields';

export const Post = z.object({
  id,
  supplierId: id,
  supplierName: z.string(),
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  publishedAt: time,
  version,
});
export type Post = z.infer<typeof Post>;

const PostFields = z.strictObject({ title: name, body: longText.optional(), imageUrl: uploadUrl.nullish() });

export const NewPost = PostFields.extend({ id: id.optional() });
export type NewPost = z.infer<typeof NewPost>;

export const PostPatch = PostFields.partial();
export type PostPatch = z.infer<typeof PostPatch>;

export const PostQuery = PageQuery.extend({ supplierId: id.optional() });
export type PostQuery = z.infer<typeof PostQuery>;
