import { promisify } from 'node:util';
import { Webhook as Verifier } from 'standardwebhooks';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { link, newOutlet, newProduct, newSupplier } from '../../../test/cast';
import { newKey } from '../../../test/keys';
import { fieldRefusal, refusal } from '../../../test/refusal';
import { ALLOW_LOOPBACK, startReceiver } from '../../../test/startReceiver';
import { useServer } from '../../../test/useServer';
import { later } from '../../platform/later';
import { ClosedAddress, guardedLookup } from './guardedLookup';
import { nextTry } from './nextTry';
import { post } from './post';
import { queueDeliveries } from './queueDeliveries';
import { sendDeliveries } from './sendDeliveries';

const server = useServer(ALLOW_LOOPBACK);
afterEach(async () => {
  server.setTime(undefined);
  await server.services.pool.query('delete from webhooks');
});

const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });

async function subscribe(as, { status = 204, eventTypes = ['product.created'] } = {}) {
  const receiver = await startReceiver(status);
  onTestFinished(receiver.close);
  const { id, secret } = await as.ok('POST /webhooks', { url: receiver.url, eventTypes });
  const log = async () => (await as.ok(`GET /webhooks/${id}/deliveries`)).items;
  return {
    ...{ id, secret, receiver, log },
    gets: (count) => eventually(() => expect(receiver.received).toHaveLength(count)),
    logs: (deliveries) => eventually(async () => expect(await log()).toMatchObject(deliveries)),
  };
}

const verify = (secret, { body, headers }) => new Verifier(secret).verify(body, headers);

test("the chosen events arrive signed, as the feed gives them, and none of another supplier's", async () => {
  const [supplier, rival, outlet] = await Promise.all([newSupplier(server), newSupplier(server), newOutlet(server)]);
  async function order(from) {
    await link(from, outlet);
    const { id: productId } = await newProduct(from, { name: 'Trà sữa' });
    return outlet.ok('POST /orders', { supplierId: from.id, lines: [{ productId, qty: 1 }] });
  }
  await supplier.ok('POST /links', { name: 'Before the webhook' });
  const hook = await subscribe(supplier, { eventTypes: ['order.created', 'link.created'] });
  await supplier.ok('POST /links', { name: 'Unclaimed' });
  await order(rival);
  await order(supplier);

  await hook.logs(['order.created', 'link.created', 'link.created'].map((type) => ({ type, status: 'delivered' })));
  const entry = (await supplier.ok('GET /changes')).items.at(-1);
  const request = hook.receiver.received.find(({ headers }) => headers['webhook-id'] === entry.id);
  expect(verify(hook.secret, request)).toEqual({ ...entry, timestamp: entry.at });
  expect(hook.receiver.received.map(({ event }) => event.data.inviteCode).filter(Boolean)).toEqual([]);
});

test('an event outlasts ten minutes of a receiver down and a restart, keeps its id and body, and can be resent', async () => {
  server.setTime(later(new Date(), { minutes: -10 }));
  const supplier = await newSupplier(server);
  const hook = await subscribe(supplier, { status: 503 });
  const product = await newProduct(supplier, { name: 'As first sent' });
  await hook.logs([{ status: 'pending', attempts: [{ outcome: 'refused', httpStatus: 503 }] }]);
  expect(await supplier.ok(`GET /webhooks/${hook.id}`)).toMatchObject({ failing: true, version: 1 });
  await supplier.ok(`PATCH /products/${product.id}`, { name: 'Renamed meanwhile' });

  await server.restart();
  hook.receiver.status = 200;
  server.setTime(undefined);
  await hook.logs([{ status: 'delivered', nextAttemptAt: null, attempts: { length: 2 } }]);
  const [{ id, eventId }] = await hook.log();
  expect((await supplier.ok(`POST /webhook-deliveries/${id}/resend`)).attempts).toHaveLength(3);

  const [first, ...again] = hook.receiver.received;
  expect(again).toMatchObject(Array(2).fill({ body: first.body, headers: { 'webhook-id': eventId } }));
  expect(verify(hook.secret, again[0])).toMatchObject({ data: { name: 'As first sent' } });
  expect((await supplier.ok(`GET /webhooks/${hook.id}`)).failing).toBe(false);
});

test('pauses grow for three days, and Retry-After can lengthen one', () => {
  const start = '2030-01-01T00:00:00.000Z';
  const secondsTo = (time) => (Date.parse(time) - Date.parse(start)) / 1000;
  const tries = [];
  for (let at = start; at; at = nextTry({ tries, now: new Date(at) })) tries.push(at);
  expect(secondsTo(tries[1])).toBeLessThan(6);
  expect(secondsTo(tries.at(-1))).toBeGreaterThanOrEqual(72 * 3600);
  expect(secondsTo(tries.at(-2))).toBeLessThan(72 * 3600);
  expect(tries.length).toBeLessThan(25);

  const asked = (retryAfter) => secondsTo(nextTry({ tries: [start], now: new Date(start), retryAfter }));
  for (const [retryAfter, seconds] of [
    ['600', 600],
    ['Tue, 01 Jan 2030 01:00:00 GMT', 3600],
    ['9'.repeat(400), 21_600],
    ['soon', 5],
  ]) {
    expect(asked(retryAfter)).toBeGreaterThanOrEqual(seconds);
    expect(asked(retryAfter)).toBeLessThanOrEqual(seconds * 1.1);
  }
});

test('a delivery fails after three days, and a receiver that answers 410 is paused with nothing lost', async () => {
  const supplier = await newSupplier(server);
  const key = await newKey(server, supplier);
  server.setTime(new Date());
  const hook = await subscribe(key, { status: 500 });
  await newProduct(key);
  await hook.logs([{ attempts: { length: 1 } }]);
  server.setTime(later(new Date(), { days: 3 }));
  await hook.logs([{ status: 'failed', nextAttemptAt: null }]);

  hook.receiver.status = 410;
  expect(await key.ok(`POST /webhooks/${hook.id}/test`)).toMatchObject({ type: 'webhook.test', status: 'failed' });
  expect((await key.ok(`GET /webhooks/${hook.id}`)).paused).toBe(true);
  await newProduct(key);
  hook.receiver.status = 200;
  await key.ok(`PATCH /webhooks/${hook.id}`, { paused: false });
  await hook.logs([{ status: 'delivered' }, { status: 'failed' }, { status: 'failed' }]);
});

test('a receiver that never answers delays no other, and several workers send each event once', async () => {
  const supplier = await newSupplier(server);
  const [silent, quick] = [await subscribe(supplier, { status: null }), await subscribe(supplier)];
  await newProduct(supplier);
  await silent.gets(1);
  await newProduct(supplier);
  await quick.gets(2);
  await Promise.all(Array.from({ length: 28 }, () => newProduct(supplier)));
  await supplier.ok('GET /changes');

  const work = () =>
    queueDeliveries(server.services, quick.id).then(() =>
      sendDeliveries(server.services, quick.id, new AbortController().signal),
    );
  await Promise.all([work(), work(), work()]);
  await quick.logs(Array(30).fill({ status: 'delivered' }));
  expect(new Set(quick.receiver.received.map(({ event }) => event.data.id)).size).toBe(30);
  expect(quick.receiver.received).toHaveLength(30);
  expect(silent.receiver.received.length).toBeLessThan(30);
});

test('after a rotation both secrets sign for a day, unless the old one is dropped', async () => {
  const key = await newKey(server, await newSupplier(server));
  const hook = await subscribe(key);
  const rotate = async (body) => (await key.ok(`POST /webhooks/${hook.id}/secret`, body)).secret;
  async function signers(...secrets) {
    await key.ok(`POST /webhooks/${hook.id}/test`);
    const request = hook.receiver.received.at(-1);
    const results = await Promise.allSettled(secrets.map(async (secret) => verify(secret, request)));
    return results.map(({ status }) => status === 'fulfilled');
  }
  server.setTime(later(new Date(), { days: -1 }));
  const second = await rotate();
  server.setTime(undefined);
  const third = await rotate();
  expect(await signers(hook.secret, second, third)).toEqual([false, true, true]);
  expect(await signers(await rotate({ dropOld: true }), second, third)).toEqual([true, false, false]);
});

test("a key's webhook stays within its scopes, hides the others, and stops when the key is revoked", async () => {
  const supplier = await newSupplier(server);
  const key = await newKey(server, supplier, ['webhooks:read', 'webhooks:write', 'products:read']);
  const [own, admins] = [await subscribe(key), await subscribe(supplier)];
  const orders = { url: own.receiver.url, eventTypes: ['order.created'] };
  expect(await key.call('POST /webhooks', orders)).toMatchObject(refusal(403, 'missing-scope'));
  expect(await supplier.call(`PATCH /webhooks/${own.id}`, orders)).toMatchObject(refusal(403, 'missing-scope'));
  expect((await key.ok('GET /webhooks')).items).toMatchObject([{ id: own.id }]);
  expect(await key.call(`GET /webhooks/${admins.id}/deliveries`)).toMatchObject(refusal(404, 'not-found'));

  await supplier.ok(`DELETE /api-keys/${key.keyId}`);
  await newProduct(supplier);
  await admins.gets(1);
  expect((await supplier.ok(`GET /webhooks/${own.id}/deliveries`)).items).toEqual([]);
  expect(await supplier.call(`POST /webhooks/${own.id}/test`)).toMatchObject(refusal(409, 'key-revoked'));
});

test('bad addresses and one webhook too many are refused, and a redirect is not followed', async () => {
  const supplier = await newSupplier(server);
  const [hook, elsewhere] = [await subscribe(supplier, { status: 307 }), await subscribe(supplier)];
  const make = (url) => supplier.call('POST /webhooks', { url, eventTypes: ['order.created'], paused: true });
  expect(await make('erp/hook')).toMatchObject(fieldRefusal('/url', 'web-address'));
  expect(await make(hook.receiver.url.replace('http', 'ftp'))).toMatchObject(fieldRefusal('/url', 'web-address'));

  hook.receiver.headers = { location: elsewhere.receiver.url };
  const { attempts } = await supplier.ok(`POST /webhooks/${hook.id}/test`);
  expect(attempts).toMatchObject([{ outcome: 'redirected', httpStatus: 307 }]);
  expect(elsewhere.receiver.received).toEqual([]);

  const statuses = await Promise.all(Array.from({ length: 19 }, async () => (await make(hook.receiver.url)).status));
  expect(statuses.sort()).toEqual([...Array(18).fill(201), 409]);
});

test('loopback is refused on saving, on sending and after name resolution, unless the operator allows it', async () => {
  const supplier = await newSupplier(server);
  const { id, receiver } = await subscribe(supplier);
  const { config } = server.services;
  const allowed = config.WEBHOOK_ALLOW;
  const byName = receiver.url.replace('127.0.0.1', 'localhost');
  onTestFinished(() => void (config.WEBHOOK_ALLOW = allowed));
  config.WEBHOOK_ALLOW = [];

  for (const url of [receiver.url, byName])
    expect(await supplier.call(`PATCH /webhooks/${id}`, { url })).toMatchObject(
      fieldRefusal('/url', 'private-address'),
    );
  expect((await supplier.ok(`POST /webhooks/${id}/test`)).attempts).toMatchObject([{ outcome: 'private-address' }]);
  await expect(promisify(guardedLookup([]))('localhost', { all: true })).rejects.toThrow(ClosedAddress);
  expect(receiver.received).toEqual([]);

  expect(await post({ url: byName, headers: {}, body: '{}', allowed })).toMatchObject({ outcome: 'accepted' });
});
