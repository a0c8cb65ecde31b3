import type { z } from 'zod';
import { invalidField, type Refusal } from '../Refusal';

export const badCursor = (): Refusal => invalidField('/cursor', { rule: 'cursor' });

/** A cursor is the sort key of a page's last row. */
export const writeCursor = (key: unknown[]): string => Buffer.from(JSON.stringify(key)).toString('base64url');

export function readCursor<Key>(cursor: string, schema: z.ZodType<Key>): Key {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badCursor();
  }
}
