import { z } from 'zod';
import { limits } from './limits';

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const isStorable = (value: string): boolean => !value.includes('\0') && !/[\ud800-\udfff]/u.test(value);

const textUpTo = (max: number): z.ZodString => z.string().trim().max(max).refine(isStorable, 'bad-character');

export const id = z.guid('uuid').toLowerCase();
export const shortText = textUpTo(limits.name);
export const name = shortText.min(1);
export const longText = textUpTo(limits.text);
export const date = z.iso.date('date').refine((value) => value >= '1900', 'date');
export const time = z.iso.datetime({ offset: true, error: 'time' }).refine((value) => value >= '1900', 'time');
export const amount = z.string().regex(/^\d{1,20}(\.\d+)?$/, 'amount');
export const price = z.string().regex(/^\d{1,10}(\.\d{1,20})?$/, 'amount');
export const uploadUrl = z.string().regex(/^\/uploads\/[0-9a-f-]{36}$/, 'upload');

/** Rises with each change of a record. Sent back as `If-Match`, it keeps an update from overwriting a newer one. */
export const version = z.int();

export const IdParams = z.object({ id });

export const PageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(limits.pageRows).default(50),
  cursor: z.string().max(4000).optional(),
});
export type PageQuery = z.infer<typeof PageQuery>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T>(item: z.ZodType<T>): z.ZodType<Page<T>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
