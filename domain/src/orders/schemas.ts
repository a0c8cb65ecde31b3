import { z } from 'zod';
import { amount, date, id, longText, name, PageQuery, shortText, time, version } from '../fields';
import { limits } from '../limits';
import { moves, orderStatuses } from './statuses';

const status = z.enum(orderStatuses);

/** Name, SKU, unit and price are copies, made when the order was placed. */
export const OrderLine = z.object({
  productId: id,
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  unitPrice: amount,
  qty: z.number(),
  confirmedQty: z.number().nullable(),
  deliveredQty: z.number().nullable(),
  programId: id.nullable(),
  programTitle: z.string().nullable(),
  discountPct: z.number().nullable(),
  /** For the latest of the three quantities, before discount. */
  lineTotal: amount,
  discount: amount,
});
export type OrderLine = z.infer<typeof OrderLine>;

export const OrderEvent = z.object({
  status,
  at: time,
  byUser: id,
  byName: z.string(),
  bySide: z.enum(['supplier', 'outlet']),
  reason: z.string().nullable(),
});
export type OrderEvent = z.infer<typeof OrderEvent>;

export const OrderSummary = z.object({
  id,
  version,
  number: z.string(),
  /** The order's id in the supplier's back office. Null for the outlet. */
  externalId: z.string().nullable(),
  supplierId: id,
  supplierName: z.string(),
  outletId: id,
  outletName: z.string(),
  status,
  /** What the caller may move the order to. */
  nextStatuses: z.array(status),
  currency: z.string(),
  subtotal: amount,
  discount: amount,
  total: amount,
  orderedTotal: amount,
  lineCount: z.number(),
  /** The day on which the server received it, in the supplier's zone. */
  orderDate: date,
  requestedDate: date.nullable(),
  enteredBySupplier: z.boolean(),
  deliveredAt: time.nullable(),
  createdAt: time,
  updatedAt: time,
});
export type OrderSummary = z.infer<typeof OrderSummary>;

export const Order = OrderSummary.extend({
  outletAddress: z.string(),
  note: z.string(),
  rejectReason: z.string().nullable(),
  lines: z.array(OrderLine),
  events: z.array(OrderEvent),
});
export type Order = z.infer<typeof Order>;

export const NewOrder = z.strictObject({
  id: id.optional(),
  /** An outlet names the supplier. A supplier that enters a phoned-in order names the outlet. */
  supplierId: id.optional(),
  outletId: id.optional(),
  lines: z
    .array(z.strictObject({ productId: id, qty: z.int().min(1).max(limits.orderQty) }))
    .min(1)
    .max(limits.orderLines),
  note: longText.optional(),
  requestedDate: date.nullish(),
  /** The total that the buyer saw. A higher one makes no order. */
  expectedTotal: amount.optional(),
});
export type NewOrder = z.infer<typeof NewOrder>;

/** Members of the `price-changed` and `product-archived` problems: the order as it would be now. */
export interface Requote extends Pick<Order, 'lines' | 'subtotal' | 'discount' | 'total'> {
  archivedProductIds: string[];
}

export const StatusChange = z
  .strictObject({
    status,
    reason: longText.optional(),
    /** Lower quantities, when confirming or delivering. A line left out keeps its own. */
    lines: z
      .array(z.strictObject({ productId: id, qty: z.int().min(0) }))
      .max(limits.orderLines)
      .optional(),
    /** When a delivery really took place. */
    at: time.optional(),
  })
  .refine((change) => !change.lines || moves[change.status]?.setsQuantities, { path: ['lines'], error: 'not-allowed' })
  .refine((change) => !change.at || change.status === 'delivered', { path: ['at'], error: 'not-allowed' })
  .refine((change) => change.status !== 'rejected' || change.reason, { path: ['reason'], error: 'required' });
export type StatusChange = z.infer<typeof StatusChange>;

/** Names its order by `id`, or else by `externalId`. With both, it also tags the order with that `externalId`. */
export const BatchStatusChange = StatusChange.safeExtend({ id: id.optional(), externalId: name.optional() }).refine(
  (change) => change.id ?? change.externalId,
  { path: ['id'], error: 'required' },
);
export type BatchStatusChange = z.infer<typeof BatchStatusChange>;

export const CallOff = z.strictObject({ reason: longText.min(1) });
export type CallOff = z.infer<typeof CallOff>;

export const OrderPatch = z.strictObject({
  /** Only an admin may correct it. */
  deliveredAt: time.optional(),
  externalId: name.nullish(),
});
export type OrderPatch = z.infer<typeof OrderPatch>;

export const OrderFilter = z.object({
  supplierId: id.optional(),
  outletId: id.optional(),
  externalId: name.optional(),
  /** One status, or several with commas between. */
  status: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(status))
    .optional(),
  from: date.optional(),
  to: date.optional(),
  /** An order's number, or words of the other side's name. */
  q: shortText.optional(),
});
export type OrderFilter = z.infer<typeof OrderFilter>;

export const OrderQuery = PageQuery.extend({
  ...OrderFilter.shape,
  sort: z
    .enum(['newest', 'outlet'])
    .optional()
    .describe(
      '`outlet` is for a supplier, with a `status` that names only open ones. Each outlet’s oldest comes first.',
    ),
});
export type OrderQuery = z.infer<typeof OrderQuery>;

export const OrderCountsQuery = OrderFilter.omit({ status: true, externalId: true });
export type OrderCountsQuery = z.infer<typeof OrderCountsQuery>;

/** The caller's open orders by status, and those placed today in their supplier's zone. */
export const OrderCounts = z.object({
  today: z.number(),
  submitted: z.number(),
  confirmed: z.number(),
  shipping: z.number(),
});
export type OrderCounts = z.infer<typeof OrderCounts>;
