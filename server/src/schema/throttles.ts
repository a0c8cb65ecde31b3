import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Recent tries at something guessable. Kept here so that every server process shares the count. */
export const throttles = pgTable(
  'throttles',
  { key: text().primaryKey(), tries: integer().notNull(), resetsAt: instant().notNull() },
  (t) => [index('throttles_by_reset').on(t.resetsAt)],
);
