import type { Page, PageQuery } from '@sro/domain/fields';
import type { Webhook, WebhookWithSecret } from '@sro/domain/webhooks/schemas';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { paginate } from '../../platform/database/paginate';
import { found } from '../../platform/Refusal';
import { apiKeys } from '../../schema/apiKeys';
import { webhooks } from '../../schema/webhooks';
import type { WebhookRow } from './signing';

export interface OwnedWebhook {
  webhook: WebhookRow;
  key: typeof apiKeys.$inferSelect | null;
}

/** A key has only the webhooks that it made, since the others may carry what its scopes do not open. */
export const isOwnWebhook = ({ caller }: Context): SQL | undefined =>
  and(eq(webhooks.supplierId, caller.orgId), caller.scopes && eq(webhooks.apiKeyId, caller.userId));

function pageOfWebhooks(ctx: Context, page: PageQuery, where?: SQL): Promise<Page<OwnedWebhook>> {
  const select = ctx.db
    .select({ webhook: webhooks, key: apiKeys })
    .from(webhooks)
    .leftJoin(apiKeys, eq(apiKeys.id, webhooks.apiKeyId));
  return paginate(select, page, {
    where: and(isOwnWebhook(ctx), where),
    by: [webhooks.createdAt, webhooks.id],
    key: ({ webhook }) => [webhook.createdAt, webhook.id],
    direction: 'desc',
    view: (row) => row,
  });
}

function viewOf({ webhook, key }: OwnedWebhook): Webhook {
  const { id, version, url, eventTypes, paused, failing, createdAt } = webhook;
  const apiKey = key && { id: key.id, name: key.name, revoked: key.revokedAt !== null };
  return { id, version, url, eventTypes, paused, apiKey, failing, createdAt };
}

export async function readOwnedWebhook(ctx: Context, id: string): Promise<OwnedWebhook> {
  return found((await pageOfWebhooks(ctx, { limit: 1 }, eq(webhooks.id, id))).items);
}

export async function readWebhook(ctx: Context, id: string): Promise<Webhook> {
  return viewOf(await readOwnedWebhook(ctx, id));
}

export async function readWithSecret(ctx: Context, id: string): Promise<WebhookWithSecret> {
  const owned = await readOwnedWebhook(ctx, id);
  return { ...viewOf(owned), secret: owned.webhook.secret };
}

export async function listWebhooks(ctx: Context, query: PageQuery): Promise<Page<Webhook>> {
  const page = await pageOfWebhooks(ctx, query);
  return { ...page, items: page.items.map(viewOf) };
}
