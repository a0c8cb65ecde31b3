import { z } from 'zod';
import { date, id, longText, PageQuery, time, uploadUrl } from '../fields';
import { limits } from '../limits';

export const displayStatuses = ['unreviewed', 'compliant', 'non_compliant'] as const;
export type DisplayStatus = (typeof displayStatuses)[number];

const verdictStatus = z.enum(['compliant', 'non_compliant']);

/** One product's stock at one time. `countedOn` is the supplier's day. */
export const Count = z.object({ reportId: id, qty: z.number(), countedAt: time, countedOn: date });
export type Count = z.infer<typeof Count>;

export const Verdict = z.object({
  displayStatus: verdictStatus,
  reason: z.string().nullable(),
  byName: z.string(),
  at: time,
});
export type Verdict = z.infer<typeof Verdict>;

/** A photo that this supplier was sent before, and the report that first had it. That may be another outlet's. */
export const RepeatedPhoto = z.object({ url: z.string(), reportId: id, outletName: z.string(), countedAt: time });
export type RepeatedPhoto = z.infer<typeof RepeatedPhoto>;

export const StockReportSummary = z.object({
  id,
  supplierId: id,
  supplierName: z.string(),
  outletId: id,
  outletName: z.string(),
  byName: z.string(),
  countedAt: time,
  submittedAt: time,
  /** It arrived over a day after its count. */
  late: z.boolean(),
  lineCount: z.number(),
  note: z.string(),
  programId: id.nullable(),
  programTitle: z.string().nullable(),
  photoUrls: z.array(z.string()),
  /** Empty for outlets. */
  repeatedPhotos: z.array(RepeatedPhoto),
  /** A report without photos stays `unreviewed`, and waits for nothing. */
  displayStatus: z.enum(displayStatuses),
  /** That of the latest verdict. */
  reason: z.string().nullable(),
  version: z.number(),
});
export type StockReportSummary = z.infer<typeof StockReportSummary>;

export const StockLine = z.object({
  productId: id,
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  qtyOnHand: z.number(),
  /** The count that stands for the counting day before this report's. */
  previous: Count.nullable(),
});
export type StockLine = z.infer<typeof StockLine>;

export const StockReport = StockReportSummary.extend({
  lines: z.array(StockLine),
  /** Oldest first. */
  verdicts: z.array(Verdict),
  /** The body of the program that it names. */
  programRules: z.string().nullable(),
  /** The outlet's last report with photos before this one, for the same program or for none. */
  previousPhotos: StockReportSummary.pick({
    id: true,
    countedAt: true,
    photoUrls: true,
    displayStatus: true,
    reason: true,
  }).nullable(),
});
export type StockReport = z.infer<typeof StockReport>;

export const qtyOnHand = z.int().min(0).max(limits.countQty);

export const NewStockReport = z
  .strictObject({
    id: id.optional(),
    supplierId: id,
    /** A product that is left out is not counted. It is never taken as zero. */
    lines: z
      .array(z.strictObject({ productId: id, qtyOnHand }))
      .max(limits.reportLines)
      .default([]),
    countedAt: time.optional(),
    programId: id.nullish(),
    photoUrls: z.array(uploadUrl).max(limits.photosPerRecord).default([]),
    note: longText.optional(),
  })
  .superRefine(({ lines, programId, photoUrls }, check) => {
    const refuse = (message: string, ...path: (string | number)[]): void =>
      check.addIssue({ code: 'custom', message, path });
    if (photoUrls.length === 0 && programId) refuse('needs-photo', 'photoUrls');
    else if (photoUrls.length === 0 && lines.length === 0) refuse('empty-report', 'lines');
    const counted = new Set<string>();
    lines.forEach(({ productId }, index) => {
      if (counted.has(productId)) refuse('counted-twice', 'lines', index, 'productId');
      counted.add(productId);
    });
  });
export type NewStockReport = z.infer<typeof NewStockReport>;

export const StockReportQuery = PageQuery.extend({
  /** Only those that arrived in the last 7 days. */
  recent: z.stringbool().optional(),
  supplierId: id.optional(),
  outletId: id.optional(),
  programId: id.optional(),
  /** Finds only reports with photos, as no other has a display to judge. */
  displayStatus: z.enum(displayStatuses).optional(),
});
export type StockReportQuery = z.infer<typeof StockReportQuery>;

export const Review = z
  .strictObject({ displayStatus: verdictStatus, reason: longText.nullish() })
  .refine(({ displayStatus, reason }) => displayStatus === 'compliant' || reason, {
    path: ['reason'],
    error: 'required',
  });
export type Review = z.infer<typeof Review>;

export const ReviewQueueQuery = PageQuery.extend({ programId: id.optional() });
export type ReviewQueueQuery = z.infer<typeof ReviewQueueQuery>;

export const ReviewQueue = z.object({
  items: z.array(StockReportSummary),
  nextCursor: z.string().nullable(),
  total: z.number(),
});
export type ReviewQueue = z.infer<typeof ReviewQueue>;

const days = z.int().min(1).max(365);

export const StockSettings = z.object({ countIntervalDays: days, coverDays: days });
export type StockSettings = z.infer<typeof StockSettings>;

export const StockSettingsPatch = z.strictObject(StockSettings.shape).partial();
export type StockSettingsPatch = z.infer<typeof StockSettingsPatch>;

export const CountRequest = z.object({
  id,
  supplierId: id,
  /** An outlet sees only itself here. */
  outletIds: z.array(id),
  note: z.string(),
  byName: z.string(),
  createdAt: time,
});
export type CountRequest = z.infer<typeof CountRequest>;

export const NewCountRequest = z.strictObject({
  id: id.optional(),
  outletIds: z.array(id).min(1).max(limits.askedOutlets),
  note: longText.optional(),
});
export type NewCountRequest = z.infer<typeof NewCountRequest>;
