import type { Order } from '@sro/domain/orders/schemas';
import type { Product } from '@sro/domain/products/schemas';
import axios, { type InternalAxiosRequestConfig } from 'axios';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, it, vi } from 'vitest';
import { launchServer } from './support/launchServer';
import { createOwner, link } from './support/people';

// The app's own store and client run here against the real server. Only the device is stood in for.
const { disk } = vi.hoisted(() => ({ disk: new Map<string, string>() }));
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('@/utils/toast', () => ({ toast: { success: vi.fn(), error: vi.fn() } }));
vi.mock('@/services/photos/heldPhotos', () => ({ releasePhotos: vi.fn() }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async (key: string) => disk.get(key) ?? null, setItem: disk.set.bind(disk) },
}));
vi.mock('expo-secure-store', () => ({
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
    ...(await import('../mobile/store/outbox/sendOutbox')),
  };
  await app.store.dispatch(app.restoreSession());
  return app;
}

it('delivers every order exactly once through lost requests, lost replies, restarts and expired tokens', async () => {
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

  async function restart() {
    app = await startApp();
  }

  async function send() {
    const killed = new Promise((resolve) => (kill = () => resolve('killed')));
    if ((await Promise.race([killed, app.store.dispatch(app.sendOutbox())])) === 'killed') await restart();
  }

  const steps = fc.array(fc.constantFrom(place, send, send, restart), { minLength: 4, maxLength: 10 });
  // A token that has just been refreshed has not expired.
  const scripts = fc
    .array(fc.constantFrom(...faults), { minLength: 3, maxLength: 10 })
    .filter((list) => list.every((fault, n) => fault !== 'expired token' || list[n - 2] !== fault));

  await fc.assert(
    fc.asyncProperty(steps, scripts, async (run, faulty) => {
      script = [...faulty];
      for (const step of [place, ...run]) await step();
      script = [];
      await send();

      expect(app.store.getState().outbox).toEqual([]);
      const arrived = await supplier.api.list<Order>('/orders');
      expect(arrived.map(({ id }) => id).sort()).toEqual([...placed].sort());
    }),
    { seed: 20, numRuns: 20, endOnFailure: true },
  );
});
