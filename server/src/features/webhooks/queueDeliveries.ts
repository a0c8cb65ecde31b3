import { kindOf, scopeToRead } from '@sro/domain/feed/eventTypes';
import { and, eq, gt, max, sql } from 'drizzle-orm';
import type { Member, Services } from '../../platform/context';
import { found } from '../../platform/Refusal';
import { changes } from '../../schema/changes';
import { organizationColumns, organizations } from '../../schema/organizations';
import { webhookDeliveries, webhooks } from '../../schema/webhooks';
import { readEntries } from '../feed/readEntries';
import { isRunning } from './isRunning';
import { newDelivery } from './newDelivery';
import type { WebhookRow } from './signing';

const CHANGES_A_TURN = 200;

/** Records are read as by a key that can only read them, so that no invite code leaves in a webhook. */
function readerFor({ id, eventTypes }: WebhookRow, organization: Member['organization']): Member {
  const scopes = eventTypes.map((type) => scopeToRead(kindOf(type)));
  const nobody = { userId: id, sessionId: id, name: '', identifier: '' };
  return { ...nobody, organization, orgId: organization.id, side: 'supplier', role: 'staff', scopes };
}

export async function webhooksBehind({ db }: Services): Promise<string[]> {
  const latest = db
    .select({ position: max(changes.position) })
    .from(changes)
    .where(eq(changes.supplierId, webhooks.supplierId));
  const rows = await db
    .select({ id: webhooks.id })
    .from(webhooks)
    .where(and(isRunning, gt(sql`(${latest})`, webhooks.position)));
  return rows.map(({ id }) => id);
}

/**
 * Turns a webhook's next changes into deliveries, and moves its position in the same transaction, so that each is
 * made once. A webhook that another process holds is passed over. Gives whether more may be waiting.
 */
export function queueDeliveries(services: Services, id: string): Promise<boolean> {
  return services.db.transaction(async (db) => {
    const isThis = eq(webhooks.id, id);
    const [webhook] = await db.select().from(webhooks).where(isThis).for('no key update', { skipLocked: true });
    if (!webhook) return false;
    const supplier = db.select(organizationColumns).from(organizations).where(eq(organizations.id, webhook.supplierId));
    const ctx = { services, db, now: services.clock(), caller: readerFor(webhook, found(await supplier)) };
    const stretch = { after: webhook.position, types: webhook.eventTypes, limit: CHANGES_A_TURN };
    const { entries, position } = await readEntries(ctx, stretch);
    if (entries.length > 0)
      await db.insert(webhookDeliveries).values(entries.map((entry) => newDelivery(webhook, entry, ctx.now)));
    await db.update(webhooks).set({ position, version: webhooks.version }).where(isThis);
    return entries.length === CHANGES_A_TURN;
  });
}
