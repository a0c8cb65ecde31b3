import type { Order } from '@sro/domain/orders/schemas';
import type { Product } from '@sro/domain/products/schemas';
import type { StockReportSummary } from '@sro/domain/stock/schemas';
import axios, { type InternalAxiosRequestConfig } from 'axios';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, expect, it, vi } from 'vitest';
import { launchServer } from './support/launchServer';
import { createOwner, link } from './support/people';

// The app's own store and client run here against the real server. Only the device is stood in for.
const { disk, copies } = vi.hoisted(() => ({ disk: new Map<string, string>(), copies: new Map<string, string>() }));
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('@/utils/toast', () => ({ toast: { success: vi.fn(), error: vi.fn() } }));
vi.mock('expo-localization', () => ({ getLocales: () => [] }));
vi.mock('expo-crypto', async () => ({ getRandomBytes: (await import('node:crypto')).randomBytes }));
vi.mock('@/services/photos/photoPart', () => ({ photoPart: async (uri: string) => (await fetch(uri)).blob() }));
vi.mock('@/services/photos/photoCopies', () => ({
  saveCopy: async (_: string, id: string, uri: string) => copies.set(id, uri),
  findCopy: async (_: string, id: string) => copies.get(id),
  removeCopy: async (_: string, id: string) => copies.delete(id),
}));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async (key: string) => disk.get(key) ?? null, setItem: disk.set.bind(disk) },
}));
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 0,
  getItemAsync: async (key: string) => disk.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => disk.set(key, value),
}));

const server = await launchServer();
afterAll(server.stop);

const faults = ['none', 'lost request', 'lost reply', 'expired token', 'killed'] as const;
const http = axios.getAdapter('http');
let script: (typeof faults)[number][] = [];
let kill = () => {};

axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
  const fault = config.url === '/health' ? 'none' : script.shift();
  if (fault === 'lost request') throw new Error(fault);
  if (fault === 'expired token') config.headers.Authorization = 'Bearer expired';
  const reply = await http(config);
  if (fault === 'lost reply') throw new Error(fault);
  // The server has done its work, and the app never runs another line.
  return fault === 'killed' ? new Promise(() => kill()) : reply;
};

/** Fresh modules, so that nothing but the disk carries over. */
async function startApp() {
  vi.resetModules();
  const app = {
    ...(await import('../mobile/store/store')),
    ...(await import('../mobile/store/session')),
    ...(await import('../mobile/store/outbox/changeOutbox')),
    ...(await import('../mobile/store/outbox/orderWork')),
    ...(await import('../mobile/store/outbox/queueReport')),
    ...(await import('../mobile/store/outbox/sendOutbox')),
    ...(await import('../mobile/store/reportDrafts')),
    ...(await import('../mobile/services/photos/heldPhotos')),
  };
  await app.store.dispatch(app.restoreSession());
  return app;
}

it('delivers every order and report exactly once through lost requests, lost replies, restarts and expired tokens', async () => {
  const supplier = await createOwner(server.url, {
    kind: 'supplier',
    name: 'Harbour',
    currency: 'GBP',
    timeZone: 'UTC',
  });
  const outlet = await createOwner(server.url, { kind: 'outlet', name: 'Corner Shop' });
  await link(supplier, outlet);
  const tea = await supplier.api.post<Product>('/products', { sku: 'T', name: 'Tea', unit: 'box', price: '1.00' });
  const line = { productId: tea.id, name: 'Tea', unit: 'box', unitPrice: '1.00', orderMultiple: 1, archived: false };

  disk.set('serverAddress', JSON.stringify(server.url));
  let app = await startApp();
  const { identifier, password } = outlet;
  await app.store.dispatch(app.signIn(await outlet.api.post('/auth/login', { identifier, password })));
  const placed: string[] = [];

  async function place() {
    const id = randomUUID();
    const cart = { lines: [{ ...line, qty: 1 }], note: '', requestedDate: null };
    const draft = { supplierId: tea.supplierId, supplierName: 'Harbour', currency: 'GBP', total: '1.00', cart };
    await app.store.dispatch(app.queue(app.orderWork(id, draft)));
    placed.push(id);
  }

  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const reported: string[] = [];

  async function report() {
    const subject = { supplierId: tea.supplierId, form: 'display' } as const;
    const photoUrls = await Promise.all(
      [1, 2].map(() => app.holdPhoto(`data:image/jpeg;base64,${image.toString('base64')}`)),
    );
    app.store.dispatch(app.draftActions.photosChanged({ subject, photoUrls, at: Date.now() }));
    await app.store.dispatch(app.queueReport({ ...subject, supplierName: 'Harbour' }));
    reported.push(photoUrls.join());
  }

  async function restart() {
    app = await startApp();
  }

  async function send() {
    const killed = new Promise((resolve) => (kill = () => resolve('killed')));
    if ((await Promise.race([killed, app.store.dispatch(app.sendEverything())])) === 'killed') await restart();
  }

  // Lanes run side by side, so a run keeps to one kind of work, and each fault meets the same request every time.
  const steps = fc
    .constantFrom(place, report)
    .chain((add) =>
      fc
        .array(fc.constantFrom(add, send, send, restart), { minLength: 4, maxLength: 10 })
        .map((rest) => [add, ...rest]),
    );
  // A token that has just been refreshed has not expired.
  const scripts = fc
    .array(fc.constantFrom(...faults), { minLength: 3, maxLength: 10 })
    .filter((list) => list.every((fault, n) => fault !== 'expired token' || list[n - 2] !== fault));

  await fc.assert(
    fc.asyncProperty(steps, scripts, async (run, faulty) => {
      script = [...faulty];
      for (const step of run) await step();
      script = [];
      await send();

      expect(app.store.getState().outbox).toEqual([]);
      const arrived = await supplier.api.list<Order>('/orders');
      expect(arrived.map(({ id }) => id).sort()).toEqual([...placed].sort());
      const reports = await supplier.api.list<StockReportSummary>('/stock-reports');
      expect(reports.map(({ photoUrls }) => photoUrls.join()).sort()).toEqual([...reported].sort());
      expect([...copies.keys()]).toEqual([]);
    }),
    { seed: 20, numRuns: 24, endOnFailure: true },
  );
});
