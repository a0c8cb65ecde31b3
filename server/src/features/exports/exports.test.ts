import { eq } from 'drizzle-orm';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { beforeAll, expect, test } from 'vitest';
import { link, newOutlet, newProduct, newSupplier } from '../../../test/cast';
import { useServer } from '../../../test/useServer';
import { orders } from '../../schema/orders';

const server = useServer();
const NOTE = '=1+1\n@door;+2, "back" <gate> & \u0007bell';
let supplier, rival, outlet, order, rivalOrder;

const place = (from, products, more = {}) =>
  outlet.ok('POST /orders', {
    supplierId: from.id,
    lines: products.map(({ id }) => ({ productId: id, qty: 1000 })),
    ...more,
  });

async function csvOf(as, query = '') {
  const file = await as.ok(`GET /exports/orders?${query}`);
  return Papa.parse(file.toString(), { header: true, skipEmptyLines: true }).data;
}

beforeAll(async () => {
  [supplier, rival, outlet] = await Promise.all([
    newSupplier(server),
    newSupplier(server),
    newOutlet(server, { name: 'Käse Eck' }),
  ]);
  await Promise.all([link(supplier, outlet), link(rival, outlet)]);
  const products = [
    await newProduct(supplier, { sku: '0017', name: '=1+1', price: '0.35' }),
    await newProduct(supplier, { sku: '17', name: 'Tea - green', price: '2.00' }),
  ];
  order = await place(supplier, products, { note: NOTE });
  rivalOrder = await place(rival, [await newProduct(rival, { sku: 'RIVAL' })]);
});

test('a CSV has a row for each line, and no text in it can start a formula', async () => {
  const { headers, body } = await supplier.call('GET /exports/orders?format=csv');
  expect(headers.get('content-disposition')).toBe('attachment; filename="orders.csv"');
  expect(body.toString()).toMatch(/^\ufeffOrder,/);
  expect(await csvOf(supplier)).toMatchObject([
    {
      Order: order.number,
      Outlet: 'Käse Eck',
      SKU: '0017',
      Product: "'=1+1",
      Ordered: '1000',
      Confirmed: '',
      Net: '350.00',
      Note: `'=1+1\n'@door;'+2, "back" <gate> & \u0007bell`,
    },
    { SKU: '17', Product: 'Tea - green', Net: '2000.00', Note: '' },
  ]);
});

test('an XLSX keeps text as it was typed, and figures as numbers', async () => {
  const [headings, first] = await readSheet(await supplier.ok('GET /exports/orders?format=xlsx'));
  const row = Object.fromEntries(headings.map((heading, index) => [heading, first[index]]));
  expect(row).toMatchObject({
    SKU: '0017',
    Product: '=1+1',
    Ordered: 1000,
    Confirmed: null,
    'Unit price': 0.35,
    Net: 350,
  });
  expect(row.Note).toContain('=1+1\n@door;+2, "back" <gate> &');
});

test("the list's filters apply, and a supplier gets none of another's orders", async () => {
  const skusOf = async (as, query) => (await csvOf(as, query)).map((row) => row.SKU).sort();
  expect(await skusOf(outlet)).toEqual(['0017', '17', 'RIVAL']);
  expect(await skusOf(outlet, `supplierId=${rival.id}`)).toEqual(['RIVAL']);
  expect(await skusOf(rival, `outletId=${outlet.id}`)).toEqual(['RIVAL']);
  expect(await skusOf(rival, `supplierId=${supplier.id}`)).toEqual([]);
  expect(await skusOf(supplier, 'status=delivered')).toEqual([]);
});

test('an export past the limit is refused, and says what to do', async () => {
  await server.services.db.update(orders).set({ lineCount: 50_001 }).where(eq(orders.id, rivalOrder.id));
  expect(await rival.call('GET /exports/orders')).toMatchObject({ status: 413, body: { code: 'export-too-large' } });
});

test("discounts are the order's own, and the net amounts add up to its total", async () => {
  const seller = await newSupplier(server);
  await link(seller, outlet);
  const lines = [];
  for (const [price, qty, discountPct] of [
    ['0.35', 1000, 10],
    ['19.99', 1, 25],
  ]) {
    const { id } = await newProduct(seller, { price });
    const dates = { start: '2020-01-01', end: '2999-12-31' };
    const program = await seller.ok('POST /programs', {
      type: 'promotion',
      title: 'Offer',
      body: '',
      status: 'active',
      productIds: [id],
      discountPct,
      ...dates,
    });
    const registration = await outlet.ok(`POST /programs/${program.id}/registrations`, {});
    await seller.ok(`PATCH /registrations/${registration.id}`, { status: 'approved' });
    lines.push({ productId: id, qty });
  }
  expect((await outlet.ok('POST /orders', { supplierId: seller.id, lines })).total).toBe('329.99');
  expect(await csvOf(seller)).toMatchObject([
    { Discount: '35.00', Net: '315.00' },
    { Discount: '5.00', Net: '14.99' },
  ]);
});
