import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, version } from './columns';
import { organizationId } from './organizations';

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey(),
    supplierId: organizationId(),
    title: text().notNull(),
    body: text().notNull().default(''),
    imageUrl: text(),
    publishedAt: instant().notNull(),
    version: version(),
  },
  (t) => [
    index('posts_by_supplier').on(t.supplierId, t.publishedAt, t.id),
    // For an outlet's news, which mixes its suppliers'.
    index('posts_by_time').on(t.publishedAt, t.id),
  ],
);
