import { and, eq, ne } from 'drizzle-orm';
import { inTransaction, type Context, type Services } from '../../platform/context';
import { logChange } from '../../platform/logChange';
import { webhookDeliveries, webhooks } from '../../schema/webhooks';
import { nextTry } from './nextTry';
import { post, type Answer } from './post';
import { signedHeaders, type DeliveryRow, type WebhookRow } from './signing';

const ATTEMPTS_KEPT = 50;
const GONE = 410;

type Progress = Pick<DeliveryRow, 'status' | 'nextAttemptAt'>;

/** A delivery that is over stays as it is when a resend fails. A test event is tried once. */
function progressOf(delivery: DeliveryRow, { outcome, retryAfter }: Answer, now: Date): Progress {
  if (outcome === 'accepted') return { status: 'delivered', nextAttemptAt: null };
  if (delivery.status !== 'pending') return { status: delivery.status, nextAttemptAt: null };
  const tries = delivery.attempts.map(({ at }) => at);
  const nextAttemptAt = delivery.type === 'webhook.test' ? null : nextTry({ tries, now, retryAfter });
  return { status: nextAttemptAt ? 'pending' : 'failed', nextAttemptAt };
}

/** By the Standard Webhooks specification, a receiver that answers 410 wants no more. */
async function noteHealth(ctx: Context<null>, { id, supplierId, url }: WebhookRow, answer: Answer): Promise<void> {
  const isThis = and(eq(webhooks.id, id), eq(webhooks.url, url));
  const failing = answer.outcome !== 'accepted';
  await ctx.db
    .update(webhooks)
    .set({ failing, version: webhooks.version })
    .where(and(isThis, ne(webhooks.failing, failing)));
  if (answer.httpStatus !== GONE) return;
  await inTransaction(ctx, async (inner) => {
    const pause = inner.db.update(webhooks).set({ paused: true });
    const paused = await pause.where(and(isThis, eq(webhooks.paused, false))).returning();
    if (paused.length > 0) await logChange(inner, { kind: 'webhook', action: 'updated', recordId: id, supplierId });
  });
}

/** Sends a delivery once, with no database connection held meanwhile, and writes down how it went. */
export async function attemptDelivery(
  services: Services,
  webhook: WebhookRow,
  delivery: DeliveryRow,
  signal?: AbortSignal,
): Promise<void> {
  const sentAt = services.clock();
  const started = performance.now();
  const headers = signedHeaders(webhook, delivery, sentAt);
  const allowed = services.config.WEBHOOK_ALLOW;
  const answer = await post({ url: webhook.url, headers, body: delivery.body, allowed, signal });
  const { outcome, httpStatus } = answer;
  const attempt = {
    at: sentAt.toISOString(),
    outcome,
    httpStatus,
    durationMs: Math.round(performance.now() - started),
  };

  const ctx = { services, db: services.db, now: services.clock(), caller: null };
  await noteHealth(ctx, webhook, answer);
  await inTransaction(ctx, async ({ db, now }) => {
    const isThis = eq(webhookDeliveries.id, delivery.id);
    const [latest] = await db.select().from(webhookDeliveries).where(isThis).for('update');
    if (!latest) return;
    // The first try is always kept, since the three days count from it.
    const attempts = [...latest.attempts.slice(0, ATTEMPTS_KEPT - 1), attempt];
    await db
      .update(webhookDeliveries)
      .set({ attempts, ...progressOf({ ...latest, attempts }, answer, now) })
      .where(isThis);
  });
}
