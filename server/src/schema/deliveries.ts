import type { Delivery } from '@sro/domain/deliveries/schemas';
import { index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { links } from './links';
import { organizationId } from './organizations';

/** Sales made outside the app, and returns. They belong to the link, whichever outlet holds it. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: uuid().primaryKey(),
    supplierId: organizationId(),
    linkId: uuid()
      .notNull()
      .references(() => links.id),
    externalId: text().notNull(),
    deliveredAt: instant().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    lines: jsonb().$type<Delivery['lines']>().notNull(),
  },
  (t) => [
    unique('deliveries_external_id').on(t.supplierId, t.externalId),
    index('deliveries_by_supplier').on(t.supplierId, t.deliveredAt, t.id),
    index('deliveries_by_link').on(t.linkId, t.deliveredAt, t.id),
  ],
);
