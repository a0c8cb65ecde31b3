import type { Page, PageQuery } from '@sro/domain/fields';
import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { invalidField } from '../Refusal';
import { causeOf } from './failures';

interface Pageable<Row> {
  where(condition: SQL | undefined): { orderBy(...order: SQL[]): { limit(rows: number): PromiseLike<Row[]> } };
}

interface Listing<Row, Item> {
  where: SQL | undefined;
  /** Columns that together tell any two rows of the list apart, and their values in a row. */
  by: PgColumn[];
  key: (row: Row) => (string | number)[];
  direction: 'asc' | 'desc';
  view: (row: Row) => Item;
}

const Key = z.array(z.union([z.string(), z.number()]));

function readCursor(cursor: string, length: number): SQL {
  try {
    const values = Key.length(length).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return sql`${values}`;
  } catch {
    throw invalidField('/cursor', { rule: 'cursor' });
  }
}

/** One page of a select, by keyset, so that a late page costs what the first does. */
export async function paginate<Row, Item>(
  select: Pageable<Row>,
  { limit, cursor }: PageQuery,
  { where, by, key, direction, view }: Listing<Row, Item>,
): Promise<Page<Item>> {
  const after = cursor
    ? sql`${by} ${sql.raw(direction === 'asc' ? '>' : '<')} ${readCursor(cursor, by.length)}`
    : undefined;
  const rows = await select
    .where(and(where, after))
    .orderBy(...by.map((column) => (direction === 'asc' ? asc(column) : desc(column))))
    .limit(limit + 1)
    .then(undefined, (error: unknown) => {
      const isBadValue = cursor && causeOf(error).code?.startsWith('22');
      throw isBadValue ? invalidField('/cursor', { rule: 'cursor' }) : error;
    });
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(view),
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(key(last))).toString('base64url'),
  };
}
