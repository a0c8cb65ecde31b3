import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { listen } from '../listen';
import { ALLOW_LOOPBACK, startReceiver } from '../startReceiver';
import { expectKept, idsOf } from './expectKept';
import { isLong } from './isLong';
import { newTrade, patiently, startTraffic } from './startTraffic';
import { useProcess } from './useProcess';

const server = useProcess(ALLOW_LOOPBACK);
const KILLS = isLong ? 50 : 3;
const OUTAGES = isLong ? 10 : 1;
const unavailable = { status: 503, body: { code: 'unavailable' } };

test(`after ${KILLS} kills, every acknowledged write is there once and whole`, async () => {
  const trade = await newTrade(server);
  const traffic = startTraffic(trade);
  for (let kill = 0; kill < KILLS; kill++) {
    await traffic.flows(1 + (kill % 5));
    await server.process.kill('SIGKILL');
    await server.process.start();
  }
  await traffic.stop();
  expect(traffic.unanswered).toBeGreaterThanOrEqual(KILLS);
  await expectKept(trade, traffic);
});

/** Breaks something under load, and mends it. The one process must come back by itself, with its sockets and webhooks. */
async function survives({ begin, end, meanwhile }) {
  const trade = await newTrade(server);
  const { supplier, outlet } = trade;
  const receiver = await startReceiver();
  onTestFinished(receiver.close);
  const webhook = await supplier.ok('POST /webhooks', { url: receiver.url, eventTypes: ['order.created'] });
  const issue = await outlet.ok('POST /issues', { supplierId: supplier.id, subject: 'Late delivery' });
  const { socket, events } = await listen(server, supplier);
  const chat = () => socket.emitWithAck('message:send', { id: randomUUID(), issueId: issue.id, text: 'On its way' });

  const traffic = startTraffic(trade);
  for (let outage = 0; outage < OUTAGES; outage++) {
    await traffic.flows(2);
    const enough = traffic.unavailable + 12;
    await begin();
    try {
      await vi.waitUntil(() => traffic.unavailable >= enough || traffic.wrong.length > 0, patiently);
      await meanwhile?.({ ...trade, chat });
    } finally {
      await end();
    }
  }
  await traffic.flows(2);
  await traffic.stop();
  expect(traffic.unanswered).toBe(0);
  await expectKept(trade, traffic);

  expect(await chat()).toHaveProperty('message');
  const placed = idsOf(traffic.orders);
  await vi.waitFor(() => expect(idsOf(events.filter(({ kind }) => kind === 'order'))).toEqual(placed), patiently);
  // A delivery whose outcome could not be written down is sent again.
  const delivered = () => [...new Set(receiver.received.map(({ event }) => event.data.id))].sort();
  await vi.waitFor(() => expect(delivered()).toEqual(placed), patiently);
  await supplier.ok(`DELETE /webhooks/${webhook.id}`);
}

async function refusesWrites({ outlet, order, chat }) {
  expect(await outlet.call('POST /orders', order)).toMatchObject(unavailable);
  expect(await chat()).toMatchObject({ error: { code: 'unavailable' } });
}

test('while the photo store refuses writes, photos get 503 and the rest goes on', () => {
  const folder = join(server.dataDir, 'files');
  // A link to nowhere refuses even root, and a rename swaps one link for another with no moment between.
  const pointAt = (target) => {
    symlinkSync(target, `${folder}.next`);
    renameSync(`${folder}.next`, folder);
  };
  mkdirSync(folder, { recursive: true });
  renameSync(folder, `${folder}.real`);
  pointAt(`${folder}.real`);
  return survives({
    begin: () => pointAt(`${folder}.nowhere`),
    meanwhile: async ({ chat }) => expect(await chat()).toHaveProperty('message'),
    end: () => pointAt(`${folder}.real`),
  });
});

async function connect() {
  const client = new pg.Client(server.database.url);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

const END_OTHER_CONNECTIONS = `select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`;

if (process.env.TEST_DATABASE_URL) {
  describe('PostgreSQL', () => {
    test('while it is away, callers get 503', () =>
      survives({
        begin: server.relay.cut,
        async meanwhile(trade) {
          await refusesWrites(trade);
          expect(await server.call(null, 'GET /health')).toMatchObject(unavailable);
          await expect(listen(server, trade.outlet)).rejects.toThrow('unavailable');
        },
        end: server.relay.mend,
      }));

    test('while it ends its connections and takes no writes, callers get 503', async () => {
      const client = await connect();
      const setReadOnly = async (value) => {
        await client.query(`alter database ${client.database} set default_transaction_read_only = ${value}`);
        await client.query(END_OTHER_CONNECTIONS);
      };
      await survives({ begin: () => setReadOnly(true), meanwhile: refusesWrites, end: () => setReadOnly(false) });
    });

    test('a long wait for a lock and a deadlock are 503, and leave nothing behind', async () => {
      const [{ supplier }, client] = await Promise.all([newTrade(server), connect()]);
      const create = () => supplier.call('POST /categories', { name: 'Drinks' });
      await client.query("set deadlock_timeout = '1min'; begin; lock table changes");
      expect(await create()).toMatchObject(unavailable);

      const answer = create();
      const hasRow = "select from pg_locks where relation = 'categories'::regclass and mode = 'RowExclusiveLock'";
      await vi.waitUntil(async () => (await client.query(hasRow)).rowCount, patiently);
      await client.query('lock table categories; rollback');
      expect(await answer).toMatchObject(unavailable);
      expect((await create()).status).toBe(201);
    });
  });
} else if (process.platform === 'linux') {
  test("while the embedded database's disk refuses writes, callers get 503", () => {
    const limitFileSize = (bytes) => execFileSync('prlimit', [`--pid=${server.process.pid}`, `--fsize=${bytes}:`]);
    return survives({
      begin: () => limitFileSize(0),
      async meanwhile(trade) {
        await refusesWrites(trade);
        // The database must also get over a restart that fails.
        const logged = server.log.length;
        await vi.waitUntil(() => server.log.includes('could not start again', logged), patiently);
      },
      end: () => limitFileSize('unlimited'),
    });
  });
}
