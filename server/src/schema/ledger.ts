import { entryKinds } from '@sro/domain/ledger/schemas';
import type { Standing } from '@sro/domain/ledger/standings';
import { sql } from 'drizzle-orm';
import { bigint, check, date, index, jsonb, numeric, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, isOneOf } from './columns';
import { links } from './links';

/** Rows are only ever added. They belong to the link, and so to whichever outlet holds it. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: uuid().primaryKey(),
    /** The order of arrival, which settles ties. */
    serial: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    supplierId: uuid().notNull(),
    linkId: uuid()
      .notNull()
      .references(() => links.id),
    kind: text({ enum: entryKinds }).notNull(),
    amount: numeric({ precision: 20, scale: 2 }).notNull(),
    ref: text().notNull(),
    dueDate: date(),
    postedAt: instant().notNull(),
    postedOn: date().notNull(),
    invoiceRef: text(),
    reversesId: uuid(),
    externalId: text(),
    /** Of the request, where it chose the id, so that a retry is known even after its link's back-office id changes. */
    fingerprint: text(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('ledger_by_supplier').on(t.supplierId, t.postedOn, t.serial),
    index('ledger_by_link').on(t.linkId, t.postedOn, t.serial),
    index('ledger_by_named_invoice')
      .on(t.linkId, t.invoiceRef)
      .where(sql`${t.invoiceRef} is not null`),
    index('ledger_by_ref').on(t.linkId, t.ref),
    uniqueIndex('ledger_external_id')
      .on(t.supplierId, t.externalId)
      .where(sql`${t.externalId} is not null`),
    uniqueIndex('ledger_reversed_once')
      .on(t.reversesId)
      .where(sql`${t.reversesId} is not null`),
    check('ledger_kind', isOneOf(t.kind, entryKinds)),
    check('ledger_amount', sql`${t.amount} > 0 or (${t.amount} < 0 and ${t.kind} = 'adjustment')`),
  ],
);

/** What each entry still owes or has left, kept current as entries are posted so that a debt is read without history. */
export const ledgerStandings = pgTable(
  'ledger_standings',
  {
    entryId: uuid().primaryKey(),
    linkId: uuid().notNull(),
    dueDate: date(),
    remaining: numeric({ precision: 20, scale: 2 }).notNull(),
    allocations: jsonb().$type<Standing['allocations']>().notNull(),
  },
  (t) => [
    index('ledger_standings_open')
      .on(t.linkId, t.dueDate, t.remaining)
      .where(sql`${t.remaining} <> 0`),
  ],
);

/** Written as `ledger_standings_open` is, so that the planner finds that index. */
export const isOpen = sql`${ledgerStandings.remaining} <> 0`;
