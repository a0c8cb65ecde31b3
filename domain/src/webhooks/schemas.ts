import { z } from 'zod';
import { eventTypes } from '../feed/eventTypes';
import { id, longText, PageQuery, time, version } from '../fields';

const eventType = z.enum(eventTypes);

export const Webhook = z.object({
  id,
  version,
  url: z.string(),
  eventTypes: z.array(eventType),
  /** Events wait while it is paused, and are sent once it is resumed. */
  paused: z.boolean(),
  /** The API key that made it, if one did. It stops for good when that key is revoked. */
  apiKey: z.object({ id, name: z.string(), revoked: z.boolean() }).nullable(),
  /** Whether the latest try was refused or got no answer. */
  failing: z.boolean(),
  createdAt: time,
});
export type Webhook = z.infer<typeof Webhook>;

export const WebhookWithSecret = Webhook.extend({ secret: z.string() });
export type WebhookWithSecret = z.infer<typeof WebhookWithSecret>;

export const NewWebhook = z.strictObject({
  id: id.optional(),
  url: longText
    .min(1)
    .max(2000)
    .pipe(z.url({ protocol: /^https?$/, error: 'web-address' })),
  eventTypes: z.array(eventType).min(1).max(200),
  paused: z.boolean().optional(),
});
export type NewWebhook = z.infer<typeof NewWebhook>;

export const WebhookPatch = NewWebhook.omit({ id: true }).partial();
export type WebhookPatch = z.infer<typeof WebhookPatch>;

export const SecretRotation = z.strictObject({
  /** Stops signing with earlier secrets at once, as after a leak. Otherwise they sign too for 24 hours. */
  dropOld: z.boolean().optional(),
});
export type SecretRotation = z.infer<typeof SecretRotation>;

export const deliveryStatuses = ['pending', 'delivered', 'failed'] as const;

export const Attempt = z.object({
  at: time,
  outcome: z.enum([
    'accepted',
    'refused',
    'redirected',
    'timed-out',
    'unreachable',
    'bad-certificate',
    'private-address',
  ]),
  httpStatus: z.number().nullable(),
  durationMs: z.number(),
});
export type Attempt = z.infer<typeof Attempt>;

export const WebhookDelivery = z.object({
  id,
  webhookId: id,
  /** The `webhook-id` header, and the change's id in the feed. */
  eventId: id,
  type: z.enum([...eventTypes, 'webhook.test']),
  status: z.enum(deliveryStatuses),
  /** Oldest first. */
  attempts: z.array(Attempt),
  nextAttemptAt: time.nullable(),
  createdAt: time,
});
export type WebhookDelivery = z.infer<typeof WebhookDelivery>;

export const FullWebhookDelivery = WebhookDelivery.extend({ body: z.string() });
export type FullWebhookDelivery = z.infer<typeof FullWebhookDelivery>;

export const WebhookDeliveryQuery = PageQuery.extend({ status: z.enum(deliveryStatuses).optional() });
export type WebhookDeliveryQuery = z.infer<typeof WebhookDeliveryQuery>;
