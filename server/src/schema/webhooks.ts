import type { EventType } from '@sro/domain/feed/eventTypes';
import { deliveryStatuses, type Attempt, type WebhookDelivery } from '@sro/domain/webhooks/schemas';
import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { apiKeys } from './apiKeys';
import { instant, isOneOf, version } from './columns';
import { organizationId } from './organizations';

export const webhooks = pgTable(
  'webhooks',
  {
    id: uuid().primaryKey(),
    version: version(),
    supplierId: organizationId(),
    apiKeyId: uuid().references(() => apiKeys.id),
    url: text().notNull(),
    eventTypes: text().array().$type<EventType[]>().notNull(),
    paused: boolean().notNull().default(false),
    failing: boolean().notNull().default(false),
    /** Kept as it is, since signing needs it. */
    secret: text().notNull(),
    oldSecrets: jsonb().$type<{ secret: string; until: string }[]>().notNull().default([]),
    /** How far along the change log its deliveries have been made. */
    position: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index('webhooks_by_supplier').on(t.supplierId, t.createdAt, t.id)],
);

export const webhookDeliveries = pgTable(
  'webhook_deliveries',
  {
    id: uuid().primaryKey(),
    supplierId: uuid().notNull(),
    webhookId: uuid()
      .notNull()
      .references(() => webhooks.id, { onDelete: 'cascade' }),
    eventId: uuid().notNull(),
    type: text().$type<WebhookDelivery['type']>().notNull(),
    /** Text, so that every try sends the same bytes. */
    body: text().notNull(),
    status: text({ enum: deliveryStatuses }).notNull(),
    attempts: jsonb().$type<Attempt[]>().notNull().default([]),
    nextAttemptAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('webhook_deliveries_log').on(t.webhookId, t.createdAt, t.id),
    index('webhook_deliveries_undelivered')
      .on(t.webhookId, t.status, t.createdAt, t.id)
      .where(sql`${t.status} <> 'delivered'`),
    index('webhook_deliveries_due')
      .on(t.webhookId, t.nextAttemptAt, t.id)
      .where(sql`${t.nextAttemptAt} is not null`),
    check('webhook_deliveries_status', isOneOf(t.status, deliveryStatuses)),
  ],
);
