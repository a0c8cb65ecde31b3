import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test, vi } from 'vitest';
import { fileStore } from '../src/platform/fileStore';
import { link, newColleague, newEmail, newOutlet, newProduct, newSupplier } from './cast';
import { formWith, plainImage } from './images';
import { useServer } from './useServer';

const server = useServer();

async function newPair() {
  const [supplier, outlet] = await Promise.all([newSupplier(server), newOutlet(server)]);
  const [{ id: linkId }, product] = await Promise.all([link(supplier, outlet), newProduct(supplier)]);
  const order = () =>
    outlet.ok('POST /orders', { supplierId: supplier.id, lines: [{ productId: product.id, qty: 1 }] });
  return { supplier, outlet, linkId, product, order };
}

test('orders go on while the photo store hangs', async () => {
  const { outlet, order } = await newPair();
  let release;
  const hang = new Promise((resolve) => (release = resolve));
  const put = vi.spyOn(fileStore(server.services), 'put').mockReturnValue(hang);
  const photo = formWith(await plainImage().png().toBuffer());
  // More than the database has connections.
  const uploads = Array.from({ length: 12 }, () => outlet.ok('POST /uploads?purpose=shelf', photo));
  await vi.waitUntil(() => put.mock.calls.length === uploads.length, { timeout: 30_000 });
  expect(await order()).toMatchObject({ status: 'submitted' });
  release();
  await Promise.all(uploads);
});

test('an admin who is removed while their request is on its way cannot invite themselves back', async () => {
  const owner = await newSupplier(server);
  const admin = await newColleague(server, owner, 'admin');
  const { user } = await admin.ok('GET /me');
  const headers = { authorization: `Bearer ${admin.accessToken}`, 'content-type': 'application/json' };
  const slow = request(`${server.url}/invites`, { method: 'POST', headers: { ...headers, expect: '100-continue' } });
  await once(slow, 'continue');
  await admin.ok('GET /me');
  await owner.ok(`DELETE /members/${user.id}`);
  const [answer] = await once(slow.end(JSON.stringify({ identifier: newEmail(), role: 'admin' })), 'response');
  expect(answer.resume().statusCode).toBe(403);
});

test('a sale sent at once as an order and as an outside delivery is kept as one of them', async () => {
  const { supplier, linkId, product, order } = await newPair();
  for (let sale = 0; sale < 10; sale++) {
    const externalId = `S-${sale}`;
    const delivery = { externalId, linkId, deliveredAt: new Date(), lines: [{ sku: product.sku, qty: 1 }] };
    const { id } = await order();
    const [batch, tagging] = await Promise.all([
      supplier.ok('POST /deliveries/batch', { items: [delivery] }),
      supplier.call(`PATCH /orders/${id}`, { externalId }),
    ]);
    expect(tagging.status).toBe(batch.created ? 409 : 200);
  }
});
