import { z } from 'zod';
import { exportFormats } from '../exports/schemas';
import { amount, date, id, PageQuery, shortText, time } from '../fields';
import { orderStatuses } from '../orders/statuses';
import { Product } from '../products/schemas';
import { Count } from '../stock/schemas';
import { Display, MonitorRow, sortDirection } from '../stock/statusSchemas';

/** `unexplained-stock`: more stock than the deliveries explain. */
export const noCoverageReasons = ['too-few-counts', 'nothing-consumed', 'unexplained-stock'] as const;
export type NoCoverageReason = (typeof noCoverageReasons)[number];

/** One product at one outlet, from its last two counting days. Figures have two decimals at most. */
export const Coverage = z.object({
  latestStock: z.number().nullable(),
  latestCount: Count.nullable(),
  previousCount: Count.nullable(),
  /** Units delivered after the previous count, up to and including the latest. */
  deliveredBetween: z.number().nullable(),
  daysBetween: z.number().nullable(),
  consumption: z.number().nullable(),
  dailyConsumption: z.number().nullable(),
  coverageDays: z.number().nullable(),
  /** Why `coverageDays` is null. */
  noCoverageReason: z.enum(noCoverageReasons).nullable(),
});
export type Coverage = z.infer<typeof Coverage>;

/** An outlet names its supplier, and a supplier names the outlet. */
export const PairQuery = z.object({ supplierId: id.optional(), outletId: id.optional() });
export type PairQuery = z.infer<typeof PairQuery>;

export const WorkingQuery = PairQuery.extend({ productId: id, to: date.optional() });
export type WorkingQuery = z.infer<typeof WorkingQuery>;

export const Working = Coverage.extend({
  /** Those between the two counts, oldest first. A return is negative. */
  deliveries: z.array(
    z.object({
      /** An order's id, or an outside delivery's. */
      id,
      source: z.enum(['order', 'outside']),
      /** The order's number, or for the supplier the delivery's back-office id. */
      reference: z.string().nullable(),
      deliveredAt: time,
      qty: z.number(),
    }),
  ),
});
export type Working = z.infer<typeof Working>;

/** `qty` is `needed` less `estimatedStock` and `onOrder`, rounded up to the order multiple. It may be 0. */
export const Suggestion = z.object({
  qty: z.number(),
  /** Daily consumption times the days to cover. */
  needed: z.number(),
  estimatedStock: z.number(),
  /** How long the estimated stock lasts from today. */
  daysLeft: z.number(),
  onOrder: z.number(),
});
export type Suggestion = z.infer<typeof Suggestion>;

export const CoverLine = Coverage.extend({
  product: Product,
  level: z.enum(['out', 'low', 'ok', 'unknown']),
  /** Null with no coverage. */
  suggestion: Suggestion.nullable(),
});
export type CoverLine = z.infer<typeof CoverLine>;

/** Every counted product that is still sold, the least covered first. */
export const Cover = z.object({ items: z.array(CoverLine), coverDays: z.number(), lowCoverDays: z.number() });
export type Cover = z.infer<typeof Cover>;

export const Turnover = z.object({
  /** Deliveries that brought goods. A return is not one. */
  orders: z.number(),
  sellIn: z.number(),
  ordersPer30Days: z.number(),
  unitsPer30Days: z.number(),
});
export type Turnover = z.infer<typeof Turnover>;

/** A stretch of the range, both days included. */
export const SeriesPoint = Turnover.extend({ from: date, to: date });
export type SeriesPoint = z.infer<typeof SeriesPoint>;

export const AnalyticsRow = z.object({
  outletId: id,
  outletName: z.string(),
  /** The link's back-office id. */
  externalId: z.string().nullable(),
  ...Turnover.shape,
  ...Coverage.shape,
});
export type AnalyticsRow = z.infer<typeof AnalyticsRow>;

export const analyticsSorts = [
  'outletName',
  'ordersPer30Days',
  'unitsPer30Days',
  'sellIn',
  'latestStock',
  'consumption',
  'coverageDays',
] as const;
export type AnalyticsSort = (typeof analyticsSorts)[number];

const AnalyticsFilter = z
  .object({
    from: date,
    to: date,
    productId: id,
    outletId: id.optional(),
    q: shortText.optional(),
    /** Unknown figures come last either way. */
    sort: z.enum(analyticsSorts).default('outletName'),
    direction: sortDirection,
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'before-start' });
export type AnalyticsFilter = z.infer<typeof AnalyticsFilter>;

export const AnalyticsQuery = AnalyticsFilter.safeExtend(PageQuery.shape);
export type AnalyticsQuery = z.infer<typeof AnalyticsQuery>;

export const AnalyticsExportQuery = AnalyticsFilter.safeExtend({ format: z.enum(exportFormats).default('csv') });

/** `series` and `totals` are for all the outlets that match, not only this page. */
export const Analytics = z.object({
  items: z.array(AnalyticsRow),
  nextCursor: z.string().nullable(),
  series: z.array(SeriesPoint),
  totals: Turnover.extend({ outlets: z.number() }),
  lowCoverDays: z.number(),
});
export type Analytics = z.infer<typeof Analytics>;

/** How one outlet is doing. Its cover by product is `GET /stock-cover`. */
export const OutletStatus = MonitorRow.extend({
  /** False once the link has ended. */
  active: z.boolean(),
  /** Sell-in of all products, week by week, for the last 12 weeks. */
  series: z.array(SeriesPoint),
  lastOrder: z
    .object({
      id,
      number: z.string(),
      status: z.enum(orderStatuses),
      total: amount,
      currency: z.string(),
      createdAt: time,
    })
    .nullable(),
  /** Every display program that it is approved for, past ones too. */
  displays: z.array(Display),
});
export type OutletStatus = z.infer<typeof OutletStatus>;
