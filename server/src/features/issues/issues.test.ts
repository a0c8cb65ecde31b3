import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { link, newColleague, newOutlet, newPerson, newProduct, newSupplier } from '../../../test/cast';
import { newUpload } from '../../../test/images';
import { newKey } from '../../../test/keys';
import { listen } from '../../../test/listen';
import { fieldRefusal, refusal } from '../../../test/refusal';
import { useServer } from '../../../test/useServer';
import { startServer } from '../../startServer';

const server = useServer();

async function newThread() {
  const [supplier, outlet] = await Promise.all([newSupplier(server), newOutlet(server)]);
  const { id: linkId } = await link(supplier, outlet);
  const { id: issueId } = await outlet.ok('POST /issues', { supplierId: supplier.id, subject: 'Two cases short' });
  return { supplier, outlet, linkId, issueId, path: `/issues/${issueId}` };
}

async function chatAs(as, at = server) {
  const { socket, ...listener } = await listen(at, as);
  const heard = [];
  socket.on('message:new', ({ text }) => heard.push(text));
  socket.on('issue:closed', ({ issueId }) => heard.push(`closed ${issueId}`));
  const until = (last) => vi.waitUntil(() => heard.includes(last), { timeout: 30_000 });
  return { ...listener, socket, heard, until, send: (message) => socket.emitWithAck('message:send', message) };
}

test('either side opens an issue, about an order of theirs only', async () => {
  const { supplier, outlet } = await newThread();
  const other = await newOutlet(server);
  const lines = [{ productId: (await newProduct(supplier)).id, qty: 1 }];
  const order = await outlet.ok('POST /orders', { supplierId: supplier.id, lines });
  const open = (fields) => supplier.call('POST /issues', { subject: 'Late', orderId: order.id, ...fields });

  expect(await open({})).toMatchObject(fieldRefusal('/outletId', 'required'));
  expect(await open({ outletId: other.id })).toMatchObject(refusal(404, 'not-found'));
  await link(supplier, other);
  expect(await open({ outletId: other.id })).toMatchObject(fieldRefusal('/orderId', 'unknown-record'));
  const { body: issue } = await open({ outletId: outlet.id });
  expect(issue).toMatchObject({ status: 'open', orderNumber: order.number, preview: null, closedAt: null });
  expect((await outlet.ok(`GET /issues?orderId=${order.id}`)).items).toEqual([issue]);
  expect(await supplier.ok('GET /issues/counts')).toEqual({ open: 2 });
});

test('messages reach both businesses once and in order, and nobody else', async () => {
  const { supplier, outlet, issueId, path } = await newThread();
  const neighbour = await newOutlet(server);
  await link(supplier, neighbour);
  const [desk, shop, stranger] = await Promise.all([supplier, outlet, neighbour].map((as) => chatAs(as)));

  const first = { id: randomUUID(), issueId, text: 'One' };
  const [sent, resent] = await Promise.all([first, first, { issueId, text: 'Two' }].map(shop.send));
  expect(resent).toEqual(sent);
  expect((await outlet.call(`POST ${path}/messages`, { id: first.id, text: 'One' })).status).toBe(200);
  expect(await stranger.send({ issueId, text: 'Hello' })).toMatchObject({ error: { code: 'not-found' } });
  await supplier.ok(`POST ${path}/messages`, { text: 'Three' });
  await supplier.ok(`PATCH ${path}`, { status: 'closed' });
  const own = await neighbour.ok('POST /issues', { supplierId: supplier.id, subject: 'Mine' });
  await stranger.send({ issueId: own.id, text: 'Last' });

  await Promise.all([desk.until('Last'), stranger.until('Last'), shop.until(`closed ${issueId}`)]);
  expect(shop.heard).toEqual(['One', 'Two', 'Three', `closed ${issueId}`]);
  expect(desk.heard).toEqual([...shop.heard, 'Last']);
  expect(stranger.heard).toEqual(['Last']);
});

// The embedded database serves one process, so there the second server is the first.
test('a message sent through one server process is heard through another', async () => {
  const { supplier, outlet, issueId } = await newThread();
  const second = server.services.config.DATABASE_URL ? await startServer(server.services.config) : undefined;
  onTestFinished(() => second?.close());
  const [desk, shop] = await Promise.all([chatAs(supplier, second), chatAs(outlet)]);
  await shop.send({ issueId, text: 'Across' });
  await desk.send({ issueId, text: 'Back' });
  await Promise.all([desk.until('Back'), shop.until('Back')]);
  expect([desk.heard, shop.heard]).toEqual([
    ['Across', 'Back'],
    ['Across', 'Back'],
  ]);
});

test("an API key's socket hears and sends chat only within its scopes", async () => {
  const { supplier, outlet, issueId } = await newThread();
  const keys = [['issues:read', 'issues:write'], ['issues:read'], ['links:read']];
  const [writer, reader, other] = await Promise.all(
    keys.map(async (scopes) => chatAs(await newKey(server, supplier, scopes))),
  );
  expect(await reader.send({ issueId, text: 'No' })).toMatchObject({ error: { code: 'missing-scope' } });
  await writer.send({ issueId, text: 'From the back office' });
  await reader.until('From the back office');
  expect((await outlet.ok('GET /badges')).chat).toBe(1);
  await other.hears({ id: (await supplier.ok('POST /links', { name: 'Later' })).id });
  expect(other.heard).toEqual([]);
});

test('a malformed event is refused with its cause, and the socket goes on working', async () => {
  const { outlet, issueId } = await newThread();
  const { socket, send } = await chatAs(outlet);
  const breach = (pointer, rule) => ({ error: { code: 'invalid', errors: [{ pointer, rule }] } });

  expect(await send('text')).toMatchObject(breach('', 'wrong-type'));
  expect(await send({ text: 'Hi' })).toMatchObject(breach('/issueId', 'uuid'));
  expect(await send({ issueId, text: '  ' })).toMatchObject(breach('/text', 'required'));
  expect(await send({ issueId, text: 'x'.repeat(5001) })).toMatchObject(breach('/text', 'too-long'));
  expect(await send({ issueId, text: 'a\0' })).toMatchObject(breach('/text', 'bad-character'));
  expect(await socket.emitWithAck('message:edit')).toMatchObject({ error: { code: 'bad-request' } });
  const unasked = new Promise((resolve) => socket.on('refused', resolve).emit('message:send'));
  expect(await unasked).toMatchObject({ code: 'invalid' });
  expect(await send({ issueId, text: 'Hi' })).toMatchObject({ message: { timetoken: 1 } });

  const newcomer = await chatAs(await newPerson(server));
  expect(await newcomer.send({ issueId, text: 'Hi' })).toMatchObject({ error: { code: 'no-organization' } });
});

test('a socket whose token has expired cannot send, and is dropped', async () => {
  const { outlet, issueId } = await newThread();
  const { send, closed } = await chatAs(outlet);
  server.setTime(Date.now() + 3_600_000);
  onTestFinished(() => server.setTime());
  expect(await send({ issueId, text: 'Late' })).toMatchObject({ error: { code: 'not-signed-in' } });
  expect(await closed).toBe('io server disconnect');
});

test('a closed issue and an ended link refuse sends, and the thread stays readable in pages', async () => {
  const { supplier, outlet, linkId, issueId, path } = await newThread();
  const inputs = [1, 2, 3, 4, 5].map((n) => ({ id: randomUUID(), text: `Message ${n}` }));
  await Promise.all(inputs.map((input) => outlet.ok(`POST ${path}/messages`, input)));
  const second = await supplier.ok('POST /issues', { outletId: outlet.id, subject: 'Another' });

  expect(await outlet.call(`PATCH ${path}`, { status: 'closed' })).toMatchObject(refusal(403, 'forbidden'));
  const closed = await supplier.ok(`PATCH ${path}`, { status: 'closed' });
  expect(await supplier.ok(`PATCH ${path}`, { status: 'closed' })).toEqual(closed);
  const { send } = await chatAs(outlet);
  expect(await send({ issueId, text: 'More' })).toMatchObject({ error: { code: 'issue-closed' } });
  expect(await send({ issueId, ...inputs[0] })).toMatchObject({ message: inputs[0] });

  await outlet.ok(`PATCH /links/${linkId}`, { status: 'ended' });
  expect(await send({ issueId: second.id, text: 'More' })).toMatchObject({ error: { code: 'link-inactive' } });
  expect(await outlet.ok(`GET ${path}`)).toMatchObject({ messageCount: 5, isLinked: false });
  for (const as of [supplier, outlet]) {
    const newest = await as.ok(`GET ${path}/messages?limit=3`);
    const oldest = await as.ok(`GET ${path}/messages?limit=3&cursor=${newest.nextCursor}`);
    expect([...newest.items, ...oldest.items].map(({ timetoken }) => timetoken)).toEqual([5, 4, 3, 2, 1]);
  }
});

test('a photo opens to the other side once it is sent, and to no third business', async () => {
  const { supplier, outlet, path } = await newThread();
  const { url: imageUrl } = await newUpload(outlet, 'chat');
  expect(await supplier.call(`POST ${path}/messages`, { imageUrl })).toMatchObject(fieldRefusal('/imageUrl', 'upload'));
  expect(await outlet.ok(`POST ${path}/messages`, { imageUrl })).toMatchObject({ text: '', imageUrl });
  expect((await supplier.call(`GET ${imageUrl}`)).status).toBe(200);
  expect((await (await newSupplier(server)).call(`GET ${imageUrl}`)).status).toBe(404);
});

test("unread messages are the other side's, after each person's own marker", async () => {
  const { supplier, outlet, path } = await newThread();
  const clerk = await newColleague(server, supplier);
  for (const as of [outlet, supplier, outlet, outlet]) await as.ok(`POST ${path}/messages`, { text: 'Hello' });
  const newcomer = await newColleague(server, supplier);
  const unread = (...people) => Promise.all(people.map(async (as) => (await as.ok('GET /badges')).chat));
  expect(await unread(supplier, clerk, outlet, newcomer)).toEqual([3, 3, 1, 0]);

  for (const timetoken of [3, 1]) await supplier.ok(`POST ${path}/read`, { timetoken });
  await clerk.ok(`POST ${path}/read`, { timetoken: 99 });
  expect(await unread(supplier, clerk)).toEqual([1, 0]);
  await outlet.ok(`POST ${path}/messages`, { text: 'Still there?' });
  expect(await clerk.ok(`GET ${path}`)).toMatchObject({ unreadCount: 1, preview: 'Still there?' });
});
