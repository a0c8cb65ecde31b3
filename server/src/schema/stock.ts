import { displayStatuses, type RepeatedPhoto, type Verdict } from '@sro/domain/stock/schemas';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, isOneOf, version } from './columns';
import { organizationId, organizations } from './organizations';
import { programs } from './programs';

/** Only the verdict ever changes. `countedOn` is the supplier's day. */
export const stockReports = pgTable(
  'stock_reports',
  {
    id: uuid().primaryKey(),
    version: version(),
    /** The order of arrival, which tells two reports with one `countedAt` apart. */
    arrival: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    supplierId: organizationId(),
    outletId: organizationId(),
    programId: uuid().references(() => programs.id),
    countedAt: instant().notNull(),
    countedOn: date().notNull(),
    submittedAt: instant().notNull(),
    lineCount: integer().notNull(),
    displayStatus: text({ enum: displayStatuses }).notNull().default('unreviewed'),
    byName: text().notNull(),
    note: text().notNull().default(''),
    photoUrls: text().array().notNull().default([]),
    photoDigests: text().array().notNull().default([]),
    repeatedPhotos: jsonb().$type<RepeatedPhoto[]>().notNull().default([]),
    verdicts: jsonb().$type<Verdict[]>().notNull().default([]),
  },
  (t) => [
    index('stock_reports_by_supplier').on(t.supplierId, t.countedAt, t.arrival),
    index('stock_reports_by_pair').on(t.outletId, t.supplierId, t.countedAt, t.arrival),
    index('stock_reports_by_outlet').on(t.outletId, t.countedAt, t.arrival),
    index('stock_reports_by_program')
      .on(t.programId, t.outletId, t.countedAt, t.arrival)
      .where(sql`${t.programId} is not null`),
    index('stock_reports_waiting')
      .on(t.supplierId, t.arrival)
      .where(sql`${t.displayStatus} = 'unreviewed' and ${t.photoUrls} <> '{}'`),
    index('stock_reports_by_verdict')
      .on(t.supplierId, t.displayStatus, t.countedAt, t.arrival)
      .where(sql`${t.photoUrls} <> '{}'`),
    index('stock_reports_by_submission').on(t.supplierId, t.submittedAt),
    index('stock_reports_by_photo').using('gin', t.photoDigests),
    check('stock_reports_status', isOneOf(t.displayStatus, displayStatuses)),
    check('stock_reports_display', sql`${t.programId} is null or ${t.photoUrls} <> '{}'`),
  ],
);

export const hasPhotos = sql`${stockReports.photoUrls} <> '{}'`;

/** Written as `stock_reports_waiting` is, so that the planner finds that index. */
export const isWaiting = sql`${stockReports.displayStatus} = 'unreviewed' and ${hasPhotos}`;

/** A line repeats its report's outlet and times, so that a product's last count is one step in one index. */
export const stockLines = pgTable(
  'stock_lines',
  {
    reportId: uuid()
      .notNull()
      .references(() => stockReports.id),
    productId: uuid().notNull(),
    supplierId: uuid().notNull(),
    outletId: uuid().notNull(),
    countedAt: instant().notNull(),
    arrival: bigint({ mode: 'number' }).notNull(),
    countedOn: date().notNull(),
    qty: integer().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.reportId, t.productId] }),
    index('stock_lines_history').on(t.productId, t.outletId, t.countedOn, t.countedAt, t.arrival, t.qty, t.reportId),
    check('stock_lines_qty', sql`${t.qty} >= 0`),
  ],
);

/** Each product's last count and coverage at each outlet, kept current so that the monitor reads no history. */
export const stockLevels = pgTable(
  'stock_levels',
  {
    supplierId: uuid().notNull(),
    outletId: uuid().notNull(),
    productId: uuid().notNull(),
    countedAt: instant().notNull(),
    coverageDays: doublePrecision(),
    qty: integer().notNull(),
  },
  (t) => [primaryKey({ columns: [t.supplierId, t.outletId, t.productId] })],
);

/** A supplier with no row has the defaults. */
export const stockSettings = pgTable('stock_settings', {
  supplierId: uuid()
    .primaryKey()
    .references(() => organizations.id),
  countIntervalDays: integer().notNull(),
  coverDays: integer().notNull(),
});

export const countRequests = pgTable(
  'count_requests',
  {
    id: uuid().primaryKey(),
    supplierId: organizationId(),
    note: text().notNull().default(''),
    byName: text().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index('count_requests_by_supplier').on(t.supplierId, t.createdAt, t.id)],
);

export const askedOutlets = pgTable(
  'asked_outlets',
  {
    requestId: uuid()
      .notNull()
      .references(() => countRequests.id),
    supplierId: uuid().notNull(),
    outletId: uuid().notNull(),
    askedAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.requestId, t.outletId] }),
    index('asked_outlets_by_pair').on(t.outletId, t.supplierId, t.askedAt),
  ],
);
