import { organizationKinds } from '@sro/domain/organizations/schemas';
import { getTableColumns, sql, type NotNull } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  numeric,
  pgTable,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { instant, isOneOf } from './columns';

export const organizations = pgTable(
  'organizations',
  {
    id: uuid().primaryKey(),
    kind: text({ enum: organizationKinds }).notNull(),
    name: text().notNull(),
    searchText: text().notNull(),
    address: text().notNull().default(''),
    lat: doublePrecision(),
    lng: doublePrecision(),
    logoUrl: text(),
    currency: text(),
    timeZone: text(),
    minOrderTotal: numeric({ precision: 12, scale: 2 }),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('organizations_by_name').on(t.searchText, t.id),
    index('organizations_search').using('gin', t.searchText.op('gin_trgm_ops')),
    check('organizations_kind', isOneOf(t.kind, organizationKinds)),
    check('organizations_money', sql`${t.kind} <> 'supplier' or (${t.currency}, ${t.timeZone}) is not null`),
  ],
);

const { searchText: _searchText, ...shown } = getTableColumns(organizations);

/** The columns that the API gives. */
export const organizationColumns = shown;

/** Another table's column that names an organisation. */
export const organizationId = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => organizations.id);
