import { date, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { orders } from './orders';

/** What each delivered order brought, by product, for sums over many orders. `deliveredOn` is the supplier's day. */
export const sellIn = pgTable(
  'sell_in',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    productId: uuid().notNull(),
    supplierId: uuid().notNull(),
    outletId: uuid().notNull(),
    qty: integer().notNull(),
    deliveredOn: date().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.orderId, t.productId] }),
    index('sell_in_by_outlet').on(t.outletId, t.supplierId, t.deliveredOn),
  ],
);
