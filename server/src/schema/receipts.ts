import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** One row for each id that a client chose, so that a retry can be told from another request with that id. */
export const receipts = pgTable('receipts', { id: uuid().primaryKey(), fingerprint: text().notNull() });
