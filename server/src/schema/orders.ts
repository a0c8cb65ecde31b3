import type { OrderEvent, OrderLine } from '@sro/domain/orders/schemas';
import { orderStatuses } from '@sro/domain/orders/statuses';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  json,
  jsonb,
  numeric,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, isOneOf, version } from './columns';
import { organizationId } from './organizations';

const TOTAL = { precision: 20, scale: 2 };

/** Lines and events are read and written only with their order, so they live in its row: an order is one insert. */
export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    version: version(),
    supplierId: organizationId(),
    outletId: organizationId(),
    number: bigint({ mode: 'number' }).notNull(),
    externalId: text(),
    status: text({ enum: orderStatuses }).notNull(),
    subtotal: numeric(TOTAL).notNull(),
    discount: numeric(TOTAL).notNull(),
    total: numeric(TOTAL).notNull(),
    orderedTotal: numeric(TOTAL).notNull(),
    lineCount: integer().notNull(),
    orderDate: date().notNull(),
    requestedDate: date(),
    enteredBySupplier: boolean().notNull(),
    deliveredAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    note: text().notNull(),
    lines: json().$type<OrderLine[]>().notNull(),
    events: jsonb().$type<OrderEvent[]>().notNull(),
  },
  (t) => [
    unique('orders_number').on(t.supplierId, t.number),
    uniqueIndex('orders_external_id')
      .on(t.supplierId, t.externalId)
      .where(sql`${t.externalId} is not null`),
    index('orders_by_status').on(t.supplierId, t.status, t.number),
    index('orders_by_date').on(t.supplierId, t.orderDate, t.number),
    // With the status, an outlet's orders are counted and sifted without reading them, and writes keep no other index.
    index('orders_by_outlet').on(t.outletId, t.createdAt, t.number, t.status),
    check('orders_status', isOneOf(t.status, orderStatuses)),
    check('orders_totals', sql`${t.total} = ${t.subtotal} - ${t.discount} and ${t.total} >= 0 and ${t.lineCount} > 0`),
  ],
);

/** Each supplier numbers its orders from a sequence of its own, which takes no lock. */
export const orderSequenceOf = (supplierId: string): string => `order_numbers_${supplierId.replaceAll('-', '')}`;
