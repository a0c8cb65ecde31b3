import { expect, test } from 'vitest';
import { newProduct, newSupplier } from '../../../test/cast';
import { useServer } from '../../../test/useServer';

const server = useServer();

test('of two updates made from one version, one is kept and the other is told', async () => {
  const [supplier, stranger] = await Promise.all([newSupplier(server), newSupplier(server)]);
  const { id } = await newProduct(supplier, { price: '1.00' });
  const tag = (await supplier.call(`GET /products/${id}`)).headers.get('etag');
  const edit = (as, price, ifMatch) => as.call(`PATCH /products/${id}`, { price }, { 'if-match': ifMatch });

  const answers = await Promise.all([edit(supplier, '2.00', tag), edit(supplier, '3.00', tag)]);
  const [kept, refused] = answers.toSorted((a, b) => a.status - b.status);
  expect(refused).toMatchObject({ status: 412, body: { code: 'stale' } });
  expect(await supplier.ok(`GET /products/${id}`)).toEqual(kept.body);

  expect((await edit(stranger, '4.00', tag)).status).toBe(404);
  expect((await edit(supplier, '4.00', `W/${kept.headers.get('etag')}`)).body.price).toBe('4.00');
  expect((await edit(supplier, '5.00', '*')).body.price).toBe('5.00');
});
