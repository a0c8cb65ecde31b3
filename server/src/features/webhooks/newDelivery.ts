import { v7 as newId } from 'uuid';
import { JsonText } from '../../platform/http/JsonText';
import type { Entry } from '../feed/readEntries';
import type { DeliveryRow, WebhookRow } from './signing';

type Event = Omit<Entry, 'type'> & Pick<DeliveryRow, 'type'>;

/** Its body is the feed's entry, with the time also under the name that Standard Webhooks gives it. */
export function newDelivery({ id: webhookId, supplierId }: WebhookRow, event: Event, now: Date): DeliveryRow {
  const { id, type, at, dataJson } = event;
  const createdAt = now.toISOString();
  return {
    id: newId(),
    supplierId,
    webhookId,
    eventId: id,
    type,
    body: JsonText.of<Record<string, unknown>>({ id, type, at, timestamp: at }, { data: dataJson }).text,
    status: 'pending',
    attempts: [],
    nextAttemptAt: createdAt,
    createdAt,
  };
}
