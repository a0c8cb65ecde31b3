import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { renewFeedEpoch } from '../../server/src/features/feed/cursors';
import { newOutlet, newSupplier } from '../../server/test/cast';
import { newKey } from '../../server/test/keys';
import { useServer } from '../../server/test/useServer';
import { balancesOf } from './balancesOf';

const server = useServer();
const booksFile = () => join(server.services.config.DATA_DIR, 'books.json');

/**
 * Runs one round of the example in its own process, through a relay. `killAfter` names a call at which it is killed, at
 * the worst moment: the server has committed, and the answer has not arrived.
 */
async function runExample(key, killAfter = undefined) {
  const relay = createServer(async (request, response) => {
    const call = `${request.method} ${request.url}`;
    const token = request.headers.authorization.split(' ')[1];
    const { status, body } = await server.call(token, call, request.method === 'GET' ? undefined : await json(request));
    if (killAfter && call.startsWith(killAfter)) example.kill('SIGKILL');
    else response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const example = spawn(process.execPath, ['--import', 'tsx', join(import.meta.dirname, 'main.ts'), '--once'], {
    env: { SERVER: `http://127.0.0.1:${relay.address().port}`, KEY: key.accessToken, BOOKS: booksFile() },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const ending = await once(example, 'exit');
  relay.close();
  expect(ending).toEqual(killAfter ? [null, 'SIGKILL'] : [0, null]);
}

test('the example is killed midway and restarted, and ends with the same orders and balances as the server', async () => {
  const supplier = await newSupplier(server);
  const scopes = [
    'products:write',
    ...['links', 'orders', 'ledger'].flatMap((area) => [`${area}:read`, `${area}:write`]),
  ];
  const key = await newKey(server, supplier, scopes);
  const list = async (path) => (await supplier.ok(`GET ${path}`)).items;

  await runExample(key, 'POST /links/batch');
  const [rice] = await list('/products?externalId=P-2031');
  const orders = [];
  const linkIds = [];
  for (const [externalId, quantities] of [
    ['C-104', [1, 2, 3]],
    ['C-105', [10, 20]],
  ]) {
    const [{ id, inviteCode }] = await list(`/links?externalId=${externalId}`);
    const outlet = await newOutlet(server);
    await outlet.ok('POST /links/redeem', { inviteCode });
    linkIds.push(id);
    for (const qty of quantities) {
      orders.push(await outlet.ok('POST /orders', { supplierId: supplier.id, lines: [{ productId: rice.id, qty }] }));
    }
  }

  await runExample(key, 'POST /orders/status/batch');
  const deliver = async ({ id }, shortfall = {}) => {
    await supplier.ok(`PATCH /orders/${id}/status`, { status: 'shipping' });
    await supplier.ok(`PATCH /orders/${id}/status`, { status: 'delivered', ...shortfall });
  };
  await deliver(orders[0]);
  await deliver(orders[3], { lines: [{ productId: rice.id, qty: 8 }], reason: 'Two bags torn' });

  await runExample(key, 'POST /ledger/batch');
  await deliver(orders[1]);
  await supplier.ok('POST /ledger', { linkId: linkIds[0], kind: 'payment', amount: '7.25', ref: 'Cash' });

  const expectAgreement = async (balances) => {
    const books = JSON.parse(readFileSync(booksFile(), 'utf8'));
    const onServer = await Promise.all((await list('/orders')).map(({ id }) => key.ok(`GET /orders/${id}`)));
    expect(books.copy.orders).toEqual(Object.fromEntries(onServer.map((order) => [order.id, order])));
    const expected = { [linkIds[0]]: balances[0], [linkIds[1]]: balances[1] };
    expect(balancesOf(books)).toEqual(expected);
    expect(Object.fromEntries((await list('/ledger/balances')).map((row) => [row.linkId, row.balance]))).toEqual(
      expected,
    );
  };
  await runExample(key);
  await expectAgreement(['30.25', '100.00']);
  expect(await list('/orders?status=confirmed')).toMatchObject([{ externalId: 'SO-1005' }, { externalId: 'SO-1003' }]);

  // A restore takes the last invoice from the server, and voids the example's cursor.
  const { pool, db } = server.services;
  await pool.query(`
    with lost as (delete from ledger_entries where ref = 'INV-1002' returning id),
      unlogged as (delete from changes where record_id in (table lost))
    delete from ledger_standings where entry_id in (table lost)`);
  await renewFeedEpoch(db);
  await deliver(orders[4]);
  await runExample(key);
  await expectAgreement(['30.25', '350.00']);
  expect([await list('/products'), await list('/links'), await list('/ledger')].map(({ length }) => length)).toEqual([
    3, 2, 5,
  ]);
});
