import { linkStatuses } from '@sro/domain/links/schemas';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, isOneOf, version } from './columns';
import { organizationId, organizations } from './organizations';

export const links = pgTable(
  'links',
  {
    id: uuid().primaryKey(),
    version: version(),
    supplierId: organizationId(),
    outletId: uuid().references(() => organizations.id),
    status: text({ enum: linkStatuses }).notNull(),
    name: text().notNull(),
    searchText: text().notNull(),
    externalId: text(),
    inviteCode: text().unique('links_invite_code'),
    inviteExpiresAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    unique('links_pair').on(t.outletId, t.supplierId),
    unique('links_external_id').on(t.supplierId, t.externalId),
    index('links_by_supplier').on(t.supplierId, t.createdAt, t.id),
    index('links_by_status').on(t.supplierId, t.status, t.createdAt, t.id),
    index('links_by_name').on(t.supplierId, t.searchText, t.id),
    index('links_search').using('gin', t.searchText.op('gin_trgm_ops')),
    check('links_status', isOneOf(t.status, linkStatuses)),
    check('links_claimed', sql`${t.status} <> 'active' or ${t.outletId} is not null`),
  ],
);
