import type { Page, PageQuery } from '@sro/domain/fields';
import { and, asc, desc, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { badCursor, readCursor, writeCursor } from './cursors';
import { causeOf } from './failures';
import type { Db } from './openDatabase';
import { statement, type Built, type Marks, type Values } from './statement';

type Key = (string | number)[];

interface Pageable<Query> {
  where(condition: SQL | undefined): { orderBy(...order: SQL[]): { limit(rows: number | Placeholder): Query } };
}

interface Ordering {
  where: SQL | undefined;
  /** Columns that together tell any two rows of the list apart. */
  by: PgColumn[];
  direction: 'asc' | 'desc';
}

interface Reading<Row, Item> {
  /** A row's values of the `by` columns. */
  key: (row: Row) => Key;
  view: (row: Row) => Item;
}

const Key = z.array(z.union([z.string(), z.number()])).max(10);

function selectPage<Query>(
  select: Pageable<Query>,
  { where, by, direction }: Ordering,
  after: unknown[] | undefined,
  rows: number | Placeholder,
): Query {
  if (after && after.length !== by.length) throw badCursor();
  return select
    .where(and(where, after && sql`${by} ${sql.raw(direction === 'asc' ? '>' : '<')} ${after}`))
    .orderBy(...by.map((column) => (direction === 'asc' ? asc(column) : desc(column))))
    .limit(rows);
}

async function readPage<Row, Item>(
  { limit, cursor }: PageQuery,
  { key, view }: Reading<Row, Item>,
  read: (after: Key | undefined, rows: number) => PromiseLike<Row[]>,
): Promise<Page<Item>> {
  const rows = await read(cursor ? readCursor(cursor, Key) : undefined, limit + 1).then(undefined, (error: unknown) => {
    throw cursor && causeOf(error).code?.startsWith('22') ? badCursor() : error;
  });
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(view),
    nextCursor: last === undefined ? null : writeCursor(key(last)),
  };
}

/** One page of a select, by keyset, so that a late page costs what the first does. */
export function paginate<Row, Item>(
  select: Pageable<PromiseLike<Row[]>>,
  page: PageQuery,
  listing: Ordering & Reading<Row, Item>,
): Promise<Page<Item>> {
  return readPage(page, listing, (after, rows) => selectPage(select, listing, after, rows));
}

type Listing<Row> = Ordering & Omit<Built<Row>, 'query'> & { select: Pageable<Built<Row>['query']> };

/** As `paginate`, through a `statement`, for the busiest lists. */
export function pagedStatement<Filters extends Values, Row>(
  name: string,
  build: (db: Db, filters: Marks<Filters>) => Listing<Row>,
): <Item>(db: Db, page: PageQuery, filters: Filters, reading: Reading<Row, Item>) => Promise<Page<Item>> {
  const read = statement(name, (db, { after, rows, ...filters }: Marks<{ after: Key | undefined; rows: number }>) => {
    const listing = build(db, filters as Marks<Filters>);
    return { ...listing, query: selectPage(listing.select, listing, after, rows) };
  });
  return (db, page, filters, reading) =>
    readPage(page, reading, (after, rows) => read(db, { ...filters, after, rows }));
}
