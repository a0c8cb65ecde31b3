import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { link, newOutlet, newProduct, newSupplier } from '../../../test/cast';
import { newUpload } from '../../../test/images';
import { newProgram, programInput } from '../../../test/programs';
import { fieldRefusal, refusal } from '../../../test/refusal';
import { useServer } from '../../../test/useServer';
import { sweepUploads } from '../uploads/sweepUploads';

const server = useServer();
const register = ({ id }, body) => outlet.call(`POST /programs/${id}/registrations`, body);
const titles = async (as, query = '') => (await as.ok(`GET /programs?${query}`)).items.map(({ title }) => title);
const order = ({ id: productId }, qty) =>
  outlet.ok('POST /orders', { supplierId: supplier.id, lines: [{ productId, qty }] });
let supplier, outlet, product, linkId;

async function trade(fields) {
  [supplier, outlet] = await Promise.all([newSupplier(server, fields), newOutlet(server)]);
  linkId = (await link(supplier, outlet)).id;
  product = await newProduct(supplier);
}

async function approvedProgram(fields) {
  const program = await newProgram(supplier, { productIds: [product.id], ...fields });
  return supplier.ok(`PATCH /registrations/${(await register(program)).body.id}`, { status: 'approved' });
}

async function moveClock(time) {
  server.setTime(time);
  await Promise.all([supplier.signInAgain(), outlet.signInAgain()]);
}

beforeEach(async () => {
  server.setTime('2031-03-31T16:59:00Z');
  await trade({ timeZone: 'Asia/Ho_Chi_Minh' });
});

test('the rules across fields hold on creation and after an edit', async () => {
  const create = (fields) => supplier.call('POST /programs', programInput(fields));
  expect(await create({ end: '1999-12-31' })).toMatchObject(fieldRefusal('/end', 'before-start'));
  expect(await create({ productIds: [product.id, randomUUID()] })).toMatchObject(
    fieldRefusal('/productIds/1', 'unknown-record'),
  );
  const { body: program } = await create({ discountPct: 12.35, productIds: [product.id, product.id] });
  expect(program).toMatchObject({ discountPct: 12.35, productIds: [product.id] });
  const edit = (patch) => supplier.call(`PATCH /programs/${program.id}`, patch);
  expect(await edit({ start: '3000-01-01' })).toMatchObject(fieldRefusal('/end', 'before-start'));
  expect(await edit({ productIds: [] })).toMatchObject(fieldRefusal('/productIds', 'needs-product'));
  expect((await edit({ title: 'Spring' })).body).toEqual({ ...program, version: 2, title: 'Spring' });
});

test('an outlet sees no draft, and after its link ends only what it registered for', async () => {
  await newProgram(supplier, { title: 'Draft', status: 'draft' });
  await newProgram(supplier, { title: 'Over', status: 'ended' });
  const joined = await newProgram(supplier, { title: 'Joined' });
  await register(joined);
  expect(await titles(supplier)).toEqual(['Joined', 'Over', 'Draft']);
  expect(await titles(outlet)).toEqual(['Joined', 'Over']);
  expect(await titles(outlet, 'status=ended')).toEqual(['Over']);
  await outlet.ok(`PATCH /links/${linkId}`, { status: 'ended' });
  expect(await titles(outlet)).toEqual(['Joined']);
  expect(await register(joined)).toMatchObject(refusal(409, 'link-inactive'));
});

test("a supplier reads one outlet's registrations with its programs, and another outlet cannot", async () => {
  const registration = await approvedProgram();
  const other = await newOutlet(server);
  await link(supplier, other);
  const read = async (as, query) => (await as.ok(`GET /programs?${query}`)).items.map((one) => one.registration);
  expect(await read(supplier, `outletId=${outlet.id}`)).toEqual([registration]);
  expect(await read(supplier, `outletId=${other.id}`)).toEqual([null]);
  expect(await read(other, `outletId=${outlet.id}`)).toEqual([null]);
});

test('an outlet registers once, and only while the program runs', async () => {
  for (const fields of [{ start: '2031-04-01' }, { end: '2031-03-30' }, { status: 'ended' }]) {
    expect(await register(await newProgram(supplier, fields))).toMatchObject(refusal(409, 'program-closed'));
  }
  const program = await newProgram(supplier, { start: '2031-03-31', end: '2031-03-31' });
  const id = randomUUID();
  expect(await register(program, { id })).toMatchObject({ status: 201, body: { status: 'pending', progressQty: 0 } });
  expect((await register(program, { id })).status).toBe(200);
  expect(await register(program)).toMatchObject(refusal(409, 'already-registered'));
});

test('only the best approved program applies, and a placed order keeps its terms', async () => {
  await register(await newProgram(supplier, { productIds: [product.id], discountPct: 50 }));
  await approvedProgram({ discountPct: 10 });
  const best = await approvedProgram({ discountPct: 20 });
  const placed = await order(product, 3);
  expect(placed).toMatchObject({ discount: '6.00', lines: [{ programId: best.programId }] });
  await supplier.ok(`PATCH /programs/${best.programId}`, { discountPct: 30 });
  await supplier.ok(`PATCH /registrations/${best.id}`, { status: 'rejected' });
  expect(await order(product, 3)).toMatchObject({ discount: '3.00', total: '27.00' });
  expect((await outlet.ok(`GET /orders/${placed.id}`)).discount).toBe('6.00');
});

test.each([
  { currency: 'USD', price: '0.35', qty: 1000, discountPct: 10, discount: '35.00', total: '315.00' },
  { currency: 'USD', price: '19.99', qty: 1, discountPct: 25, discount: '5.00', total: '14.99' },
  { currency: 'VND', price: '12345', qty: 3, discountPct: 10, discount: '3704', total: '33331' },
])('$qty x $price $currency is rounded once a line', async ({ currency, price, qty, discountPct, ...figures }) => {
  await trade({ currency });
  await supplier.ok(`PATCH /products/${product.id}`, { price });
  await approvedProgram({ discountPct });
  expect(await order(product, qty)).toMatchObject(figures);
});

test("a program ends at midnight in the supplier's zone", async () => {
  await approvedProgram({ discountPct: 10, end: '2031-03-31' });
  const lastDay = await newProgram(supplier, { end: '2031-03-31' });
  expect((await order(product, 1)).discount).toBe('1.00');
  server.setTime('2031-03-31T17:00:00Z');
  expect((await order(product, 1)).discount).toBe('0.00');
  expect(await register(lastDay)).toMatchObject(refusal(409, 'program-closed'));
});

test("progress counts what was delivered of the program's products between its dates", async () => {
  async function deliver(goods, qty, deliveredQty = qty) {
    const move = `PATCH /orders/${(await order(goods, qty)).id}/status`;
    for (const status of ['confirmed', 'shipping']) await supplier.ok(move, { status });
    await supplier.ok(move, {
      status: 'delivered',
      reason: 'Short',
      lines: [{ productId: goods.id, qty: deliveredQty }],
    });
  }
  await deliver(product, 1);
  await moveClock('2031-03-31T17:00:00Z');
  await deliver(product, 20);
  const { programId } = await approvedProgram({
    type: 'accumulation',
    targetQty: 500,
    start: '2031-04-01',
    end: '2031-04-01',
  });
  await deliver(product, 400, 300);
  await deliver(await newProduct(supplier), 4000);
  await order(product, 5000);
  await moveClock('2031-04-01T17:00:00Z');
  await deliver(product, 7);

  const { items } = await supplier.ok(`GET /programs/${programId}/registrations`);
  expect(items).toMatchObject([{ outletId: outlet.id, outletName: 'Test Outlet', progressQty: 320 }]);
  expect((await outlet.ok(`GET /programs/${programId}`)).registration).toEqual(items[0]);
});

test("a program's image is kept while it is in use", async () => {
  const { url: imageUrl } = await newUpload(supplier, 'program');
  await newProgram(supplier, { imageUrl });
  server.setTime('2032-01-01T00:00:00Z');
  await sweepUploads(server.services);
  expect((await server.call(null, `GET ${imageUrl}`)).status).toBe(200);
});
