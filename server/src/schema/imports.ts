import { integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Kept in the database so that any server process can say how far an import is. */
export const importProgress = pgTable(
  'import_progress',
  {
    supplierId: uuid().notNull(),
    id: uuid().notNull(),
    done: integer().notNull(),
    total: integer().notNull(),
    startedAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.supplierId, t.id] })],
);
