import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { createServer, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { newOutlet, newPerson, newSupplier } from '../../test/cast';
import { newUpload } from '../../test/images';
import { listen } from '../../test/listen';
import { readInstallation } from '../../test/readInstallation';
import { fieldRefusal, refusal } from '../../test/refusal';
import { scratchDatabase, scratchFolder } from '../../test/scratch';
import { setScene } from '../../test/strangers/scene';
import { useServer } from '../../test/useServer';
import { issueOperatorCode } from '../features/accounts/issueOperatorCode';
import { numberChanges } from '../features/changes/followChanges';
import { readConfig } from '../platform/config';
import { startServer } from '../startServer';
import { readArchive, writeArchive } from './backup/archive';
import { backUp } from './backup/backUp';
import { restore } from './backup/restore';
import { runErrand } from './runErrand';

// Always the embedded database, so that with TEST_DATABASE_URL the restore moves it to PostgreSQL.
const server = useServer({ DATABASE_URL: '' });

const configOf = (settings = {}) =>
  readConfig({ DATA_DIR: scratchFolder(), WEB_DIR: scratchFolder(), PORT: '0', ...settings });

async function takeBackup(config = server.services.config) {
  const file = join(scratchFolder(), 'backup.tar.gz');
  await backUp(config, file);
  return file;
}

describe('backups', () => {
  let sound;

  test('one that is taken from a running server restores every row, sequence and image, and trade goes on', async () => {
    const { supplier, outlet, order, orderInput, product } = await setScene(server);
    const items = Array.from({ length: 300 }, (_, n) => ({
      sku: `S${n}`,
      name: 'Trà "a\\b", (ﷺ)',
      unit: 'each',
      price: '1.00',
    }));
    await supplier.ok('POST /products/batch', { items });
    await supplier.ok(`PATCH /products/${product.id}`, { description: 'Two\nlines' });
    const catalogue = `GET /catalogue/changes?supplierId=${supplier.id}`;
    const cursors = {
      feed: (await supplier.ok('GET /changes')).nextCursor,
      catalogue: (await outlet.ok(catalogue)).nextCursor,
    };
    await numberChanges(server.services.db);
    const before = await readInstallation(server.services);
    expect(Object.keys(before.images)).toHaveLength(2);

    // A one-time code is the one thing that stays behind.
    await issueOperatorCode(server.services.db, supplier.identifier);
    const file = await takeBackup();
    sound = readFileSync(file);
    expect(statSync(file).mode & 0o077).toBe(0);
    await expect(backUp(server.services.config, file)).rejects.toThrow('exists already');
    const target = configOf({ DATABASE_URL: await scratchDatabase() });
    expect(await restore(target, file)).toContain('2 image files');
    await expect(restore(target, file)).rejects.toThrow('not empty');

    const moved = await startServer(target);
    const { url } = server;
    onTestFinished(() => moved.close().then(() => (server.url = url)));
    server.url = moved.url;
    expect(await readInstallation(moved.services)).toEqual(before);
    expect(Number((await outlet.ok('POST /orders', orderInput)).number)).toBe(Number(order.number) + 1);
    expect(await supplier.call(`GET /changes?cursor=${cursors.feed}`)).toMatchObject(refusal(410, 'cursor-gone'));
    expect(await outlet.call(`${catalogue}&cursor=${cursors.catalogue}`)).toMatchObject(
      fieldRefusal('/cursor', 'cursor'),
    );
  }, 180_000);

  test('a damaged one is refused before anything is written', async () => {
    const folder = scratchFolder();
    const target = configOf({ DATA_DIR: join(folder, 'data') });
    const file = join(folder, 'backup');
    await expect(restore(target, file)).rejects.toThrow('Cannot read');
    const flipped = (at) => Buffer.from(sound.map((byte, index) => (index === at ? byte ^ 1 : byte)));
    const cut = [0, 100, sound.length >> 1, -1].map((end) => sound.subarray(0, end));
    for (const bytes of [...cut, flipped(sound.length >> 1), flipped(sound.length - 6), 'sku,name']) {
      writeFileSync(file, bytes);
      await expect(restore(target, file)).rejects.toThrow('is damaged');
    }

    writeFileSync(file, sound);
    const parts = [];
    for await (const part of readArchive(file)) parts.push(part);
    const without = (start) => parts.filter(({ name }) => !name.startsWith(start));
    const edits = {
      'has no summary': without('summary'),
      'orders do not add up': without('tables/orders/'),
      '0 of 2 image files': without('images/'),
      'it holds': [{ name: 'images/../stray', bytes: Buffer.from('x') }, ...parts],
    };
    for (const [cause, edited] of Object.entries(edits)) {
      await writeArchive(join(folder, cause), edited);
      await expect(restore(target, join(folder, cause))).rejects.toThrow(cause);
    }
    expect(existsSync(target.DATA_DIR)).toBe(false);
  });

  test('one that cannot find an image is saved, and says what it lacks', async () => {
    const { id } = await newUpload(await newSupplier(server));
    const folder = scratchFolder();
    renameSync(join(server.services.config.DATA_DIR, 'files', `${id}.full.jpg`), join(folder, 'lost'));
    await expect(backUp(server.services.config, join(folder, 'backup'))).rejects.toThrow('lacks 1 image files');
    expect(readdirSync(folder).sort()).toEqual(['backup', 'lost']);
  });
});

test('a setting that cannot work stops the start, and is named without its secret', async () => {
  const store = createServer((_, response) => response.writeHead(403).end('<Code>InvalidAccessKeyId</Code>'));
  await once(store.listen(0, '127.0.0.1'), 'listening');
  const place = `127.0.0.1:${store.address().port}`;
  const bucket = { S3_URL: `http://${place}/photos`, S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'hush' };
  const start = (settings) => expect(startServer(configOf(settings))).rejects;
  await start(bucket).toThrow(/bucket .*photos: .*403 InvalidAccessKeyId/);
  await once(store.close(), 'close');
  await start(bucket).toThrow('did not answer');
  await start({ DATABASE_URL: `postgres://app:hush@${place}/trade` }).toThrow(
    `Cannot use PostgreSQL at ${place}/trade: connect ECONNREFUSED ${place}. Check DATABASE_URL.`,
  );
  await start({ DATA_DIR: join(import.meta.filename, 'data') }).toThrow(/Cannot use the folder .* Check DATA_DIR/);
  expect(() => configOf({ S3_URL: bucket.S3_URL })).toThrow('S3_SECRET_ACCESS_KEY together');
  for (const TRUST_PROXY of ['true', '127.0.0.1, 0.0.0.0/0'])
    expect(() => configOf({ TRUST_PROXY })).toThrow('TRUST_PROXY');
});

test('with supplier sign-up closed, only outlets and agents can be set up', async () => {
  const { config } = server.services;
  expect(await server.ok(null, 'GET /auth/options')).toMatchObject({ supplierSignUp: true });
  config.SUPPLIER_SIGN_UP = 'closed';
  onTestFinished(() => void (config.SUPPLIER_SIGN_UP = 'open'));
  expect(await server.ok(null, 'GET /auth/options')).toMatchObject({ supplierSignUp: false });
  const person = await newPerson(server);
  const supplier = { kind: 'supplier', name: 'Late', currency: 'USD', timeZone: 'UTC' };
  expect(await person.call('POST /organizations', supplier)).toMatchObject(refusal(403, 'supplier-sign-up-closed'));
  await person.ok('POST /organizations', { kind: 'agent', name: 'Welcome' });
});

test("every answer has a request id, which is the caller's own if that is fit for a log", async () => {
  const idFor = async (path, given) =>
    (await server.call(null, `GET ${path}`, undefined, given && { 'x-request-id': given })).headers.get('x-request-id');
  expect(await idFor('/health', 'from-the-proxy')).toBe('from-the-proxy');
  for (const id of [await idFor('/nowhere'), await idFor('/%zz'), await idFor('/orders', '"not fit"')])
    expect(id).toMatch(/^[\da-f-]{36}$/);
});

test('a shutdown drops sockets and takes no new call, but finishes the one that is under way', async () => {
  const outlet = await newOutlet(server);
  const { closed } = await listen(server, outlet);
  const { url } = server;
  const headers = {
    authorization: `Bearer ${outlet.accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const underWay = request(`${url}/organizations/${outlet.id}`, { method: 'PATCH', headers });
  await once(underWay, 'continue');

  const restarted = server.restart();
  expect(await closed).toBe('transport close');
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), { timeout: 30_000 });
  const [response] = await once(underWay.end(JSON.stringify({ name: 'Just in Time' })), 'response');
  expect(await json(response)).toMatchObject({ name: 'Just in Time' });
  await restarted;
  expect(await outlet.ok(`GET /organizations/${outlet.id}`)).toMatchObject({ name: 'Just in Time' });
});

test('a new signing key ends every sign-in at the next start, and passwords still work', async () => {
  const outlet = await newOutlet(server);
  await runErrand(server.services.config, { name: 'renew-key', argument: '' });
  await server.restart();
  expect((await outlet.call('GET /orders')).status).toBe(401);
  expect((await server.call(null, 'POST /auth/refresh', { refreshToken: outlet.refreshToken })).status).toBe(401);
  await outlet.signInAgain();
  await outlet.ok('GET /orders');
});
