import { expect, test } from 'vitest';
import { link, newOutlet, newProduct, newSupplier } from '../../../test/cast';
import { useServer } from '../../../test/useServer';

const server = useServer();

test('a stock report counts, and is listed, for 7 days from its arrival', async () => {
  server.setTime('2026-05-01T10:00:00Z');
  const [supplier, outlet] = await Promise.all([newSupplier(server), newOutlet(server)]);
  await link(supplier, outlet);
  const lines = [{ productId: (await newProduct(supplier)).id, qtyOnHand: 1 }];
  await outlet.ok('POST /stock-reports', { supplierId: supplier.id, lines, countedAt: '2026-04-01T10:00:00Z' });
  for (const [time, count] of [
    ['2026-05-08T09:59:59Z', 1],
    ['2026-05-08T10:00:00Z', 0],
  ]) {
    server.setTime(time);
    await supplier.signInAgain();
    expect((await supplier.ok('GET /home/counts')).recentStockReports).toBe(count);
    expect((await supplier.ok('GET /stock-reports?recent=true')).items).toHaveLength(count);
  }
});
