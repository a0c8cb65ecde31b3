import { setMaxListeners } from 'node:events';
import { and, isNull, lt } from 'drizzle-orm';
import type { Services } from '../../platform/context';
import { causeOf } from '../../platform/database/failures';
import { later } from '../../platform/later';
import { repeat, type Repeater } from '../../platform/repeat';
import { webhookDeliveries } from '../../schema/webhooks';
import { queueDeliveries, webhooksBehind } from './queueDeliveries';
import { sendDeliveries, webhooksWithWork } from './sendDeliveries';

const PAUSE_MS = 250;
const SWEEP_PAUSE_MS = 60 * 60_000;
const LOG_DAYS = 30;

async function sweepLog({ db, clock }: Services): Promise<void> {
  const isOld = lt(webhookDeliveries.createdAt, later(clock(), { days: -LOG_DAYS }));
  await db.delete(webhookDeliveries).where(and(isOld, isNull(webhookDeliveries.nextAttemptAt)));
}

/** Delivers webhooks from this process. All that it knows is in the database, so any number may run, or restart. */
export function runWebhooks(services: Services): Repeater {
  const report = (error: unknown): void => services.log.error({ err: causeOf(error) }, 'delivering webhooks failed');
  const stopping = new AbortController();
  const { signal } = stopping;
  // Every request that is under way listens to it.
  setMaxListeners(0, signal);
  /** Each webhook has a lane of its own, so that a slow receiver holds up no other. */
  const lanes = new Map<string, Promise<unknown>>();

  /** Webhooks take turns, so that one supplier's large import does not keep another's order waiting. */
  async function queue(): Promise<void> {
    for (let more = true; more && !signal.aborted;) {
      more = false;
      for (const id of await webhooksBehind(services))
        if (await queueDeliveries(services, id).catch(report)) more = true;
    }
  }

  async function openLanes(): Promise<void> {
    for (const id of await webhooksWithWork(services)) {
      if (lanes.has(id)) continue;
      const lane = sendDeliveries(services, id, signal).catch(report);
      lanes.set(
        id,
        lane.finally(() => lanes.delete(id)),
      );
    }
  }

  const jobs = [
    repeat(PAUSE_MS, queue, report),
    repeat(PAUSE_MS, openLanes, report),
    repeat(SWEEP_PAUSE_MS, () => sweepLog(services), report),
  ];
  return {
    async stop() {
      stopping.abort();
      await Promise.all(jobs.map((job) => job.stop()));
      await Promise.all(lanes.values());
    },
  };
}
