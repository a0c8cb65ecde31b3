import { searchWords } from '@sro/domain/search';
import { and, like, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** The SQL form of the domain's `matchesSearch`, on a column that holds `searchText`. */
export function hasWords(column: PgColumn, query: string | undefined): SQL | undefined {
  return and(...searchWords(query ?? '').map((word) => like(column, `%${word.replace(/[\\%_]/g, '\\$&')}%`)));
}
