import { and, eq, exists, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Services } from '../../platform/context';
import { webhookDeliveries, webhooks } from '../../schema/webhooks';
import { attemptDelivery } from './attemptDelivery';
import { isRunning } from './isRunning';
import { ANSWER_WITHIN_MS } from './post';
import type { DeliveryRow } from './signing';

const AT_ONCE = 8;
/** If the process that took a delivery dies, it falls due again after this. */
const LEASE_MS = 2 * ANSWER_WITHIN_MS;

const isDue = ({ clock }: Services): SQL => lte(webhookDeliveries.nextAttemptAt, clock().toISOString());

export async function webhooksWithWork(services: Services): Promise<string[]> {
  const { db } = services;
  const due = db
    .select({ one: sql`1` })
    .from(webhookDeliveries)
    .where(and(eq(webhookDeliveries.webhookId, webhooks.id), isDue(services)));
  const rows = await db
    .select({ id: webhooks.id })
    .from(webhooks)
    .where(and(isRunning, exists(due)));
  return rows.map(({ id }) => id);
}

function takeDue(services: Services, webhookId: string): Promise<DeliveryRow[]> {
  const { db, clock } = services;
  const due = db.$with('due').as(
    db
      .select({ id: webhookDeliveries.id })
      .from(webhookDeliveries)
      .where(and(eq(webhookDeliveries.webhookId, webhookId), isDue(services)))
      .orderBy(webhookDeliveries.nextAttemptAt, webhookDeliveries.id)
      .limit(AT_ONCE)
      .for('update', { skipLocked: true }),
  );
  return db
    .with(due)
    .update(webhookDeliveries)
    .set({ nextAttemptAt: new Date(clock().getTime() + LEASE_MS).toISOString() })
    .where(inArray(webhookDeliveries.id, db.select().from(due)))
    .returning();
}

/** Sends what is due to one webhook, a few at a time, until nothing is or the signal says to stop. */
export async function sendDeliveries(services: Services, id: string, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const [webhook] = await services.db
      .select()
      .from(webhooks)
      .where(and(eq(webhooks.id, id), isRunning));
    if (!webhook) return;
    const taken = await takeDue(services, id);
    if (taken.length === 0) return;
    await Promise.all(taken.map((delivery) => attemptDelivery(services, webhook, delivery, signal)));
  }
}
