import { expect, test } from 'vitest';
import { link, newOutlet, newSupplier } from '../../../test/cast';
import { newUpload } from '../../../test/images';
import { newKey } from '../../../test/keys';
import { fieldRefusal, refusal } from '../../../test/refusal';
import { useServer } from '../../../test/useServer';

const server = useServer();
const titles = async (as, query = '') => (await as.ok(`GET /posts?${query}`)).items.map(({ title }) => title);

test('an outlet reads the posts of its active suppliers, newest first', async () => {
  const [drinks, snacks, outlet] = await Promise.all([newSupplier(server), newSupplier(server), newOutlet(server)]);
  const { id: linkId } = await link(drinks, outlet);
  await link(snacks, outlet);
  const { id } = await drinks.ok('POST /posts', { title: 'Cola' });
  await snacks.ok('POST /posts', { title: 'Crisps', body: 'New flavours' });
  expect(await titles(outlet)).toEqual(['Crisps', 'Cola']);
  expect(await titles(outlet, `supplierId=${drinks.id}`)).toEqual(['Cola']);
  await outlet.ok(`PATCH /links/${linkId}`, { status: 'ended' });
  expect(await titles(outlet)).toEqual(['Crisps']);
  expect(await outlet.call(`GET /posts/${id}`)).toMatchObject(refusal(404, 'not-found'));
});

test('a post is edited and removed, and the feed tells each step', async () => {
  const supplier = await newSupplier(server);
  const key = await newKey(server, supplier, ['posts:read', 'posts:write']);
  const [image, productImage] = await Promise.all([newUpload(supplier, 'post'), newUpload(supplier)]);
  const wrongImage = await supplier.call('POST /posts', { title: 'A', imageUrl: productImage.url });
  expect(wrongImage).toMatchObject(fieldRefusal('/imageUrl', 'upload'));
  const { id } = await key.ok('POST /posts', { title: 'A', body: 'Text', imageUrl: image.url });
  const edit = () => supplier.call(`PATCH /posts/${id}`, { title: 'B' }, { 'if-match': '"1"' });
  expect((await edit()).body).toMatchObject({ title: 'B', body: 'Text', imageUrl: image.url });
  expect(await edit()).toMatchObject(refusal(412, 'stale'));
  await supplier.ok(`DELETE /posts/${id}`);
  expect(await titles(supplier)).toEqual([]);
  const types = async () => (await key.ok('GET /changes')).items.map(({ type }) => type);
  await expect.poll(types).toEqual(['post.created', 'post.updated', 'post.deleted']);
});
