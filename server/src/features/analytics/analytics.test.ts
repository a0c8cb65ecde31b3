import fc from 'fast-check';
import { expect, test } from 'vitest';
import { link, newProduct, newSupplier } from '../../../test/cast';
import { fieldRefusal, refusal } from '../../../test/refusal';
import { deliverOrder } from '../../../test/stock';
import { useServer } from '../../../test/useServer';
import { dayDate, dayTime, useShelf } from '../../../test/useShelf';

const server = useServer();
const shelf = useShelf(server);
const { count, deliver, delivery, analytics, monitor } = shelf;
const row = async (range = undefined) => (await analytics('', range)).items[0];
const namesOf = ({ items }) => items.map(({ outletName }) => outletName);
const deliverTea = (qty) => deliverOrder(shelf.supplier, shelf.shop, [{ productId: shelf.tea.id, qty }]);

test('acceptance check 7: 50 counted, 40 delivered and 30 counted ten days later is 60 consumed and 5 days', async () => {
  const { supplier, shop, tea } = shelf;
  await count(50, dayTime(10));
  await shelf.goTo(15);
  const order = await deliverTea(40);
  await shelf.goTo(20);
  await count(30);
  const figures = { latestStock: 30, consumption: 60, coverageDays: 5 };
  const { items, series } = await analytics();
  expect(items).toMatchObject([{ ...figures, outletId: shop.id, sellIn: 40, ordersPer30Days: 1, unitsPer30Days: 40 }]);
  expect(series.map(({ sellIn }) => sellIn)).toEqual([0, 0, 40, 0]);
  expect(await supplier.ok(`GET /stock-cover/working?outletId=${shop.id}&productId=${tea.id}`)).toMatchObject({
    ...figures,
    previousCount: { qty: 50, countedOn: dayDate(10) },
    deliveries: [{ source: 'order', reference: order.number, qty: 40 }],
  });
  const csv = await supplier.ok(`GET /exports/analytics?from=${dayDate(0)}&to=${dayDate(29)}&productId=${tea.id}`);
  expect(csv.toString()).toContain('Shop,,1,40,40,50,2030-06-11,40,30,2030-06-21,60,5,\r\n');

  const status = await supplier.ok(`GET /analytics/outlets/${shop.id}`);
  expect(status).toMatchObject({ lowCover: 1, lowestCoverageDays: 5, lastOrder: { id: order.id } });
  expect(status.series.at(-1)).toMatchObject({ to: dayDate(20), orders: 1, sellIn: 40 });
});

test('a count that syncs late stays on its own side of a delivery, until the delivery is set back', async () => {
  await shelf.goTo(0);
  await count(50);
  const order = await deliverTea(40);
  await shelf.goTo(12);
  const setBack = (day) => shelf.supplier.ok(`PATCH /orders/${order.id}`, { deliveredAt: dayTime(day) });
  await setBack(11);
  await count(30, dayTime(10));
  expect(await row()).toMatchObject({ consumption: 20, coverageDays: 15 });
  for (const [day, coverageDays] of [
    [10, 5],
    [11, 15],
  ]) {
    await setBack(day);
    expect([(await row()).coverageDays, (await monitor()).items[0].lowestCoverageDays]).toEqual([
      coverageDays,
      coverageDays,
    ]);
  }
});

test('each missing coverage says why, and a count that no delivery explains is kept', async () => {
  const noCoverage = (noCoverageReason, figures) => ({ coverageDays: null, noCoverageReason, ...figures });
  for (const [qty, time] of [
    [5, dayTime(1, 8)],
    [2, dayTime(1, 9)],
    [19, dayTime(5)],
    [19, dayTime(9)],
    [0, dayTime(12)],
  ]) {
    await count(qty, time);
  }
  expect(await row([0, 0])).toMatchObject(noCoverage('too-few-counts', { latestStock: null }));
  expect(await row([0, 1])).toMatchObject(noCoverage('too-few-counts', { latestStock: 2, consumption: null }));
  expect(await row([7, 8])).toMatchObject(noCoverage('unexplained-stock', { latestStock: 19, consumption: -17 }));
  expect(await row([9, 9])).toMatchObject(noCoverage('nothing-consumed', { consumption: 0 }));
  expect(await row()).toMatchObject({ coverageDays: 0, noCoverageReason: null });
});

test('the suggestion allows for days gone, deliveries since, open orders and the order multiple', async () => {
  const { supplier, shop, tea } = shelf;
  await count(50, dayTime(0));
  await count(20, dayTime(10));
  await deliver(delivery(12, dayTime(18)));
  await shop.ok('POST /orders', { supplierId: supplier.id, lines: [{ productId: tea.id, qty: 5 }] });
  await supplier.ok(`PATCH /products/${tea.id}`, { orderMultiple: 6 });
  await count(3, dayTime(10), { product: await newProduct(supplier) });
  // At 3 a day the 20 ran out before the 12 came, and 6 of those are left.
  expect((await shop.ok(`GET /stock-cover?supplierId=${supplier.id}`)).items).toMatchObject([
    { level: 'low', suggestion: { needed: 42, estimatedStock: 6, daysLeft: 2, onOrder: 5, qty: 36 } },
    { level: 'unknown', suggestion: null },
  ]);
});

test('the monitor and the analytics search, filter, sort and page every linked outlet', async () => {
  const [low, out, ended] = await Promise.all(['Đường Low', 'Out', 'Ended'].map(shelf.addShop));
  for (const [shop, qty, day] of [
    [low, 10, 19],
    [out, 0, 5],
  ]) {
    await count(50, dayTime(0), { shop });
    await count(qty, dayTime(day), { shop });
  }
  await ended.ok(`PATCH /links/${ended.linkId}`, { status: 'ended' });

  expect((await monitor('filter=lowCover')).counts).toEqual({ all: 3, overdue: 2, lowCover: 1, outOfStock: 1 });
  expect(namesOf(await monitor('filter=overdue&sort=lastReportAt'))).toEqual(['Shop', 'Out']);
  expect(namesOf(await monitor('q=duong'))).toEqual(['Đường Low']);
  expect(namesOf(await monitor('sort=lowestCoverageDays'))).toEqual(['Out', 'Đường Low', 'Shop']);
  const query = 'sort=coverageDays&direction=desc&limit=2';
  const first = await analytics(query);
  const second = await analytics(`${query}&cursor=${first.nextCursor}`);
  expect([namesOf(first), namesOf(second), second.nextCursor]).toEqual([['Đường Low', 'Out'], ['Shop'], null]);
  expect(await shelf.supplier.call('GET /stock-monitor?cursor=x')).toMatchObject(fieldRefusal('/cursor', 'cursor'));

  await shelf.supplier.ok(`PATCH /products/${shelf.tea.id}`, { archived: true });
  expect((await monitor()).counts).toMatchObject({ lowCover: 0, outOfStock: 0 });
});

test('a rival who supplies the same outlet sees none of its counts for another', async () => {
  const { shop, tea } = shelf;
  await count(0, dayTime(1));
  await deliverTea(4);
  const rival = await newSupplier(server);
  await link(rival, shop);
  const status = await rival.ok(`GET /analytics/outlets/${shop.id}`);
  expect(status).toMatchObject({ countState: 'never', lastReportAt: null, countedProducts: 0, lastOrder: null });
  expect(status.series.filter(({ sellIn }) => sellIn)).toEqual([]);
  expect((await rival.ok(`GET /stock-cover?outletId=${shop.id}`)).items).toEqual([]);
  expect(await rival.call(`GET /stock-cover/working?outletId=${shop.id}&productId=${tea.id}`)).toMatchObject(
    refusal(404, 'not-found'),
  );
});

/** Each day a shop may get a delivery or make a return, then sells some of its stock, then may count. */
const tradingDay = fc.record({
  arrives: fc.oneof(fc.constant(0), fc.integer({ min: -10, max: 60 })),
  demand: fc.nat(25),
  counts: fc.boolean(),
});

function simulate(days) {
  const [events, counts] = [[], []];
  let [stock, sold] = [40, 0];
  days.forEach(({ arrives, demand, counts: isCounted }, day) => {
    const qty = Math.max(arrives, -stock);
    const sales = Math.min(demand, stock + qty);
    [stock, sold] = [stock + qty - sales, sold + sales];
    if (qty) events.push({ day, qty });
    if (isCounted || day === 0 || day === days.length - 1) counts.push({ day, stock, sold });
  });
  return { events: [...events, ...counts], counts };
}

const shops = fc
  .array(tradingDay, { minLength: 3, maxLength: 9 })
  .map(simulate)
  .chain(({ events, counts }) =>
    fc.tuple(fc.constant(counts), fc.shuffledSubarray(events, { minLength: events.length }), fc.boolean()),
  );

test('consumption equals the true sales, in whatever order counts and deliveries arrive', async () => {
  const property = fc.asyncProperty(shops, async ([counts, arrivals, allAtOnce]) => {
    const product = (shelf.tea = await newProduct(shelf.supplier));
    const send = ({ day, qty, stock }) =>
      qty
        ? deliver(delivery(qty, dayTime(day, 7), { externalId: `${product.id} ${day}` }))
        : count(stock, dayTime(day, 20));
    if (allAtOnce) await Promise.all(arrivals.map(send));
    else for (const arrival of arrivals) await send(arrival);

    for (const [index, { day, stock, sold }] of counts.slice(1).entries()) {
      expect(await row([0, day])).toMatchObject({ latestStock: stock, consumption: sold - counts[index].sold });
    }
    expect((await monitor()).items[0].lowestCoverageDays).toBe((await row()).coverageDays);
    await shelf.supplier.ok(`PATCH /products/${product.id}`, { archived: true });
  });
  await fc.assert(property, { seed: 20300601, numRuns: 15 });
}, 120_000);
