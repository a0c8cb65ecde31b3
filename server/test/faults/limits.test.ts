import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { limits } from '@sro/domain/limits';
import { beforeAll, expect, test } from 'vitest';
import { heldMegabytes, peakMegabytes } from '../../../bench/usage';
import { newEmail } from '../cast';
import { formWith, plainImage } from '../images';
import { importForm, workbookOf } from '../spreadsheets';
import { newTrade } from './startTraffic';
import { useProcess } from './useProcess';

const server = useProcess();
/** Reading a million empty objects from JSON takes about half of this. */
const MOST_GROWTH_MB = 200;

let trade;
beforeAll(async () => void (trade = await newTrade(server)));

/** Gives the answer, and fails if the server's memory leaps meanwhile. Only Linux tells that. */
async function calmly(send) {
  if (process.platform !== 'linux') return send();
  const { pid } = server.process;
  writeFileSync(`/proc/${pid}/clear_refs`, '5');
  const before = heldMegabytes(pid);
  const answer = await send();
  expect(peakMegabytes(pid) - before).toBeLessThan(MOST_GROWTH_MB);
  return answer;
}

const many = (count, item) => Array(count).fill(item);
const letters = (count) => 'x'.repeat(count);
const order = (fields) => trade.outlet.call('POST /orders', { ...trade.order, ...fields });
const report = (fields) => trade.outlet.call('POST /stock-reports', { ...trade.report, ...fields });
const register = (password) =>
  server.call(null, 'POST /auth/register', { name: 'A', identifier: newEmail(), password });
const importFile = (bytes) => trade.supplier.call('POST /imports/products', importForm(bytes));
const upload = (bytes) => trade.outlet.call('POST /uploads?purpose=shelf', formWith(bytes));
const answer = (answers) => trade.outlet.call('POST /survey-responses', { surveyId: randomUUID(), answers });

async function deliver(qty) {
  const item = { externalId: 'D-1', linkId: randomUUID(), deliveredAt: new Date(), lines: [{ sku: 'A', qty }] };
  const { error } = (await trade.supplier.ok('POST /deliveries/batch', { items: [item] })).results[0];
  return { status: error.status, body: error };
}

/** Sends the head alone, so the answer shows that the server does not wait for the body. */
async function announce(bytes) {
  const headers = { 'content-type': 'application/json', 'content-length': bytes };
  const sent = request(`${server.url}/auth/login`, { method: 'POST', headers });
  sent.flushHeaders();
  const [response] = await once(sent, 'response');
  return { status: response.statusCode, body: await json(response).finally(() => sent.destroy()) };
}

test.each([
  ['a JSON body', '5 MB', () => announce(limits.jsonBytes + 1)],
  ['lines in an order', '2000', () => order({ lines: many(2001, trade.order.lines[0]) })],
  ['a flood of lines', '2000', () => order({ lines: many(1_000_000, {}) })],
  ['an order quantity', '9999', () => order({ lines: [{ ...trade.order.lines[0], qty: 10_000 }] })],
  ['lines in a report', '5000', () => report({ lines: many(5001, trade.report.lines[0]) })],
  ['a count', '9999999', () => report({ lines: [{ ...trade.report.lines[0], qtyOnHand: 10_000_000 }] })],
  ['a line of an outside delivery', '9999999', () => deliver(10_000_000)],
  ['a short password', 'least 8', () => register(letters(7))],
  ['a long password', 'most 200', () => register(letters(201))],
  ['rows in a batch', '1000', () => trade.supplier.call('POST /products/batch', { items: many(1001, {}) })],
  ['rows in a page', '500', () => trade.supplier.call('GET /orders?limit=501')],
  ['an imported file', '20 MB', () => importFile(Buffer.alloc(limits.importBytes + 1, 'a'))],
  ['rows in a file', '50000', () => importFile(`SKU,Name,Price\n${'A,Tea,1\n'.repeat(50_001)}`)],
  ['a flood of rows', '50000', () => importFile(`SKU,Name,Price\n${'A\n'.repeat(10_000_000)}`)],
  ['a flood of columns', '1 MB a row', () => importFile(`SKU,Name,Price${',A'.repeat(10_000_000)}\n`)],
  ['an unpacked workbook', '200 MB', async () => importFile(await workbookOf(letters(limits.importUnpackedBytes)))],
  ["a photo's bytes", '15 MB', () => upload(Buffer.alloc(limits.photoBytes + 1))],
  ["a photo's pixels", '50 megapixels', async () => upload(await plainImage(10_000, 5001).png().toBuffer())],
  ['photos in a record', 'most 10 ', () => report({ photoUrls: many(11, `/uploads/${randomUUID()}`) })],
  ['a name', 'most 200', () => trade.supplier.call('POST /categories', { name: letters(201) })],
  ['a note', 'most 5000', () => order({ note: letters(5001) })],
  ['a flood of choices', 'most 50 ', () => answer({ colours: many(1_000_000, {}) })],
  ['a flood of answers', 'most 100 ', () => answer({ ...many(400_000, {}) })],
])('the refusal of %s names the limit, %s', async (_what, limit, send) => {
  const { status, body } = await calmly(send);
  expect([body.title, ...(body.errors ?? []).map(({ detail }) => detail)].join(' ')).toContain(limit);
  expect([400, 413, 422]).toContain(status);
});
