import { issueStatuses } from '@sro/domain/issues/schemas';
import type { Side } from '@sro/domain/organizations/schemas';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, isOneOf, version } from './columns';
import { orders } from './orders';
import { organizationId } from './organizations';

export const issues = pgTable(
  'issues',
  {
    id: uuid().primaryKey(),
    supplierId: organizationId(),
    outletId: organizationId(),
    subject: text().notNull(),
    orderId: uuid().references(() => orders.id),
    status: text({ enum: issueStatuses }).notNull(),
    messageCount: integer().notNull().default(0),
    activeAt: instant().notNull(),
    createdAt: instant().notNull(),
    closedAt: instant(),
    version: version(),
  },
  (t) => [
    index('issues_by_supplier').on(t.supplierId, t.createdAt, t.id),
    index('issues_by_activity').on(t.supplierId, t.activeAt, t.id),
    index('issues_by_outlet').on(t.outletId, t.activeAt, t.id),
    index('issues_by_outlet_and_age').on(t.outletId, t.createdAt, t.id),
    index('issues_by_status').on(t.supplierId, t.status, t.activeAt, t.id),
    index('issues_by_outlet_and_status').on(t.outletId, t.status, t.activeAt, t.id),
    index('issues_by_order').on(t.orderId),
    check('issues_status', isOneOf(t.status, issueStatuses)),
    check('issues_closed', sql`(${t.status} = 'closed') = (${t.closedAt} is not null)`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    supplierId: uuid().notNull(),
    outletId: uuid().notNull(),
    issueId: uuid()
      .notNull()
      .references(() => issues.id),
    timetoken: integer().notNull(),
    sender: uuid().notNull(),
    senderName: text().notNull(),
    senderSide: text().$type<Side>().notNull(),
    text: text().notNull(),
    imageUrl: text(),
    createdAt: instant().notNull(),
  },
  (t) => [unique('messages_in_thread').on(t.issueId, t.timetoken)],
);

export const readMarkers = pgTable(
  'read_markers',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    issueId: uuid()
      .notNull()
      .references(() => issues.id),
    timetoken: integer().notNull(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.issueId] })],
);
