import { programStatuses, programTypes, registrationStatuses } from '@sro/domain/programs/schemas';
import { sql } from 'drizzle-orm';
import { check, date, index, integer, numeric, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, isOneOf, version } from './columns';
import { organizationId } from './organizations';

export const programs = pgTable(
  'programs',
  {
    id: uuid().primaryKey(),
    version: version(),
    supplierId: organizationId(),
    type: text({ enum: programTypes }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    imageUrl: text(),
    start: date().notNull(),
    end: date().notNull(),
    discountPct: numeric({ precision: 5, scale: 2, mode: 'number' }),
    targetQty: integer(),
    rewardText: text(),
    productIds: uuid().array().notNull(),
    status: text({ enum: programStatuses }).notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('programs_by_supplier').on(t.supplierId, t.createdAt, t.id),
    check('programs_status', isOneOf(t.status, programStatuses)),
    check('programs_terms', sql`${t.start} <= ${t.end} and ${t.discountPct} between 0 and 100`),
  ],
);

export const registrations = pgTable(
  'registrations',
  {
    id: uuid().primaryKey(),
    version: version(),
    supplierId: uuid().notNull(),
    programId: uuid()
      .notNull()
      .references(() => programs.id),
    outletId: organizationId(),
    status: text({ enum: registrationStatuses }).notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    unique('registrations_once').on(t.outletId, t.programId),
    index('registrations_by_program').on(t.programId, t.createdAt, t.id),
    index('registrations_by_supplier').on(t.supplierId, t.createdAt, t.id),
    index('registrations_by_status').on(t.supplierId, t.status, t.createdAt, t.id),
    check('registrations_status', isOneOf(t.status, registrationStatuses)),
  ],
);
