import { inArray, sql, type SQL } from 'drizzle-orm';
import { date, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/**
 * True of every row. Only a query that says it may use `sell_in_by_product`, which the planner would also take for one
 * outlet's shelf, as it expects a product to have few deliveries.
 */
export const acrossOutlets = sql`qty <> 0`;

/** What each delivered order or outside delivery brought, by product. `deliveredOn` is the supplier's day. */
export const sellIn = pgTable(
  'sell_in',
  {
    /** The order or the outside delivery. */
    sourceId: uuid().notNull(),
    productId: uuid().notNull(),
    supplierId: uuid().notNull(),
    /** The outlet for an order. The link for an outside delivery, which so follows it when it is claimed or released. */
    receiverId: uuid().notNull(),
    deliveredAt: instant().notNull(),
    deliveredOn: date().notNull(),
    /** Negative for a return. */
    qty: integer().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.sourceId, t.productId] }),
    index('sell_in_by_receiver').on(t.receiverId, t.supplierId, t.deliveredOn, t.productId),
    index('sell_in_by_product').on(t.productId, t.deliveredOn, t.receiverId, t.qty).where(acrossOutlets),
    // An outlet is two receivers, and PostgreSQL before 17 is sure to seek a list of values only in the first column.
    index('sell_in_by_shelf').on(t.receiverId, t.productId, t.deliveredAt, t.deliveredOn, t.qty),
  ],
);

/** An outlet has several suppliers, so narrow this by supplier or by product. */
export const isReceivedBy = ({ outletId, linkId }: { outletId: string; linkId: string }): SQL =>
  inArray(sellIn.receiverId, [outletId, linkId]);
