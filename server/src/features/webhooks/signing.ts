import { randomBytes } from 'node:crypto';
import { Webhook as Signer } from 'standardwebhooks';
import type { webhookDeliveries, webhooks } from '../../schema/webhooks';

export type WebhookRow = typeof webhooks.$inferSelect;
export type DeliveryRow = typeof webhookDeliveries.$inferSelect;

export const newSecret = (): string => `whsec_${randomBytes(32).toString('base64')}`;

export const stillSigning = ({ oldSecrets }: WebhookRow, now: Date): WebhookRow['oldSecrets'] =>
  oldSecrets.filter(({ until }) => until > now.toISOString());

/** The headers of the Standard Webhooks specification, with a signature by each secret that is still in use. */
export function signedHeaders(webhook: WebhookRow, { eventId, body }: DeliveryRow, now: Date): Record<string, string> {
  const secrets = [webhook, ...stillSigning(webhook, now)];
  return {
    'content-type': 'application/json',
    'user-agent': 'supplier-retail-ordering',
    'webhook-id': eventId,
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': secrets.map(({ secret }) => new Signer(secret).sign(eventId, now, body)).join(' '),
  };
}
