import { expect, test } from 'vitest';
import { link, newColleague, newOutlet, newProduct, newSupplier } from '../../../test/cast';
import { newUpload } from '../../../test/images';
import { listen } from '../../../test/listen';
import { useServer } from '../../../test/useServer';
import { numberChanges } from '../changes/followChanges';

const server = useServer();

async function badgesOf(as) {
  await numberChanges(server.services.db);
  return as.ok('GET /badges');
}

test("badges count the other side's orders until each person has looked", async () => {
  const [supplier, outlet] = await Promise.all([newSupplier(server), newOutlet(server)]);
  await link(supplier, outlet);
  const clerk = await newColleague(server, supplier);
  const lines = [{ productId: (await newProduct(supplier)).id, qty: 1 }];
  const place = () => outlet.ok('POST /orders', { supplierId: supplier.id, lines });
  const [first, second] = [await place(), await place()];
  for (const status of ['confirmed', 'shipping']) await supplier.ok(`PATCH /orders/${first.id}/status`, { status });
  const counts = async (...people) => (await Promise.all(people.map(badgesOf))).map(({ orders }) => orders);
  expect(await counts(supplier, clerk, outlet, await newColleague(server, supplier))).toEqual([2, 2, 1, 0]);

  const { upTo } = await badgesOf(supplier);
  const otherDevice = await listen(server, supplier);
  await supplier.ok('POST /badges/seen', { topic: 'orders', recordId: second.id, upTo });
  await otherDevice.hears({ kind: 'badge' });
  expect(await counts(supplier, clerk)).toEqual([1, 2]);

  await outlet.ok(`PATCH /orders/${second.id}/status`, { status: 'cancelled' });
  expect(await counts(supplier)).toEqual([2]);
  await supplier.ok('POST /badges/seen', { topic: 'orders', upTo });
  await clerk.ok('POST /badges/seen', { topic: 'orders', upTo: Number.MAX_SAFE_INTEGER });
  expect(await counts(supplier, clerk)).toEqual([1, 0]);
  await place();
  expect(await counts(supplier, clerk)).toEqual([2, 1]);
});

test('a stock report badges the supplier, and its review the outlet', async () => {
  const [supplier, outlet] = await Promise.all([newSupplier(server), newOutlet(server)]);
  await link(supplier, outlet);
  const lines = [{ productId: (await newProduct(supplier)).id, qtyOnHand: 4 }];
  const photoUrls = [(await newUpload(outlet, 'shelf')).url];
  const { id } = await outlet.ok('POST /stock-reports', { supplierId: supplier.id, lines, photoUrls });
  expect([await badgesOf(supplier), await badgesOf(outlet)]).toMatchObject([{ reviews: 1 }, { reviews: 0 }]);
  await supplier.ok(`PATCH /stock-reports/${id}/review`, { displayStatus: 'compliant' });
  expect(await badgesOf(outlet)).toMatchObject({ reviews: 1, orders: 0 });
});
