import { randomUUID } from 'node:crypto';
import { REFRESH_COOKIE_HEADER } from '@sro/domain/accounts/schemas';
import { limits } from '@sro/domain/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { routes } from '../../src/routes';
import { newKey } from '../keys';
import { listen } from '../listen';
import { ALLOW_LOOPBACK } from '../startReceiver';
import { samples } from '../strangers/allSamples';
import { setScene } from '../strangers/scene';
import { hostileValues } from './hostileValues';
import { isLong } from './isLong';
import { mutate, mutationsOf } from './mutations';
import { newTrade } from './startTraffic';
import { useProcess } from './useProcess';

const server = useProcess(ALLOW_LOOPBACK);
const SEED = 20_270_106;
const TRIES_A_ROUTE = isLong ? 1000 : 6;

function pick(items, most) {
  const count = Math.min(most, items.length);
  return fc.sample(fc.shuffledSubarray(items, { minLength: count, maxLength: count }), { seed: SEED, numRuns: 1 })[0];
}

/** Reads come after writes, to meet whatever odd values those have stored. What ends a record or a sign-in is last. */
function inTurn() {
  const [auth, rest] = [true, false].map((wanted) => routes.filter(({ url }) => url.startsWith('/auth/') === wanted));
  const methods = ['POST', 'GET', 'PATCH', 'DELETE'];
  return [...methods.flatMap((method) => rest.filter((route) => route.method === method)), ...auth];
}

test('no malformed request made from the OpenAPI document gets a 500', async () => {
  const document = await server.ok(null, 'GET /openapi.json');
  const scene = await setScene(server);
  const { supplier, outlet, product, order, activeLink, program } = scene;
  const key = await newKey(server, supplier);
  const ids = [supplier, outlet, product, order, activeLink, program].map(({ id }) => id);
  // That route's own sample reads the database, which here is in another process.
  const makers = { ...samples, 'GET /catalogue/changes': samples['GET /catalogue'] };
  const samplesOf = async ({ method, url }) => [await makers[`${method} ${url}`](scene)].flat();
  const valid = new Map();
  for (const route of routes) valid.set(route, await samplesOf(route));

  const faults = [];
  const answers = { accepted: 0, refused: 0 };
  for (const route of inTurn()) {
    const mutations = mutationsOf(document, route, valid.get(route)[0], ids);
    for (const [turn, mutation] of pick(mutations, TRIES_A_ROUTE).entries()) {
      const sample = valid.get(route).at(turn % valid.get(route).length);
      const { by = supplier } = sample;
      // Whoever the sample is valid for goes last, so that a record is not used up before the others have tried.
      for (const as of new Set([[outlet, supplier, key][turn % 3], by ?? scene.strangers.signedOut])) {
        // The call fails on any answer that the document does not give for its route.
        const { status, message = '' } = await as.call(...mutate(route, sample, mutation)).catch((error) => error);
        // Node itself refuses an address that is too long.
        if (!(status < 500) && !message.includes('answered 431'))
          faults.push(`${route.method} ${route.url} ${JSON.stringify(mutation).slice(0, 150)}: ${status ?? message}`);
        answers[status < 300 ? 'accepted' : 'refused']++;
        const isUsedUp = status < 300 && route.method !== 'GET' && route.url.includes(':id');
        if (isUsedUp) valid.set(route, await samplesOf(route).catch(() => valid.get(route)));
      }
    }
  }
  expect(faults).toEqual([]);
  // Odd values that are accepted show that the requests get past sign-in and reach the services.
  expect(answers.accepted).toBeGreaterThan(answers.refused / 20);
});

test('a body, an address or a header that cannot be read gets a 4xx', async () => {
  const { supplier, order } = await newTrade(server);
  const product = `/products/${order.lines[0].productId}`;
  const bodies = ['', '{', '{"__proto__":{"a":1}}', new Uint8Array([0xff, 0]), '--x\r\nContent-Disposition: form-data'];
  const types = ['application/json', 'text/xml', 'multipart/form-data; boundary=x', ';'];
  const requests = [
    ...['POST /orders', 'POST /uploads?purpose=logo', 'POST /imports/products'].flatMap((call) =>
      bodies.flatMap((bytes) => types.map((type) => [call, new Blob([bytes]), { 'content-type': type }])),
    ),
    ...['/orders/%', '/orders/%00', '/orders?q=%00', '/app/%00', '/app/%', '/docs/%00'].map((path) => [`GET ${path}`]),
    [`PATCH ${product}`, { name: 'Tea' }, { 'if-match': '"\xff,' }],
    [`GET ${product}`, undefined, { authorization: 'Bearer a.b.c' }],
    ['POST /auth/refresh', {}, { [REFRESH_COOKIE_HEADER]: '1', cookie: 'sro_refresh=%; =' }],
  ];
  for (const [call, body, headers] of requests) {
    const answer = await supplier.call(call, body, headers);
    expect(`${answer.status} ${answer.body.code}`, `${call} ${JSON.stringify(headers)}`).toMatch(
      /^4\d\d (?!undefined)/,
    );
  }
});

test('a malformed socket event is refused, and a malformed packet ends its own connection alone', async () => {
  const { supplier, outlet } = await newTrade(server);
  const issue = await outlet.ok('POST /issues', { supplierId: supplier.id, subject: 'Late delivery' });
  const message = { issueId: issue.id, text: 'Hello', id: randomUUID(), imageUrl: '' };
  const { socket } = await listen(server, outlet);
  const send = (...event) => socket.timeout(60_000).emitWithAck(...event);

  const spoilt = Object.entries(message).flatMap(([name, value]) =>
    hostileValues({ name, value, schema: {} }, [issue.id, supplier.id]).map((hostile) => ({
      ...message,
      ...{ id: randomUUID(), imageUrl: null, [name]: hostile },
    })),
  );
  for (const payload of [...spoilt, null, 7, [], Buffer.from('x'), { ...message, text: Buffer.from('x') }]) {
    const { message: sent, error } = await send('message:send', payload);
    expect(sent ? 200 : error.status, JSON.stringify(payload)).toBeLessThan(500);
  }
  for (const name of ['error', '__proto__', 'changes', 7])
    expect(await send(name, {})).toMatchObject({ error: { code: 'bad-request' } });

  const placeholders = (count) => `5${count}-["message:send",{"_placeholder":true,"num":9}]`;
  for (const packets of [
    ['9'],
    ['2{'],
    ['2[]'],
    ['2[{"toString":1}]'],
    ['2["disconnect"]'],
    ['0{"token":{"toString":1}}'],
    [Buffer.from('x')],
    [placeholders(1), Buffer.from('x')],
    [placeholders(1_000_000), Buffer.alloc(10)],
    [`2["message:send","${'x'.repeat(limits.jsonBytes)}"]`],
  ]) {
    const other = await listen(server, outlet);
    for (const packet of packets) other.socket.io.engine.write(packet);
    await other.closed;
  }
  for (const accessToken of [undefined, 7, { toString: 1 }, 'sro_\0'])
    await expect(listen(server, { accessToken })).rejects.toThrow('not-signed-in');
  expect(await send('message:send', { issueId: issue.id, text: 'Still here' })).toHaveProperty('message');
});
