import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { link, newColleague, newOutlet, newSupplier } from '../../../test/cast';
import { fieldRefusal, refusal } from '../../../test/refusal';
import { useServer } from '../../../test/useServer';

const server = useServer();
afterEach(() => server.setTime(undefined));

async function books(fields = {}) {
  const [supplier, outlet] = await Promise.all([newSupplier(server, fields), newOutlet(server)]);
  const { id: linkId } = await link(supplier, outlet);
  const entry = (kind, amount, ref, more = {}) => ({ linkId, kind, amount, ref, ...more });
  const post = (...args) => supplier.ok('POST /ledger', entry(...args));
  const send = (...args) => supplier.call('POST /ledger', entry(...args));
  const debt = () => outlet.ok(`GET /ledger?supplierId=${supplier.id}`);
  return { supplier, outlet, linkId, entry, post, send, debt };
}

const invoices = [
  ['invoice', '500', 'INV-1', { dueDate: '2999-01-01' }],
  ['invoice', '200', 'INV-2', { dueDate: '2020-01-01' }],
];

test.each([[invoices], [invoices.toReversed()]])('debt is the same in whichever order invoices come', async (order) => {
  const { supplier, linkId, post, debt } = await books();
  for (const args of order) await post(...args);
  await post('payment', '300', 'PAY-1');
  const { items, ...sums } = await debt();
  expect(sums).toMatchObject({ balance: '400.00', overdue: '200.00' });
  expect(items[0].allocations).toMatchObject([{ ref: 'INV-1', amount: '300.00' }]);
  expect(items.find(({ ref }) => ref === 'INV-2')).toMatchObject({ owed: '200.00', isOverdue: true });
  expect((await supplier.ok('GET /ledger/balances')).items).toMatchObject([
    { linkId, balance: '400.00', overdue: '200.00' },
  ]);
  expect(await supplier.ok(`GET /ledger?linkId=${linkId}&limit=1`)).toMatchObject({ balance: '400.00' });
  expect((await supplier.ok(`GET /ledger?linkId=${linkId}&open=true`)).items).toHaveLength(2);

  await post('payment', '500', 'PAY-2');
  expect(await debt()).toMatchObject({ balance: '-100.00', overdue: '0.00' });
  expect((await debt()).items[0].credit).toBe('100.00');
  expect((await supplier.ok(`GET /ledger?linkId=${linkId}&open=true`)).items).toEqual([]);
});

test("an invoice is overdue from the midnight after its due date, in the supplier's zone", async () => {
  server.setTime('2026-11-21T02:59:59Z');
  const { supplier, post, debt } = await books({ timeZone: 'America/Sao_Paulo' });
  const debtors = async () => (await supplier.ok('GET /ledger/balances?overdue=true')).items;
  expect(await post('invoice', '80', 'A', { dueDate: '2026-11-20' })).toMatchObject({ postedOn: '2026-11-20' });
  expect((await debt()).overdue).toBe('0.00');
  expect(await debtors()).toEqual([]);
  server.setTime('2026-11-21T03:00:00Z');
  expect(await debtors()).toMatchObject([{ overdue: '80.00' }]);
  expect(await debt()).toMatchObject({ overdue: '80.00', items: [{ dueDate: '2026-11-20' }] });
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('a posting day stays that day in %s', async (timeZone) => {
  const { post } = await books({ timeZone });
  expect((await post('invoice', '1', 'A', { postedAt: '2026-03-01' })).postedOn).toBe('2026-03-01');
});

test('bad entries are refused by field, and only an admin posts', async () => {
  const { supplier, outlet, entry, send, debt } = await books({ currency: 'VND' });
  for (const [args, pointer, rule] of [
    [['invoice', '0', 'A'], '/amount', 'not-zero'],
    [['payment', '-5', 'A'], '/amount', 'positive'],
    [['invoice', '1,5', 'A'], '/amount', 'entry-amount'],
    [['invoice', '1.50', 'A'], '/amount', 'amount-decimals'],
    [['invoice', '1', 'A', { postedAt: '2026-02-30' }], '/postedAt', 'date-or-time'],
    [['invoice', '1', 'A', { linkId: undefined }], '/linkId', 'needs-link'],
    [['invoice', '1', 'A', { linkExternalId: 'other' }], '/linkExternalId', 'unknown-record'],
    [['payment', '1', 'A', { invoiceRef: 'B' }], '/invoiceRef', 'unknown-invoice'],
    [['adjustment', '1', 'A', { reversesId: randomUUID() }], '/reversesId', 'unknown-record'],
  ]) {
    expect(await send(...args)).toMatchObject(fieldRefusal(pointer, rule));
  }
  for (const as of [outlet, await newColleague(server, supplier)]) {
    expect(await as.call('POST /ledger', entry('payment', '1', 'A'))).toMatchObject(refusal(403, 'forbidden'));
  }
  expect(await debt()).toMatchObject({ items: [], balance: '0' });
});

test('an entry sent again is stored once, also at the same moment, and fixes the currency', async () => {
  const { supplier, send, debt } = await books();
  const id = randomUUID();
  const twins = await Promise.all([1, 2].map(() => send('invoice', '10', 'A', { id, externalId: 'X' })));
  expect(twins.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect(await send('invoice', '10.00', 'A', { externalId: 'X' })).toMatchObject({ status: 200, body: { id } });
  expect(await send('invoice', '11', 'A', { id })).toMatchObject(refusal(409, 'id-reused'));
  expect(await send('invoice', '11', 'A', { externalId: 'X' })).toMatchObject(refusal(409, 'entry-differs'));
  expect(await debt()).toMatchObject({ balance: '10.00', items: [{ id, externalId: null }] });
  expect((await supplier.ok('GET /ledger?externalId=X')).items).toMatchObject([{ id, owed: '10.00' }]);
  const change = await supplier.call(`PATCH /organizations/${supplier.id}`, { currency: 'EUR' });
  expect(change).toMatchObject(refusal(409, 'currency-fixed'));
});

test('a reversal undoes one entry exactly, once, and frees its ref', async () => {
  const { supplier, entry, post, send, debt } = await books();
  const { id: reversesId } = await post('invoice', '90', 'A', { dueDate: '2020-01-01' });
  await post('payment', '20', 'P', { invoiceRef: 'A' });
  expect(await send('adjustment', '90', 'R', { reversesId })).toMatchObject(fieldRefusal('/amount', 'reversal-amount'));
  const reversal = await post('adjustment', '-90', 'R', { reversesId });
  expect(await send('adjustment', '-90', 'R', { reversesId })).toMatchObject(refusal(409, 'already-reversed'));
  const undoing = await send('adjustment', '90', 'S', { reversesId: reversal.id });
  expect(undoing).toMatchObject(refusal(409, 'already-reversed'));
  expect(await debt()).toMatchObject({ balance: '-20.00', overdue: '0.00' });

  const items = [entry('invoice', '90', 'A', { dueDate: '2020-01-01' }), entry('invoice', '60', 'A')];
  expect(await supplier.ok('POST /ledger/batch', { items })).toMatchObject({ unchanged: 1, created: 1 });
  expect((await debt()).items).toMatchObject([{ owed: '40.00' }, {}, {}, { owed: null, reversedById: reversal.id }]);
});

test('a batch has a result a row, a dry run writes nothing, and sending it twice changes nothing', async () => {
  const { supplier, entry, debt } = await books();
  const items = [
    entry('payment', '30', 'P', { invoiceRef: 'A', postedAt: '2026-01-09' }),
    entry('invoice', '100', 'A', { postedAt: '2026-01-02T10:00:00+01:00' }),
    entry('invoice', '100', 'A'),
    entry('invoice', '101', 'A'),
    entry('invoice', '5', 'A', { externalId: 'X' }),
    'not an entry',
  ];
  const outcomes = async (dryRun) =>
    (await supplier.ok('POST /ledger/batch', { items, dryRun })).results.map((row) => row.error?.code ?? row.outcome);
  const first = ['created', 'created', 'unchanged', 'entry-differs', 'created', 'invalid'];
  expect(await outcomes(true)).toEqual(first);
  expect((await debt()).items).toEqual([]);
  expect(await outcomes(false)).toEqual(first);
  expect(await outcomes(false)).toEqual(first.map((outcome) => (outcome === 'created' ? 'unchanged' : outcome)));
  expect((await debt()).balance).toBe('75.00');
});

test('the ledger goes with its link: unseen before the claim, kept after the end, lost on release', async () => {
  const [supplier, outlet] = await Promise.all([newSupplier(server), newOutlet(server)]);
  const { id, inviteCode } = await supplier.ok('POST /links', { name: 'Corner', externalId: 'C-1' });
  const post = (kind, amount) => supplier.ok('POST /ledger', { linkExternalId: 'C-1', kind, amount, ref: 'A' });
  const debt = () => outlet.call(`GET /ledger?supplierId=${supplier.id}`);
  const entry = await post('invoice', '50');
  expect(await debt()).toMatchObject(refusal(404, 'not-found'));
  await outlet.ok('POST /links/redeem', { inviteCode });
  await outlet.ok(`PATCH /links/${id}`, { status: 'ended' });
  await post('payment', '20');
  expect((await debt()).body.balance).toBe('30.00');
  await supplier.ok(`POST /links/${id}/release`);
  expect(await debt()).toMatchObject(refusal(404, 'not-found'));
  expect(await outlet.call(`GET /ledger/${entry.id}`)).toMatchObject(refusal(404, 'not-found'));
});
