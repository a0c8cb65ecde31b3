import { pgTable, text } from 'drizzle-orm/pg-core';

/** Values made on first start, such as the signing key, which every server process must share. */
export const installation = pgTable('installation', { name: text().primaryKey(), value: text().notNull() });
