import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../server/src/platform/config';
import { startServer } from '../../server/src/startServer';
import { ApiClient } from '../support/ApiClient';
import { DAY } from './planOrders';
import { prepareDemo } from './prepareDemo';

test('the demo is made once, and its sign-ins open three months of orders and pictured products', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'sro-demo-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const dataDir = join(folder, 'data');
  const signIns = await prepareDemo(dataDir);
  expect(await prepareDemo(dataDir)).toBe(signIns);

  const server = await startServer(readConfig({ DATA_DIR: dataDir, PORT: '0' }));
  onTestFinished(server.close);
  const api = new ApiClient(server.url);
  const [, password, identifier] = /password (\S+)\n\s+Supplier owner\s+(\S+)/.exec(signIns);
  await api.authenticate('/auth/login', { identifier, password });

  const orders = await api.list('/orders');
  expect(new Set(orders.map((order) => order.status))).toEqual(
    new Set(['submitted', 'confirmed', 'shipping', 'delivered', 'cancelled', 'rejected']),
  );
  expect(Date.parse(orders[0].createdAt) - Date.parse(orders.at(-1).createdAt)).toBeGreaterThan(84 * DAY);

  const { counts } = await api.get('/stock-monitor');
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(0);
  const queue = await api.list('/review-queue');
  expect(queue.filter(({ late }) => late)).toHaveLength(1);
  expect(queue.filter(({ repeatedPhotos }) => repeatedPhotos.length > 0)).toHaveLength(1);

  expect(new Set((await api.list('/issues')).map(({ status }) => status))).toEqual(new Set(['open', 'closed']));
  expect((await api.get('/badges')).chat).toBeGreaterThan(0);

  const [product] = await api.list('/products');
  expect((await fetch(server.url + product.imageUrls[0])).headers.get('content-type')).toMatch(/^image\//);
}, 240_000);
