import { expect, test } from 'vitest';
import { link, newOutlet, newProduct, newSupplier } from '../../../test/cast';
import { newKey } from '../../../test/keys';
import { useServer } from '../../../test/useServer';

const server = useServer();

/** A record's entries, oldest first, each with the fields that it changed. */
async function editsOf(supplier, { id }) {
  const { items } = await supplier.ok(`GET /audit-trail?recordId=${id}`);
  return items.reverse().map(({ changes }) => changes.map(({ field, from, to }) => `${field}: ${from} > ${to}`));
}

test("a product's entries hold its old and new values, and a patch that changes nothing makes none", async () => {
  const supplier = await newSupplier(server);
  const key = await newKey(server, supplier);
  const product = await newProduct(supplier, { sku: 'TEA', price: '2.50' });
  const { id: categoryId } = await supplier.ok('POST /categories', { name: 'Drinks' });
  await supplier.ok(`PATCH /products/${product.id}`, { price: '3', categoryId });
  expect((await key.ok(`PATCH /products/${product.id}`, { price: '3.00', categoryId })).version).toBe(2);
  await key.ok('POST /products/batch', { items: [{ sku: 'TEA', price: '2.75', externalId: 'P-1' }] });
  await supplier.ok(`DELETE /categories/${categoryId}`);
  expect(await editsOf(supplier, product)).toEqual([
    [],
    ['price: 2.50 > 3.00', 'category:  > Drinks'],
    ['price: 3.00 > 2.75', 'externalId:  > P-1'],
    ['category: Drinks > '],
  ]);
});

test("a link's entries hold its name and status, and never its invite code", async () => {
  const supplier = await newSupplier(server);
  const kiosk = await supplier.ok('POST /links', { name: 'Kiosk', externalId: 'C-1' });
  await supplier.ok(`PATCH /links/${kiosk.id}`, { name: 'Kiosk' });
  await supplier.ok('POST /links/batch', { items: [{ externalId: 'C-1', name: 'Station' }] });
  await supplier.ok(`POST /links/${kiosk.id}/code`);
  await supplier.ok(`PATCH /links/${kiosk.id}`, { status: 'ended' });
  expect(await editsOf(supplier, kiosk)).toEqual([[], ['name: Kiosk > Station'], [], ['status: pending > ended']]);
});

test("an order's entries hold its total and back-office id", async () => {
  const [supplier, outlet] = await Promise.all([newSupplier(server), newOutlet(server)]);
  await link(supplier, outlet);
  const { id: productId } = await newProduct(supplier, { price: '2.50' });
  const order = await outlet.ok('POST /orders', { supplierId: supplier.id, lines: [{ productId, qty: 4 }] });
  const short = { id: order.id, status: 'confirmed', lines: [{ productId, qty: 3 }], reason: 'Short' };
  await supplier.ok('POST /orders/status/batch', { items: [{ ...short, externalId: 'SO-1' }] });
  await supplier.ok(`PATCH /orders/${order.id}/status`, { status: 'shipping' });
  expect(await editsOf(supplier, order)).toEqual([[], ['total: 10.00 > 7.50', 'externalId:  > SO-1'], []]);
});
