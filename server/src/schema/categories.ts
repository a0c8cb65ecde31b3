import { integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { version } from './columns';
import { organizationId } from './organizations';

export const categories = pgTable(
  'categories',
  {
    id: uuid().primaryKey(),
    version: version(),
    supplierId: organizationId(),
    name: text().notNull(),
    sort: integer().notNull().default(0),
  },
  (t) => [unique('categories_name').on(t.supplierId, t.name)],
);
