import { grants, type Scope } from '@sro/domain/apiKeys/scopes';
import { kindOf, scopeToRead } from '@sro/domain/feed/eventTypes';
import type {
  NewWebhook,
  SecretRotation,
  Webhook,
  WebhookPatch,
  WebhookWithSecret,
} from '@sro/domain/webhooks/schemas';
import { and, eq } from 'drizzle-orm';
import { inTransaction, type Context } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { lockOrganization } from '../../platform/database/lockOrganization';
import { later } from '../../platform/later';
import { logChange } from '../../platform/logChange';
import { found, invalidField, Refusal } from '../../platform/Refusal';
import { webhooks } from '../../schema/webhooks';
import { latestPosition, numberOwnChanges } from '../feed/readEntries';
import { mayBeOpen } from './addressGuard';
import { isOwnWebhook, readOwnedWebhook, readWebhook, readWithSecret } from './readWebhooks';
import { newSecret, stillSigning } from './signing';

const MOST_WEBHOOKS = 20;
/** Each adds a signature to every request. */
const MOST_OLD_SECRETS = 5;

/** `scopes` are those of the key that the webhook belongs to, whoever changes it. */
function checkTerms({ services }: Context, { url, eventTypes = [] }: WebhookPatch, scopes?: readonly Scope[]): void {
  if (url && !mayBeOpen(url, services.config.WEBHOOK_ALLOW)) throw invalidField('/url', { rule: 'private-address' });
  const scope = scopes && eventTypes.map((type) => scopeToRead(kindOf(type))).find((needed) => !grants(scopes, needed));
  if (scope) throw new Refusal('missing-scope', { scope });
}

async function assertRoom({ db, caller: { orgId } }: Context): Promise<void> {
  // The lock keeps two creations from both taking the last place.
  await lockOrganization(db, orgId);
  const count = await db.$count(webhooks, eq(webhooks.supplierId, orgId));
  if (count >= MOST_WEBHOOKS) throw new Refusal('webhook-limit', { limit: MOST_WEBHOOKS });
}

const logWebhook = (ctx: Context, action: 'created' | 'updated' | 'deleted', recordId: string): Promise<void> =>
  logChange(ctx, { kind: 'webhook', action, recordId, supplierId: ctx.caller.orgId });

/** It carries the changes from now on. */
export async function createWebhook(outer: Context, input: NewWebhook): Promise<Creation<WebhookWithSecret>> {
  const { orgId: supplierId, userId, scopes } = outer.caller;
  const apiKeyId = scopes ? userId : null;
  await numberOwnChanges(outer);
  return createOnce(outer, {
    scope: `webhook ${apiKeyId ?? supplierId}`,
    input,
    async create(ctx, id) {
      checkTerms(ctx, input, scopes);
      await assertRoom(ctx);
      const start = { secret: newSecret(), position: await latestPosition(ctx), createdAt: ctx.now.toISOString() };
      await ctx.db.insert(webhooks).values({ ...input, id, supplierId, apiKeyId, ...start });
      await logWebhook(ctx, 'created', id);
    },
    read: readWithSecret,
  });
}

export function updateWebhook(outer: Context, id: string, patch: WebhookPatch): Promise<Webhook> {
  return inTransaction(outer, async (ctx) => {
    const { key } = await readOwnedWebhook(ctx, id);
    if (key?.revokedAt) throw new Refusal('key-revoked');
    checkTerms(ctx, patch, key?.scopes);
    if (Object.keys(patch).length > 0) {
      await ctx.db.update(webhooks).set(patch).where(eq(webhooks.id, id));
      await logWebhook(ctx, 'updated', id);
    }
    return readWebhook(ctx, id);
  });
}

export function rotateSecret(outer: Context, id: string, { dropOld }: SecretRotation): Promise<WebhookWithSecret> {
  return inTransaction(outer, async (ctx) => {
    const { db, now } = ctx;
    const isThis = and(eq(webhooks.id, id), isOwnWebhook(ctx));
    const webhook = found(await db.select().from(webhooks).where(isThis).for('no key update'));
    // The oldest are kept: after replies that were lost, those are the ones that the receiver knows.
    const old = [...stillSigning(webhook, now), { secret: webhook.secret, until: later(now, { days: 1 }) }];
    const oldSecrets = dropOld ? [] : old.slice(0, MOST_OLD_SECRETS);
    await db.update(webhooks).set({ secret: newSecret(), oldSecrets }).where(isThis);
    await logWebhook(ctx, 'updated', id);
    return readWithSecret(ctx, id);
  });
}

export function deleteWebhook(outer: Context, id: string): Promise<void> {
  return inTransaction(outer, async (ctx) => {
    found(
      await ctx.db
        .delete(webhooks)
        .where(and(eq(webhooks.id, id), isOwnWebhook(ctx)))
        .returning(),
    );
    await logWebhook(ctx, 'deleted', id);
  });
}
