import { z } from 'zod';
import { exportFormats } from '../exports/schemas';
import { date, id, PageQuery, shortText, time } from '../fields';
import { Product } from '../products/schemas';
import { Count, StockSettings } from './schemas';

/** Where an outlet stands with its counts for one supplier. */
export const CountStatus = z.object({
  /** `due` on the day of `dueOn`, `overdue` after it. */
  countState: z.enum(['never', 'overdue', 'due', 'current']),
  /** Of the last report with quantities. */
  lastCountedAt: time.nullable(),
  dueOn: date.nullable(),
  /** The supplier's latest request for a count, until a count made after it arrives. */
  request: z.object({ id, note: z.string(), createdAt: time }).nullable(),
});
export type CountStatus = z.infer<typeof CountStatus>;

export const displayStates = ['compliant', 'non_compliant', 'waiting', 'silent'] as const;
export type DisplayState = (typeof displayStates)[number];

/** An outlet's record in one display program. `state` is that of its latest report, and `silent` with none. */
export const DisplayRecord = z.object({
  state: z.enum(displayStates),
  lastReportId: id.nullable(),
  lastReportAt: time.nullable(),
  reason: z.string().nullable(),
  reports: z.number(),
  compliantReports: z.number(),
  nonCompliantReports: z.number(),
});
export type DisplayRecord = z.infer<typeof DisplayRecord>;

export const Display = DisplayRecord.extend({
  programId: id,
  title: z.string(),
  rules: z.string(),
  imageUrl: z.string().nullable(),
  rewardText: z.string().nullable(),
  start: date,
  end: date,
  running: z.boolean(),
  /** It is running, and has no photo yet, a refused one, or an accepted one as old as the count interval. */
  needsPhoto: z.boolean(),
});
export type Display = z.infer<typeof Display>;

/** What an outlet owes one of its suppliers. */
export const StockStatus = z.object({
  supplierId: id,
  supplierName: z.string(),
  logoUrl: z.string().nullable(),
  timeZone: z.string(),
  ...StockSettings.shape,
  ...CountStatus.shape,
  /** The running display programs that the outlet is approved for. */
  displays: z.array(Display),
});
export type StockStatus = z.infer<typeof StockStatus>;

export const StockStatuses = z.object({ items: z.array(StockStatus) });
export type StockStatuses = z.infer<typeof StockStatuses>;

export const CountSheetQuery = z.object({ supplierId: id });

/** The products that the outlet has counted, was delivered in the last year or has on order, by name. */
export const CountSheet = z.object({ items: z.array(z.object({ product: Product, lastCount: Count.nullable() })) });
export type CountSheet = z.infer<typeof CountSheet>;

export const ComplianceRow = DisplayRecord.extend({
  outletId: id,
  outletName: z.string(),
  /** The link's back-office id. */
  externalId: z.string().nullable(),
});
export type ComplianceRow = z.infer<typeof ComplianceRow>;

const ComplianceFilter = z.object({ state: z.enum(displayStates).optional(), q: shortText.optional() });
export type ComplianceFilter = z.infer<typeof ComplianceFilter>;

export const ComplianceQuery = PageQuery.extend(ComplianceFilter.shape);
export type ComplianceQuery = z.infer<typeof ComplianceQuery>;

export const ComplianceExportQuery = ComplianceFilter.extend({
  programId: id,
  format: z.enum(exportFormats).default('csv'),
});

/** The program's approved outlets, by name. `counts` takes no notice of the `state` filter. */
export const Compliance = z.object({
  items: z.array(ComplianceRow),
  nextCursor: z.string().nullable(),
  counts: z.record(z.enum(displayStates), z.number()),
});
export type Compliance = z.infer<typeof Compliance>;

export const MonitorRow = CountStatus.extend({
  outletId: id,
  outletName: z.string(),
  address: z.string(),
  logoUrl: z.string().nullable(),
  linkId: id,
  /** Its latest report of any kind. */
  lastReportId: id.nullable(),
  lastReportAt: time.nullable(),
  /** These count products, each as last counted. One that is out of stock is not also low. */
  countedProducts: z.number(),
  lowCover: z.number(),
  outOfStock: z.number(),
  lowestCoverageDays: z.number().nullable(),
  /** Its reports in the review queue. */
  waitingReviews: z.number(),
});
export type MonitorRow = z.infer<typeof MonitorRow>;

/** `overdue` takes in the outlets that have never counted. */
export const monitorFilters = ['overdue', 'lowCover', 'outOfStock'] as const;
export type MonitorFilter = (typeof monitorFilters)[number];

export const monitorSorts = ['outletName', 'lastReportAt', 'lowestCoverageDays', 'outOfStock'] as const;
export type MonitorSort = (typeof monitorSorts)[number];

export const sortDirection = z.enum(['asc', 'desc']).default('asc');

export const MonitorQuery = PageQuery.extend({
  q: shortText.optional(),
  filter: z.enum(monitorFilters).optional(),
  /** An outlet that has never reported sorts as the oldest. One with no coverage comes last either way. */
  sort: z.enum(monitorSorts).default('outletName'),
  direction: sortDirection,
});
export type MonitorQuery = z.infer<typeof MonitorQuery>;

/** Every actively linked outlet. `counts` follows the search and takes no notice of the filter. */
export const Monitor = z.object({
  items: z.array(MonitorRow),
  nextCursor: z.string().nullable(),
  counts: z.record(z.enum(['all', ...monitorFilters]), z.number()),
  /** Cover below this is low. */
  lowCoverDays: z.number(),
});
export type Monitor = z.infer<typeof Monitor>;
