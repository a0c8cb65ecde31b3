import type { Page } from '@sro/domain/fields';
import type { FullWebhookDelivery, WebhookDelivery, WebhookDeliveryQuery } from '@sro/domain/webhooks/schemas';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { Context } from '../../platform/context';
import { paginate } from '../../platform/database/paginate';
import { found, Refusal } from '../../platform/Refusal';
import { webhookDeliveries, webhooks } from '../../schema/webhooks';
import { attemptDelivery } from './attemptDelivery';
import { newDelivery } from './newDelivery';
import { isOwnWebhook, readOwnedWebhook } from './readWebhooks';
import type { WebhookRow } from './signing';

const { supplierId: _supplierId, body, ...summary } = getTableColumns(webhookDeliveries);

export async function listWebhookDeliveries(
  ctx: Context,
  webhookId: string,
  query: WebhookDeliveryQuery,
): Promise<Page<WebhookDelivery>> {
  await readOwnedWebhook(ctx, webhookId);
  return paginate(ctx.db.select(summary).from(webhookDeliveries), query, {
    where: and(eq(summary.webhookId, webhookId), query.status && eq(summary.status, query.status)),
    by: [summary.createdAt, summary.id],
    key: (row) => [row.createdAt, row.id],
    direction: 'desc',
    view: (row) => row,
  });
}

export async function readWebhookDelivery(ctx: Context, id: string): Promise<FullWebhookDelivery> {
  return found(
    await ctx.db
      .select({ ...summary, body })
      .from(webhookDeliveries)
      .innerJoin(webhooks, eq(webhooks.id, summary.webhookId))
      .where(and(eq(summary.id, id), isOwnWebhook(ctx))),
  );
}

/** A paused webhook can be sent to by hand, to see whether its receiver is mended. */
async function readSendable(ctx: Context, id: string): Promise<WebhookRow> {
  const { webhook, key } = await readOwnedWebhook(ctx, id);
  if (key?.revokedAt) throw new Refusal('key-revoked');
  return webhook;
}

export async function sendTestEvent(ctx: Context, webhookId: string): Promise<FullWebhookDelivery> {
  const webhook = await readSendable(ctx, webhookId);
  const event = {
    id: newId(),
    type: 'webhook.test',
    at: ctx.now.toISOString(),
    dataJson: JSON.stringify({ id: webhookId }),
  } as const;
  const delivery = { ...newDelivery(webhook, event, ctx.now), nextAttemptAt: null };
  await ctx.db.insert(webhookDeliveries).values(delivery);
  await attemptDelivery(ctx.services, webhook, delivery);
  return readWebhookDelivery(ctx, delivery.id);
}

export async function resendDelivery(ctx: Context, id: string): Promise<FullWebhookDelivery> {
  const delivery = await readWebhookDelivery(ctx, id);
  const webhook = await readSendable(ctx, delivery.webhookId);
  await attemptDelivery(ctx.services, webhook, { ...delivery, supplierId: webhook.supplierId });
  return readWebhookDelivery(ctx, id);
}
