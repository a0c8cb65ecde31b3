import type { FeedEntry } from '@sro/domain/feed/schemas';
import { v7 as newId } from 'uuid';
import type { DeliveryRow, WebhookRow } from './signing';

type Event = Omit<FeedEntry, 'type'> & Pick<DeliveryRow, 'type'>;

/** Its body is the feed's entry, with the time also under the name that the specification gives it. */
export function newDelivery({ id: webhookId, supplierId }: WebhookRow, event: Event, now: Date): DeliveryRow {
  const { id, type, at, data } = event;
  const createdAt = now.toISOString();
  return {
    id: newId(),
    supplierId,
    webhookId,
    eventId: id,
    type,
    body: JSON.stringify({ id, type, at, timestamp: at, data }),
    status: 'pending',
    attempts: [],
    nextAttemptAt: createdAt,
    createdAt,
  };
}
