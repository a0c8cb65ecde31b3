import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import journal from '../../server/migrations/meta/_journal.json';
import { callsTo } from '../../server/test/callsTo';
import { link, newOutlet, newProduct, newSupplier } from '../../server/test/cast';
import { listen } from '../../server/test/listen';
import { scratchDatabase } from '../../server/test/scratch';
import { ALLOW_LOOPBACK, startReceiver } from '../../server/test/startReceiver';
import { bundledCommand, bundleServer } from '../package/bundleServer';
import { launchServer } from '../support/launchServer';

if (!process.env.TEST_DATABASE_URL) throw new Error('Set TEST_DATABASE_URL to a PostgreSQL server.');

const eventually = (check) => vi.waitFor(check, { timeout: 60_000 });
const times = (length, work) => Promise.all(Array.from({ length }, (_, index) => work(index)));
const idsOf = (records) => records.map(({ id }) => id).sort();

async function launch(DATABASE_URL) {
  const process = await launchServer({ DATABASE_URL, ...ALLOW_LOOPBACK }, [bundledCommand]);
  onTestFinished(process.stop);
  return { ...process, ...callsTo(() => process.url) };
}

async function listenTo(server, as) {
  const { socket, events } = await listen(server, as);
  const texts = [];
  socket.on('message:new', ({ text }) => texts.push(text));
  const orders = (action) => idsOf(events.filter((event) => event.kind === 'order' && event.action === action));
  return { socket, texts, orders };
}

test('two processes on one PostgreSQL act as one server, and killing either loses nothing', async () => {
  const url = await scratchDatabase();
  await bundleServer();
  const servers = await times(2, () => launch(url));
  const [first, second] = servers;
  const database = new pg.Client(url);
  await database.connect();
  onTestFinished(() => database.end());
  expect((await database.query('select from drizzle.__drizzle_migrations')).rowCount).toBe(journal.entries.length);

  const [supplier, outlet] = await Promise.all([newSupplier(first), newOutlet(second)]);
  await link(supplier, outlet);
  const lines = [{ productId: (await newProduct(supplier)).id, qty: 1 }];
  const newOrder = () => ({ id: randomUUID(), supplierId: supplier.id, lines });
  const receiver = await startReceiver();
  onTestFinished(receiver.close);
  await supplier.ok('POST /webhooks', { url: receiver.url, eventTypes: ['order.created'] });
  const hooked = () => idsOf(receiver.received.map(({ event }) => event.data));
  const undelivered = async () =>
    (await database.query('select from webhook_deliveries where next_attempt_at is not null')).rowCount;

  // Orders and chat go in through both processes, and each is heard once on both.
  const listeners = await Promise.all([listenTo(first, supplier), listenTo(second, outlet)]);
  const orders = await times(30, (n) => servers[n % 2].ok(outlet.accessToken, 'POST /orders', newOrder()));
  await times(30, (n) =>
    servers[(n + 1) % 2].ok(supplier.accessToken, `PATCH /orders/${orders[n].id}/status`, { status: 'confirmed' }),
  );
  const { id: issueId } = await outlet.ok('POST /issues', { supplierId: supplier.id, subject: 'Late' });
  const texts = ['One', 'Two', 'Three', 'Four'];
  for (const [n, text] of texts.entries()) await listeners[n % 2].socket.emitWithAck('message:send', { issueId, text });
  for (const listener of listeners) {
    await eventually(() => expect(listener.texts).toEqual(texts));
    await eventually(() => expect(listener.orders('updated')).toEqual(idsOf(orders)));
    expect(listener.orders('created')).toEqual(idsOf(orders));
  }
  await eventually(async () => expect([new Set(hooked()).size, await undelivered()]).toEqual([orders.length, 0]));
  expect(hooked()).toEqual(idsOf(orders));

  // Each is killed amid orders. What gets no answer is sent again to the other, as a phone's outbox would.
  for (const [victim, survivor] of [servers, servers.toReversed()]) {
    const desk = await listenTo(survivor, supplier);
    const place = (server, order) => server.ok(outlet.accessToken, 'POST /orders', order);
    const batch = Array.from({ length: 40 }, newOrder);
    const tries = batch.map((order) => place(victim, order));
    const answers = Promise.allSettled(tries);
    await Promise.any(tries);
    await victim.kill('SIGKILL');
    for (const [n, { value }] of (await answers).entries()) orders.push(value ?? (await place(survivor, batch[n])));
    await eventually(() =>
      expect(desk.orders('created').filter((id) => idsOf(batch).includes(id))).toEqual(idsOf(batch)),
    );

    // A delivery that the dead process had taken falls due again when its lease ends, which this brings forward.
    await database.query('update webhook_deliveries set next_attempt_at = now() where next_attempt_at > now()');
    await eventually(() => expect([...new Set(hooked())]).toEqual(idsOf(orders)));
    await victim.start();
  }
  const { items } = await supplier.ok('GET /orders?limit=500');
  const numbered = (list) => list.map(({ id, number }) => `${id} ${number}`).sort();
  expect(numbered(items)).toEqual(numbered(orders));
  expect(new Set(receiver.received.map(({ headers }) => headers['webhook-id'])).size).toBe(orders.length);
});
