import type { Scope } from '@sro/domain/apiKeys/scopes';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { organizationId } from './organizations';

/** A revoked key keeps its row, so that the audit trail can still name it. */
export const apiKeys = pgTable(
  'api_keys',
  {
    id: uuid().primaryKey(),
    supplierId: organizationId(),
    name: text().notNull(),
    scopes: text().array().$type<Scope[]>().notNull(),
    keyHash: text().notNull().unique('api_keys_hash'),
    ending: text().notNull(),
    lastUsedAt: instant(),
    revokedAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [index('api_keys_by_supplier').on(t.supplierId, t.createdAt, t.id)],
);
