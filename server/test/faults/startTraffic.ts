import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { link, newOutlet, newProduct, newSupplier } from '../cast';
import { formWith, plainImage } from '../images';

const PHONES = 3;
export const patiently = { timeout: 90_000, interval: 5 };

export async function newTrade(server) {
  const [supplier, outlet] = await Promise.all([newSupplier(server), newOutlet(server)]);
  await link(supplier, outlet);
  const products = await Promise.all([1, 2, 3].map(() => newProduct(supplier)));
  const linesOf = (fields) => products.map(({ id }) => ({ productId: id, ...fields }));
  return {
    supplier,
    outlet,
    photo: formWith(await plainImage(64, 64).png().toBuffer()),
    order: { supplierId: supplier.id, lines: linesOf({ qty: 2 }) },
    report: { supplierId: supplier.id, lines: linesOf({ qtyOnHand: 5 }) },
  };
}

/**
 * Phones that send orders, photos and reports without pause. As the app's outbox does, each sends a write again
 * after a 503 or a lost connection, and never once it is acknowledged.
 */
export function startTraffic({ outlet, photo, order, report }) {
  const traffic = { orders: [], uploads: [], reports: [], unavailable: 0, unanswered: 0, wrong: [] };
  let isStopping = false;
  let isAbandoned = false;
  onTestFinished(() => void (isStopping = isAbandoned = true));

  async function send(acknowledged, call, body) {
    while (!isAbandoned) {
      const answer = await outlet.call(call, body).catch((error) => {
        if (error instanceof TypeError) return null;
        throw error;
      });
      if (!answer) traffic.unanswered++;
      else if (answer.status === 503) traffic.unavailable++;
      else {
        (answer.status < 300 ? acknowledged : traffic.wrong).push(answer.body);
        return answer.body;
      }
      await sleep(50);
    }
  }

  const placeOrder = () => send(traffic.orders, 'POST /orders', { id: randomUUID(), ...order });
  async function sendReport() {
    const upload = await send(traffic.uploads, `POST /uploads?purpose=shelf&id=${randomUUID()}`, photo);
    await send(traffic.reports, 'POST /stock-reports', { id: randomUUID(), ...report, photoUrls: [upload?.url] });
  }
  const phones = [placeOrder, sendReport].flatMap((work) =>
    Array.from({ length: PHONES }, async () => {
      while (!isStopping) await work();
    }),
  );

  return Object.assign(traffic, {
    /** Waits for a further order, and some further reports. */
    async flows(reports = 1) {
      const [ordersBefore, reportsBefore] = [traffic.orders.length, traffic.reports.length];
      const hasMore = () => traffic.orders.length > ordersBefore && traffic.reports.length >= reportsBefore + reports;
      await vi.waitUntil(() => hasMore() || traffic.wrong.length > 0, patiently);
      expect(traffic.wrong).toEqual([]);
    },
    async stop() {
      isStopping = true;
      await Promise.all(phones);
    },
  });
}
