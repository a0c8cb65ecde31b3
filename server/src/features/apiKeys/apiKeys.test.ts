import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { link, newOutlet, newProduct, newSupplier } from '../../../test/cast';
import { formWith, plainImage } from '../../../test/images';
import { newKey } from '../../../test/keys';
import { listen } from '../../../test/listen';
import { fieldRefusal, refusal } from '../../../test/refusal';
import { useServer } from '../../../test/useServer';

const server = useServer();

async function trade() {
  const [supplier, outlet] = await Promise.all([newSupplier(server), newOutlet(server, { name: 'Corner Shop' })]);
  await link(supplier, outlet);
  const product = await newProduct(supplier);
  const order = () =>
    outlet.ok('POST /orders', { supplierId: supplier.id, lines: [{ productId: product.id, qty: 1 }] });
  return { supplier, outlet, product, order };
}

test('a key is shown once and stored only as a hash', async () => {
  const supplier = await newSupplier(server);
  const input = { id: randomUUID(), name: 'Accounts', scopes: ['orders:read'] };
  const make = (fields) => supplier.call('POST /api-keys', { ...input, ...fields });
  expect(await make({ scopes: [] })).toMatchObject(fieldRefusal('/scopes', 'too-few'));
  expect(await make({ scopes: ['people:write'] })).toMatchObject(fieldRefusal('/scopes/0', 'one-of'));

  const { key } = (await make({})).body;
  expect(await make({})).toMatchObject({ status: 200, body: { key: null, ending: key.slice(-4) } });
  const { rows } = await server.services.pool.query('select * from api_keys');
  expect(JSON.stringify([rows, await supplier.ok('GET /api-keys')])).not.toContain(key.slice(4, 30));
  expect((await server.call(key, 'GET /orders')).status).toBe(200);
  expect(await server.call(`${key}0`, 'GET /orders')).toMatchObject(refusal(401, 'not-signed-in'));
});

test("a key's last use is noted once a minute", async () => {
  const supplier = await newSupplier(server);
  const key = await newKey(server, supplier);
  const lastUse = async () => (await supplier.ok(`GET /api-keys/${key.keyId}`)).lastUsedAt;
  expect(await lastUse()).toBeNull();

  onTestFinished(() => server.setTime(undefined));
  const noted = [];
  for (const time of ['08:00:00', '08:00:59', '08:01:00']) {
    server.setTime(`2020-01-01T${time}Z`);
    await key.ok('GET /orders');
    noted.push((await lastUse()).slice(11, 19));
  }
  expect(noted).toEqual(['08:00:00', '08:00:00', '08:01:00']);
});

test('a key works within its scopes, and the timeline and the audit trail name it', async () => {
  const { supplier, outlet, order } = await trade();
  const { id, number } = await order();
  const key = await newKey(server, supplier, ['orders:write', 'products:write', 'links:write'], 'Warehouse');

  const { events } = await key.ok(`PATCH /orders/${id}/status`, { status: 'confirmed' });
  expect(events.at(-1)).toMatchObject({ byUser: key.keyId, byName: 'Warehouse' });
  expect(await key.call('GET /orders')).toMatchObject({ status: 403, body: { params: { scope: 'orders:read' } } });
  const { url } = await key.ok('POST /uploads?purpose=product', formWith(await plainImage().png().toBuffer()));
  await newProduct(key, { name: 'Tea', imageUrls: [url] });
  expect((await key.ok('POST /links', { name: 'Kiosk' })).inviteCode).toHaveLength(10);
  await supplier.ok(`DELETE /api-keys/${key.keyId}`);

  const trail = async (query) =>
    (await supplier.ok(`GET /audit-trail?${query}`)).items.map(
      ({ by, action, kind, label, status }) => `${by.kind} ${by.name}: ${kind} ${label} ${status ?? action}`,
    );
  expect(await trail('limit=6')).toEqual([
    'person Test Person: apiKey Warehouse deleted',
    'key Warehouse: link Kiosk created',
    'key Warehouse: product Tea created',
    `key Warehouse: order ${number} confirmed`,
    'person Test Person: apiKey Warehouse created',
    `outlet Corner Shop: order ${number} submitted`,
  ]);
  expect(await trail(`byId=${key.keyId}`)).toHaveLength(3);
  expect(await trail(`recordId=${id}`)).toHaveLength(2);
  expect(await trail(`kind=order&byId=${outlet.id}`)).toHaveLength(1);
});

test("a key's socket hears only its scopes, and revoking ends it and the next request", async () => {
  const { supplier, order } = await trade();
  const key = await newKey(server, supplier, ['orders:read']);
  const socket = await listen(server, key);
  await newProduct(supplier);
  const { id } = await order();
  await socket.hears({ id });
  expect(socket.events.map(({ kind }) => kind)).toEqual(['order']);

  await supplier.ok(`DELETE /api-keys/${key.keyId}`);
  expect(await key.call('GET /orders')).toMatchObject(refusal(401, 'not-signed-in'));
  await socket.closed;
  expect((await supplier.ok('GET /api-keys')).items).toEqual([]);
});

test('an order takes a back-office id, by which it is found and moved, and which the outlet never sees', async () => {
  const { supplier, outlet, order } = await trade();
  const [first, second] = [await order(), await order()];
  const key = await newKey(server, supplier, ['orders:read', 'orders:write']);
  const tag = ({ id }, externalId, headers?) => key.call(`PATCH /orders/${id}`, { externalId }, headers);

  expect(await tag(first, 'SO-1', { 'if-match': '"1"' })).toMatchObject({ status: 200, body: { version: 2 } });
  expect(await tag(first, 'SO-1')).toMatchObject({ status: 200, body: { version: 2 } });
  expect(await tag(first, 'SO-9', { 'if-match': '"1"' })).toMatchObject(refusal(412, 'stale'));
  expect(await tag(second, 'SO-1')).toMatchObject(refusal(409, 'external-id-taken'));
  expect(await key.call(`PATCH /orders/${first.id}`, { deliveredAt: first.createdAt })).toMatchObject({ status: 403 });
  expect((await key.ok('GET /orders?externalId=SO-1')).items).toMatchObject([{ id: first.id, externalId: 'SO-1' }]);
  expect((await outlet.ok(`GET /orders/${first.id}`)).externalId).toBeNull();
  expect(await outlet.call('GET /orders?externalId=SO-1')).toMatchObject(fieldRefusal('/externalId', 'not-allowed'));

  const names = [{ externalId: 'SO-1' }, { id: second.id, externalId: 'SO-1' }, { id: second.id, externalId: 'SO-2' }];
  const items = [...names, { externalId: 'SO-3' }, {}].map((name) => ({ ...name, status: 'confirmed' }));
  const send = async () =>
    (await key.ok('POST /orders/status/batch', { items })).results.map(({ outcome, error }) => error?.code ?? outcome);
  expect(await send()).toEqual(['updated', 'external-id-taken', 'updated', 'not-found', 'invalid']);
  expect(await send()).toEqual(['unchanged', 'external-id-taken', 'unchanged', 'not-found', 'invalid']);
});

test("a program's usual mistakes are refused with their cause, and write nothing", async () => {
  const key = await newKey(server, await newSupplier(server));
  const batch = { items: [{ sku: 'TEA', name: 'Tea', price: '2.50' }] };
  const told = async (answer) => {
    const { errors, detail, title } = (await answer).body;
    return errors?.map((error) => error.detail).join() ?? detail ?? title;
  };
  expect(await told(key.call('POST /products/batch?dryRun=true', batch))).toBe('Unknown field: ?dryRun.');
  expect(await told(key.call('GET /products?external_id=P-1'))).toBe('Unknown field: ?external_id.');
  expect(await told(key.call('POST /products/batch', batch, { 'content-type': 'text/plain' }))).toContain(
    'application/json',
  );
  expect(await told(key.call('POST /products', { ...batch.items[0], unit: null }))).toContain('cannot be null');
  expect(await told(key.call('GET /orders?from=soon'))).toBe('Use a date written as YYYY-MM-DD.');
  expect(await told(key.call('PUT /products/batch', batch))).toContain('No call has the method PUT');
  expect(await told(key.call('GET /api-keys'))).toContain('No API key may');
  expect(await told(server.call(`${key.accessToken}0`, 'GET /products'))).toContain('mistyped, expired or revoked');
  expect((await key.ok('GET /products')).items).toEqual([]);
});
