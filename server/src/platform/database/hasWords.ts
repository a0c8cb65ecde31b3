import { searchWords } from '@sro/domain/search';
import { and, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

export const wordPatterns = (query: string | undefined): string[] =>
  searchWords(query ?? '').map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);

export const hasPatterns = (column: PgColumn, patterns: (string | Placeholder)[]): SQL | undefined =>
  and(...patterns.map((pattern) => sql`${column} like ${pattern}`));

/** The SQL form of the domain's `matchesSearch`, on a column that holds `searchText`. */
export const hasWords = (column: PgColumn, query: string | undefined): SQL | undefined =>
  hasPatterns(column, wordPatterns(query));
