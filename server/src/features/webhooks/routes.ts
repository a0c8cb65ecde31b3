import { IdParams, pageOf, PageQuery } from '@sro/domain/fields';
import {
  FullWebhookDelivery,
  NewWebhook,
  SecretRotation,
  Webhook,
  WebhookDelivery,
  WebhookDeliveryQuery,
  WebhookPatch,
  WebhookWithSecret,
} from '@sro/domain/webhooks/schemas';
import { member } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { webhooks } from '../../schema/webhooks';
import { listWebhookDeliveries, readWebhookDelivery, resendDelivery, sendTestEvent } from './deliveryLog';
import { listWebhooks, readWebhook } from './readWebhooks';
import { createWebhook, deleteWebhook, rotateSecret, updateWebhook } from './writeWebhooks';

const access = member({ area: 'webhooks', side: 'supplier', adminOnly: true, keysToo: true });
const byId = { access, params: IdParams };

export const webhookRoutes: Route[] = [
  creationRoute({
    url: '/webhooks',
    summary: 'Have chosen events sent to an address from now on. The answer holds the signing secret',
    access,
    body: NewWebhook,
    response: WebhookWithSecret,
    errors: ['webhook-limit'],
    handle: (ctx, { body }) => createWebhook(ctx, body),
  }),
  route({
    method: 'GET',
    url: '/webhooks',
    summary: 'List your webhooks. A key sees those that it made',
    access,
    query: PageQuery,
    response: pageOf(Webhook),
    handle: (ctx, { query }) => listWebhooks(ctx, query),
  }),
  route({
    ...byId,
    method: 'GET',
    url: '/webhooks/:id',
    summary: 'Read a webhook',
    response: Webhook,
    handle: (ctx, { params }) => readWebhook(ctx, params.id),
  }),
  route({
    ...byId,
    method: 'PATCH',
    url: '/webhooks/:id',
    summary: "Change a webhook's address or events, or pause or resume it",
    body: WebhookPatch,
    response: Webhook,
    versioned: webhooks,
    errors: ['key-revoked'],
    handle: (ctx, { params, body }) => updateWebhook(ctx, params.id, body),
  }),
  route({
    ...byId,
    method: 'DELETE',
    url: '/webhooks/:id',
    summary: 'Delete a webhook with its delivery log',
    handle: (ctx, { params }) => deleteWebhook(ctx, params.id),
  }),
  route({
    ...byId,
    method: 'POST',
    url: '/webhooks/:id/secret',
    summary: 'Rotate the signing secret. The old one signs too for 24 hours',
    body: SecretRotation,
    response: WebhookWithSecret,
    handle: (ctx, { params, body }) => rotateSecret(ctx, params.id, body),
  }),
  route({
    ...byId,
    method: 'POST',
    url: '/webhooks/:id/test',
    summary: 'Send a test event now, and see how it went',
    response: FullWebhookDelivery,
    errors: ['key-revoked'],
    handle: (ctx, { params }) => sendTestEvent(ctx, params.id),
  }),
  route({
    ...byId,
    method: 'GET',
    url: '/webhooks/:id/deliveries',
    summary: "List a webhook's deliveries of the last 30 days, newest first",
    query: WebhookDeliveryQuery,
    response: pageOf(WebhookDelivery),
    handle: (ctx, { params, query }) => listWebhookDeliveries(ctx, params.id, query),
  }),
  route({
    ...byId,
    method: 'GET',
    url: '/webhook-deliveries/:id',
    summary: 'Read a delivery with its body and its tries',
    response: FullWebhookDelivery,
    handle: (ctx, { params }) => readWebhookDelivery(ctx, params.id),
  }),
  route({
    ...byId,
    method: 'POST',
    url: '/webhook-deliveries/:id/resend',
    summary: 'Send a delivery again now, with the same id and body',
    response: FullWebhookDelivery,
    errors: ['key-revoked'],
    handle: (ctx, { params }) => resendDelivery(ctx, params.id),
  }),
];
