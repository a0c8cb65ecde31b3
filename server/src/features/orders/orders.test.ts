import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { link, newColleague, newOutlet, newProduct, newSupplier } from '../../../test/cast';
import { useServer } from '../../../test/useServer';

const server = useServer();
afterEach(() => server.setTime(undefined));

async function trade(supplierFields = {}, productFields = {}) {
  const supplier = await newSupplier(server, supplierFields);
  const outlet = await newOutlet(server);
  const { id: linkId } = await link(supplier, outlet);
  const product = await newProduct(supplier, productFields);
  const order = (fields = {}) => ({ supplierId: supplier.id, lines: [{ productId: product.id, qty: 3 }], ...fields });
  const place = (fields = {}) => outlet.ok('POST /orders', order(fields));
  return { supplier, outlet, linkId, product, order, place };
}

const move = (who, order, status, reason = undefined) =>
  who.call(`PATCH /orders/${order.id}/status`, { status, reason });

test('an order keeps its prices, and adds two lines of one product together', async () => {
  const { supplier, outlet, product, place } = await trade();
  const line = { productId: product.id, qty: 2 };
  const placed = await place({ lines: [line, line], note: 'Back door "B" \\ 1', requestedDate: '2020-01-31' });
  await supplier.ok(`PATCH /products/${product.id}`, { price: '99.00', name: 'Renamed' });

  expect(placed).toMatchObject({ number: '1001', status: 'submitted', total: '40.00', nextStatuses: ['cancelled'] });
  expect(placed.lines).toMatchObject([{ name: 'Test Product', unitPrice: '10.00', qty: 4, lineTotal: '40.00' }]);
  expect(await outlet.ok(`GET /orders/${placed.id}`)).toEqual(placed);
});

test('an id sent twice at once, again, and days later makes one order, one number and one event', async () => {
  const { supplier, outlet, product, order } = await trade();
  const body = order({ id: randomUUID() });
  const other = order({ id: randomUUID() });
  const answers = await Promise.all([body, body, other, body].map((one) => outlet.call('POST /orders', one)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201, 201]);

  await supplier.ok(`PATCH /products/${product.id}`, { archived: true });
  server.setTime(Date.now() + 5 * 86_400_000);
  await outlet.signInAgain();
  const late = await outlet.call('POST /orders', body);
  expect([late.status, late.body, late.body.events.length]).toEqual([200, answers[0].body, 1]);
  expect((await outlet.call('POST /orders', { ...body, note: 'other' })).body.code).toBe('id-reused');
  expect((await outlet.ok('GET /orders')).items).toHaveLength(2);
  const { rows } = await server.services.pool.query('select 1 from changes where record_id = $1', [body.id]);
  expect(rows).toHaveLength(1);
});

test('orders that arrive together each get their own answer', async () => {
  const { outlet, product, order } = await trade();
  const quantities = Array.from({ length: 40 }, (_, index) => index + 1);
  const bodies = quantities.map((qty) => order({ lines: [{ productId: qty % 5 ? product.id : randomUUID(), qty }] }));
  const answers = await Promise.all(bodies.map((body) => outlet.call('POST /orders', body)));
  expect(answers.map(({ body }) => body.total ?? body.code)).toEqual(
    quantities.map((qty) => (qty % 5 ? `${qty}0.00` : 'invalid')),
  );

  const numbers = (orders) => Object.fromEntries(orders.map(({ id, number }) => [id, number]));
  const placed = answers.filter(({ status }) => status === 201).map(({ body }) => body);
  expect(numbers((await outlet.ok('GET /orders')).items)).toEqual(numbers(placed));
});

test('a higher total or an archived product makes no order and leaves the id free', async () => {
  const { supplier, outlet, product, order } = await trade();
  const id = randomUUID();
  const dearer = await outlet.call('POST /orders', order({ id, expectedTotal: '29.99' }));
  expect(dearer.body).toMatchObject({
    status: 409,
    code: 'price-changed',
    total: '30.00',
    lines: [{ unitPrice: '10.00' }],
  });
  expect((await outlet.call('POST /orders', order({ id, expectedTotal: '31.00' }))).status).toBe(201);

  await supplier.ok(`PATCH /products/${product.id}`, { archived: true });
  const gone = await outlet.call('POST /orders', order());
  expect(gone.body).toMatchObject({ code: 'product-archived', archivedProductIds: [product.id] });
});

test('bad lines are refused by name', async () => {
  const { outlet, product, order } = await trade({}, { orderMultiple: 3 });
  const foreign = await newProduct(await newSupplier(server));
  const refusal = async (quantities, productId = product.id) => {
    const { body } = await outlet.call('POST /orders', order({ lines: quantities.map((qty) => ({ productId, qty })) }));
    return `${body.errors[0].pointer} ${body.errors[0].rule}`;
  };
  expect(await refusal([])).toBe('/lines too-few');
  expect(await refusal([0])).toBe('/lines/0/qty too-low');
  expect(await refusal([1.5])).toBe('/lines/0/qty whole-number');
  expect(await refusal([9999, 3])).toBe('/lines/0/qty too-high');
  expect(await refusal([4])).toBe('/lines/0/qty order-multiple');
  expect(await refusal([3], foreign.id)).toBe('/lines/0/productId unknown-record');
  expect(await refusal(Array(2001).fill(3))).toBe('/lines too-many');
});

test('an ended link takes no new order, and its open one can finish', async () => {
  const { supplier, outlet, linkId, order, place } = await trade();
  const placed = await place();
  await supplier.ok(`PATCH /links/${linkId}`, { status: 'ended' });
  expect((await outlet.call('POST /orders', order())).body.code).toBe('link-inactive');

  for (const status of ['confirmed', 'shipping', 'delivered']) await move(supplier, placed, status);
  const { events } = await outlet.ok(`GET /orders/${placed.id}`);
  expect(events.map(({ status }) => status)).toEqual(['submitted', 'confirmed', 'shipping', 'delivered']);
});

test('a status follows the table, and a rejection needs a reason', async () => {
  const { supplier, outlet, place } = await trade();
  const placed = await place();
  expect((await move(outlet, placed, 'confirmed')).status).toBe(403);
  expect((await move(supplier, placed, 'cancelled')).status).toBe(403);
  expect((await move(supplier, placed, 'delivered')).status).toBe(409);
  expect((await move(supplier, placed, 'submitted')).status).toBe(409);
  expect((await move(supplier, placed, 'rejected', ' ')).body.errors).toMatchObject([
    { pointer: '/reason', rule: 'required' },
  ]);
  expect((await move(supplier, placed, 'rejected', 'No van')).body).toMatchObject({
    rejectReason: 'No van',
    nextStatuses: [],
  });
});

test('of a confirmation and a cancellation that race, one wins', async () => {
  const { supplier, outlet, place } = await trade();
  const placed = await place();
  const answers = await Promise.all([move(supplier, placed, 'confirmed'), move(outlet, placed, 'cancelled')]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await outlet.ok(`GET /orders/${placed.id}`)).events).toHaveLength(2);
});

test("lists page, filter and count by the supplier's day", async () => {
  server.setTime('2030-03-31T16:59:00Z');
  const { supplier, outlet, place } = await trade(
    { currency: 'VND', timeZone: 'Asia/Ho_Chi_Minh' },
    { price: '12345' },
  );
  const first = await place();
  server.setTime('2030-03-31T17:00:00Z');
  for (let placed = 0; placed < 4; placed++) await place();
  await move(supplier, first, 'confirmed');
  expect(first).toMatchObject({ orderDate: '2030-03-31', total: '37035' });

  for (const who of [supplier, outlet]) {
    const numbers = async (query) => (await who.ok(`GET /orders?${query}`)).items.map(({ number }) => number);
    const { nextCursor } = await who.ok('GET /orders?limit=2');
    expect(await numbers(`cursor=${nextCursor}`)).toEqual(['1003', '1002', '1001']);
    expect(await numbers('to=2030-03-31')).toEqual(['1001']);
    expect(await numbers('status=confirmed,shipping')).toEqual(['1001']);
    expect(await numbers('q=1004')).toEqual(['1004']);
    expect(await numbers('q=TEST&from=2030-04-01')).toHaveLength(4);
    expect(await numbers('q=%25')).toEqual([]);
    expect(await who.ok('GET /orders/counts')).toEqual({ today: 4, submitted: 4, confirmed: 1, shipping: 0 });
    expect(await who.ok('GET /orders/counts?to=2030-03-31')).toMatchObject({ submitted: 0, confirmed: 1 });
    expect(await who.ok('GET /orders/counts?q=1004')).toMatchObject({ submitted: 1, confirmed: 0 });
  }
  for (const cursor of ['nonsense', Buffer.from('["x"]').toString('base64url')]) {
    expect((await supplier.call(`GET /orders?cursor=${cursor}`)).body.errors[0].rule).toBe('cursor');
  }
});

test('a supplier pages through its open orders by outlet', async () => {
  const { supplier, outlet, order, place } = await trade();
  const other = await newOutlet(server, { name: 'a first shop' });
  await link(supplier, other);
  for (let round = 0; round < 2; round++) {
    await place();
    await other.ok('POST /orders', order());
  }
  const first = await supplier.ok('GET /orders?sort=outlet&status=submitted&limit=3');
  const rest = await supplier.ok(`GET /orders?sort=outlet&status=submitted&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map(({ number }) => number)).toEqual(['1002', '1004', '1001', '1003']);

  for (const [who, query] of [
    [supplier, ''],
    [supplier, '&status=delivered'],
    [outlet, '&status=submitted'],
  ]) {
    expect((await who.call(`GET /orders?sort=outlet${query}`)).body.errors).toMatchObject([{ pointer: '/sort' }]);
  }
});

test('short confirmations and deliveries need a reason, and totals follow them', async () => {
  const { supplier, product, place } = await trade();
  const { id } = await place();
  const lower = async (status, qty, reason = undefined) =>
    (await supplier.call(`PATCH /orders/${id}/status`, { status, reason, lines: [{ productId: product.id, qty }] }))
      .body;
  expect((await lower('confirmed', 2)).errors[0].rule).toBe('required');
  expect((await lower('confirmed', 4, 'More')).errors[0].rule).toBe('not-lower');
  expect((await lower('confirmed', 0, 'None')).errors[0].rule).toBe('all-zero');
  expect(await lower('confirmed', 2, 'Low stock')).toMatchObject({ total: '20.00', orderedTotal: '30.00' });
  expect((await lower('shipping', 1, 'Why')).errors[0].rule).toBe('not-allowed');
  await move(supplier, { id }, 'shipping');
  const delivered = await lower('delivered', 1, 'Broken');
  expect(delivered).toMatchObject({ total: '10.00', lines: [{ qty: 3, confirmedQty: 2, deliveredQty: 1 }] });
  expect(await supplier.ok(`GET /orders/${id}`)).toEqual(delivered);
});

test('a batch gives a result for each order, can be tried dry, and can be sent again', async () => {
  const { supplier, outlet, place } = await trade();
  const [open, cancelled, foreign] = [await place(), await place(), await (await trade()).place()];
  await move(outlet, cancelled, 'cancelled');
  const items = [open, cancelled, foreign, { id: 'x' }].map(({ id }) => ({ id, status: 'confirmed' }));
  const send = async (dryRun) =>
    (await supplier.ok('POST /orders/status/batch', { items, dryRun })).results.map(
      (one) => one.error?.code ?? one.outcome,
    );
  const failures = ['status-conflict', 'not-found', 'invalid'];
  expect(await send(true)).toEqual(['updated', ...failures]);
  expect(await send(false)).toEqual(['updated', ...failures]);
  expect(await send(false)).toEqual(['unchanged', ...failures]);
});

test('a batch of several steps can be sent again, but not with other quantities', async () => {
  const { supplier, place } = await trade();
  const { id, lines } = await place();
  const [{ productId, qty }] = lines;
  const send = async (...items) =>
    (await supplier.ok('POST /orders/status/batch', { items: items.map((item) => ({ id, ...item })) })).results.map(
      ({ outcome, error }) => error?.detail ?? outcome,
    );
  const confirm = (units) => ({ status: 'confirmed', lines: [{ productId, qty: units }], reason: 'Short' });
  expect(await send(confirm(qty), { status: 'shipping' })).toEqual(['updated', 'updated']);
  expect(await send(confirm(qty), { status: 'shipping' })).toEqual(['unchanged', 'unchanged']);
  expect(await send(confirm(qty - 1))).toEqual(["The order's status is shipping. You can move it to delivered."]);
  await supplier.ok(`POST /orders/${id}/call-off`, { reason: 'Flood' });
  expect(await send(confirm(qty))).toEqual(["The order's status is cancelled. You cannot move it."]);
});

test("a delivery's time can be set back to the order's, and an admin can correct it or call an order off", async () => {
  server.setTime('2030-05-01T23:55:00Z');
  const { supplier, place } = await trade();
  const [first, second] = [await place(), await place()];
  expect((await supplier.call(`POST /orders/${second.id}/call-off`, { reason: 'Flood' })).status).toBe(409);
  for (const status of ['confirmed', 'shipping'])
    for (const order of [first, second]) await move(supplier, order, status);
  expect((await supplier.ok(`POST /orders/${second.id}/call-off`, { reason: 'Flood' })).events.at(-1)).toMatchObject({
    status: 'cancelled',
    bySide: 'supplier',
    reason: 'Flood',
  });

  server.setTime('2030-05-02T00:05:00Z');
  const deliver = (at) => supplier.call(`PATCH /orders/${first.id}/status`, { status: 'delivered', at });
  for (const at of ['2030-05-01T23:54:00Z', '2030-05-03T00:00:00Z']) expect((await deliver(at)).status).toBe(422);
  expect((await deliver('2030-05-02T00:01:00Z')).body.deliveredAt).toBe('2030-05-02T00:01:00.000Z');
  await supplier.ok(`PATCH /orders/${first.id}`, { deliveredAt: '2030-05-01T23:58:00Z' });
  const { rows } = await server.services.pool.query(
    'select qty, delivered_on::text from sell_in where source_id = $1',
    [first.id],
  );
  expect(rows).toEqual([{ qty: 3, delivered_on: '2030-05-01' }]);
});

test('a phoned-in order is marked, and a minimum order says what is missing', async () => {
  const { supplier, outlet, order } = await trade();
  const { id } = await supplier.ok('POST /orders', order({ supplierId: undefined, outletId: outlet.id }));
  expect(await outlet.ok(`GET /orders/${id}`)).toMatchObject({ enteredBySupplier: true, outletName: 'Test Outlet' });

  await supplier.ok(`PATCH /organizations/${supplier.id}`, { minOrderTotal: '42.5' });
  const { body } = await outlet.call('POST /orders', order());
  expect(body).toMatchObject({ code: 'below-minimum', params: { minimum: '42.50', missing: '12.50' } });
});

async function listen(token) {
  const socket = io(server.url, { transports: ['websocket'], auth: { token }, forceNew: true, reconnection: false });
  onTestFinished(() => void socket.close());
  const orders = [];
  socket.on('changes', (events) => orders.push(...events.filter(({ kind }) => kind === 'order')));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return { socket, orders };
}

test('sockets tell the two sides of an order and nobody else, and drop a removed member', async () => {
  const [ours, theirs] = [await trade(), await trade()];
  const clerk = await newColleague(server, ours.supplier);
  const [desk, shop, rival] = await Promise.all(
    [clerk, ours.outlet, theirs.supplier].map((who) => listen(who.accessToken)),
  );
  await expect(listen('forged')).rejects.toThrow('not-signed-in');

  const placed = await ours.place();
  await move(clerk, placed, 'confirmed');
  const later = await theirs.place();
  const patience = { timeout: 15_000 };
  for (const { orders } of [desk, shop]) {
    await expect.poll(() => orders.map(({ notice }) => notice.status), patience).toEqual(['submitted', 'confirmed']);
  }
  await expect.poll(() => rival.orders.map(({ id }) => id), patience).toEqual([later.id]);

  await ours.supplier.ok(`DELETE /members/${(await clerk.ok('GET /me')).user.id}`);
  await expect.poll(() => desk.socket.connected, patience).toBe(false);
});
