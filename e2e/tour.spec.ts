import { readdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { DAY } from '../tools/demo/planOrders';
import { prepareDemo } from '../tools/demo/prepareDemo';
import { findAccessFaults, findFaults } from '../tools/tour/findFaults';
import { openGuide, views } from '../tools/tour/openGuide';
import { openStage, type Stage } from '../tools/tour/openStage';
import { stops, walkers } from '../tools/tour/stops';

// The demo is slow to make, so these tests share one.
test.describe.configure({ mode: 'serial', timeout: 900_000 });
let stage: Stage;

test.beforeAll(async () => {
  test.setTimeout(600_000);
  const demo = test.info().outputPath();
  const signIns = await prepareDemo(`${demo}/data`);
  expect(await prepareDemo(`${demo}/data`), 'The demo is made only once').toBe(signIns);
  stage = await openStage(`${demo}/data`);
});

test.afterAll(() => stage?.close());

test('the demo holds three months of trade in every state', async () => {
  const { api } = stage.people.supplier;
  const orders = await api.list('/orders');
  expect(new Set(orders.map((order) => order.status))).toEqual(
    new Set(['submitted', 'confirmed', 'shipping', 'delivered', 'cancelled', 'rejected']),
  );
  expect(Date.parse(orders[0].createdAt) - Date.parse(orders.at(-1).createdAt)).toBeGreaterThan(84 * DAY);
  expect(await api.list('/deliveries')).not.toEqual([]);

  const { counts } = await api.get('/stock-monitor');
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(0);
  const queue = await api.list('/review-queue');
  expect(queue.filter(({ late }) => late)).toHaveLength(1);
  expect(queue.filter(({ repeatedPhotos }) => repeatedPhotos.length > 0)).toHaveLength(1);

  expect(new Set((await api.list('/issues')).map(({ status }) => status))).toEqual(new Set(['open', 'closed']));
  expect((await api.get('/badges')).chat).toBeGreaterThan(0);

  const [product] = await api.list('/products');
  expect((await fetch(stage.url + product.imageUrls[0])).headers.get('content-type')).toMatch(/^image\//);
});

test('the tour stops at every route', () => {
  const routes = readdirSync(new URL('../mobile/app', import.meta.url), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`);
  const toured = Object.values(stops)
    .flat()
    .map(({ path }) => path.replace(/\?.*/, '').replace(/{\w+}/, '[id]').replace('/nowhere', '/+not-found'));
  expect(new Set(toured)).toEqual(new Set(routes));
});

test('no screen or dialog fails axe, overflows, shows raw text or writes to the console', async ({ browser }) => {
  const faults: string[] = [];
  await Promise.all(
    walkers.map(async (walker) => {
      const guide = await openGuide(browser, stage, walker === 'desk' ? views.desk : views.phone);
      const { page } = guide;
      await guide.signIn(walker);
      for (const stop of stops[walker]) {
        const name = `${walker}-${stop.name}`;
        await guide.visit(stop).catch((error) => faults.push(`${name}: ${error}`));
        const found = [...(await findFaults(page)), ...(await findAccessFaults(page)), ...guide.takeLog()];
        if (await guide.showsLoadError()) found.push('did not load');
        faults.push(...found.map((fault) => `${name}: ${fault}`));
      }
      await page.close();
    }),
  );
  expect(faults).toEqual([]);
});
