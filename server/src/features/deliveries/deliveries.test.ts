import { expect, test } from 'vitest';
import { refusal } from '../../../test/refusal';
import { deliverOrder, newDisplay } from '../../../test/stock';
import { useServer } from '../../../test/useServer';
import { dayTime, useShelf } from '../../../test/useShelf';

const shelf = useShelf(useServer());
const { count, deliver, delivery, analytics, monitor } = shelf;
const outcomesOf = ({ results }) =>
  results.map(({ outcome, error }) => error?.errors?.[0].pointer ?? error?.code ?? outcome);

test('good deliveries go in, bad ones say why, and one sent again is replaced or left alone', async () => {
  const { supplier, shop, tea } = shelf;
  const order = await deliverOrder(supplier, shop, [{ productId: tea.id, qty: 1 }]);
  await supplier.ok(`PATCH /orders/${order.id}`, { externalId: 'SO-1' });
  const twice = (qty) => ({ lines: [qty, qty].map(() => ({ sku: '0017', qty })) });
  const sale = delivery(0, dayTime(3), { externalId: 'D-1', ...twice(10) });
  expect(await supplier.ok('POST /deliveries/batch', { items: [sale], dryRun: true })).toMatchObject({ created: 1 });

  const answer = await deliver(
    sale,
    delivery(-4, dayTime(4)),
    delivery(1, dayTime(21)),
    delivery(2, dayTime(1), { lines: [{ sku: '17', qty: 2 }] }),
    delivery(3, dayTime(1), { linkId: undefined }),
    delivery(4, dayTime(1), { linkId: undefined, linkExternalId: 'Nobody' }),
    delivery(5, dayTime(1), twice(9_999_999)),
    delivery(6, dayTime(1), { externalId: 'SO-1' }),
  );
  expect(outcomesOf(answer)).toEqual([
    ...['created', 'created', '/deliveredAt', '/lines/0/sku', '/linkId', '/linkExternalId', '/lines/1/qty'],
    'delivery-is-order',
  ]);
  expect((await analytics()).totals).toMatchObject({ orders: 2, sellIn: 17 });
  expect(await supplier.call(`PATCH /orders/${order.id}`, { externalId: 'D-1' })).toMatchObject(
    refusal(409, 'external-id-taken'),
  );

  expect(outcomesOf(await deliver(sale, { ...sale, ...twice(15) }))).toEqual(['unchanged', 'updated']);
  expect((await supplier.ok('GET /deliveries?externalId=D-1')).items).toMatchObject([{ lines: [{ qty: 30 }] }]);
  const program = await newDisplay(supplier, [shop], { productIds: [tea.id] });
  expect((await shop.ok(`GET /programs/${program.id}`)).registration.progressQty).toBe(27);
  await deliver({ ...sale, ...twice(0) });
  expect((await analytics()).totals).toMatchObject({ orders: 1, sellIn: -3 });
});

test('of two items with one back-office id the later stands, and batches that cross all go in', async () => {
  const sale = (externalId, qty) => delivery(qty, dayTime(3), { externalId });
  expect(outcomesOf(await deliver(sale('A', 1), sale('A', 1), sale('A', 5)))).toEqual([
    'created',
    'unchanged',
    'updated',
  ]);
  expect((await analytics()).totals).toMatchObject({ orders: 1, sellIn: 5 });

  const sales = Array.from({ length: 30 }, (_, n) => sale(`S${n}`, 2));
  const answers = await Promise.all([deliver(...sales), deliver(...sales.toReversed())]);
  expect(answers.map(({ created }) => created).sort()).toEqual([0, 30]);
  expect((await analytics()).totals).toMatchObject({ orders: 31, sellIn: 65 });
});

test("a batch that delivers orders records each, and brings each outlet's cover up to date", async () => {
  const { supplier, tea } = shelf;
  const items = [];
  for (const [shop, qty] of [
    [shelf.shop, 10],
    [await shelf.addShop('Stall'), 50],
  ]) {
    for (const day of [10, 20]) await count(20, dayTime(day), { shop });
    const { id } = await shop.ok('POST /orders', { supplierId: supplier.id, lines: [{ productId: tea.id, qty }] });
    const externalId = `SO-${qty}`;
    items.push(
      { id, externalId, status: 'confirmed' },
      { id, status: 'shipping' },
      { externalId, status: 'delivered' },
    );
  }
  expect(await supplier.ok('POST /orders/status/batch', { items })).toMatchObject({ updated: 6 });
  expect((await analytics()).totals).toMatchObject({ orders: 2, sellIn: 60 });
  const { items: outlets } = await monitor();
  expect(Object.fromEntries(outlets.map((row) => [row.outletName, row.lowestCoverageDays]))).toEqual({
    Shop: 20,
    Stall: 4,
  });
});

test('deliveries follow their link: a released outlet loses them, and meets those of the link that it claims', async () => {
  const { supplier, shop } = shelf;
  const seen = async () => (await shop.ok('GET /deliveries')).items;
  const coverage = async () => [
    (await analytics()).items[0].coverageDays,
    (await monitor()).items[0].lowestCoverageDays,
  ];
  const { inviteCode } = await supplier.ok('POST /links', { name: 'Rightful', externalId: 'C-2' });
  await count(50, dayTime(0));
  await count(30, dayTime(10));
  await deliver(delivery(40, dayTime(5)), delivery(10, dayTime(5), { linkId: undefined, linkExternalId: 'C-2' }));
  expect(await seen()).toMatchObject([{ externalId: null, lines: [{ qty: 40 }] }]);
  expect(await coverage()).toEqual([5, 5]);

  await supplier.ok(`POST /links/${shop.linkId}/release`);
  expect([await seen(), (await analytics()).items, (await monitor()).items]).toEqual([[], [], []]);
  expect(await shop.call(`GET /stock-cover?supplierId=${supplier.id}`)).toMatchObject(refusal(404, 'not-found'));

  await shop.ok('POST /links/redeem', { inviteCode });
  expect(await seen()).toMatchObject([{ lines: [{ qty: 10 }] }]);
  expect(await coverage()).toEqual([10, 10]);
});
