import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { link, newOutlet, newProduct, newSupplier } from '../../../test/cast';
import { fieldRefusal, refusal } from '../../../test/refusal';
import { useServer } from '../../../test/useServer';

const server = useServer();
const rice = { sku: '0017', name: 'Rice', unit: 'bag', price: '2.5' };
const namesOf = async (as, path) => (await as.ok(`GET ${path}`)).items.map(({ name }) => name);
let supplier, outlet, catalogue;

beforeEach(async () => {
  [supplier, outlet] = await Promise.all([newSupplier(server), newOutlet(server)]);
  await link(supplier, outlet);
  catalogue = `/catalogue?supplierId=${supplier.id}`;
});

afterEach(() => server.setTime(undefined));

describe('products', () => {
  test('a SKU is trimmed, otherwise kept exactly, and unique for its supplier', async () => {
    expect(await newProduct(supplier, { ...rice, sku: ' 0017 ' })).toMatchObject({ sku: '0017', price: '2.50' });
    const other = await newProduct(supplier, { sku: '17' });
    expect(await supplier.call('POST /products', rice)).toMatchObject(refusal(409, 'sku-taken'));
    expect(await supplier.call(`PATCH /products/${other.id}`, { sku: '0017' })).toMatchObject(
      refusal(409, 'sku-taken'),
    );
    expect((await newProduct(await newSupplier(server), rice)).sku).toBe('0017');
  });

  test('a price finer than the currency is refused, never rounded', async () => {
    const tooFine = fieldRefusal('/price', 'amount-decimals');
    expect(await supplier.call('POST /products', { ...rice, price: '2.505' })).toMatchObject(tooFine);
    expect((await newProduct(supplier, { price: '9999999999.99' })).price).toBe('9999999999.99');
    const inDong = await newSupplier(server, { currency: 'VND' });
    const product = await newProduct(inDong, { price: '12345.00' });
    expect(product).toMatchObject({ price: '12345', currency: 'VND' });
    expect(await inDong.call(`PATCH /products/${product.id}`, { price: '0.5' })).toMatchObject(tooFine);
    expect((await inDong.ok(`PATCH /products/${product.id}`, { price: '0' })).price).toBe('0');
  });

  test('of a first price with cents and a change to a currency without them, only one goes through', async () => {
    const answers = await Promise.all([
      supplier.call(`PATCH /organizations/${supplier.id}`, { currency: 'JPY' }),
      supplier.call('POST /products', rice),
    ]);
    expect([
      [200, 422],
      [409, 201],
    ]).toContainEqual(answers.map(({ status }) => status));
  });

  test('a retry gives the product as it is now, and a refusal leaves its id free', async () => {
    const input = { ...rice, id: randomUUID() };
    expect((await supplier.call('POST /products', { ...input, price: '0.001' })).status).toBe(422);
    expect((await supplier.call('POST /products', input)).status).toBe(201);
    await supplier.ok(`PATCH /products/${input.id}`, { price: '3' });
    expect(await supplier.call('POST /products', input)).toMatchObject({ status: 200, body: { price: '3.00' } });
    expect(await supplier.call('POST /products', { ...input, unit: 'kg' })).toMatchObject(refusal(409, 'id-reused'));
  });

  test('an edit changes only what it sends, and search follows it', async () => {
    const product = await newProduct(supplier, { ...rice, barcode: '8934', orderMultiple: 24, externalId: 'P-1' });
    const edited = await supplier.ok(`PATCH /products/${product.id}`, { name: 'Noodles', barcode: null });
    expect(edited).toEqual({ ...product, version: 2, name: 'Noodles', barcode: null, updatedAt: edited.updatedAt });
    expect(await namesOf(supplier, '/products?q=noodles+0017&externalId=P-1')).toEqual(['Noodles']);
    for (const filter of ['q=rice', 'q=8934', 'externalId=P-2']) {
      expect(await namesOf(supplier, `/products?${filter}`)).toEqual([]);
    }
    expect((await outlet.ok(`GET /products/${product.id}`)).externalId).toBeNull();
  });
});

describe('the catalogue', () => {
  test('leaves an archived product out until it is restored', async () => {
    const { id } = await newProduct(supplier, rice);
    await supplier.ok(`PATCH /products/${id}`, { archived: true });
    expect(await namesOf(outlet, `${catalogue}&archived=true`)).toEqual([]);
    expect(await namesOf(supplier, '/products?archived=false')).toEqual([]);
    expect(await namesOf(supplier, '/products?archived=true')).toEqual(['Rice']);
    await supplier.ok(`PATCH /products/${id}`, { archived: false });
    expect(await namesOf(outlet, catalogue)).toEqual(['Rice']);
  });

  test.each(['NFC', 'NFD'])('finds words in any order without case or accents, in names stored as %s', async (form) => {
    const [sugar, milk] = ['Đường trắng', 'Sữa tươi 100%'].map((name) => name.normalize(form));
    await newProduct(supplier, { name: sugar, sku: 'A_1', barcode: '8934567' });
    await newProduct(supplier, { name: milk, sku: 'AB1' });
    const search = (q) => namesOf(outlet, `${catalogue}&q=${encodeURIComponent(q)}`);
    for (const q of ['duong', 'TRANG Đường', 'đường'.normalize('NFD'), '93456', 'a_1']) {
      expect(await search(q), q).toEqual([sugar]);
    }
    for (const q of ['sua', 'Sữa', '%']) expect(await search(q), q).toEqual([milk]);
    for (const q of ['sua duong', '\\']) expect(await search(q), q).toEqual([]);
  });

  test('pages by name without regard to case or accents, and loses no namesake', async () => {
    const sorted = ['apple', 'Apple juice', 'Đường', 'Eggs', 'Eggs', 'Eggs', 'ﷺ'.repeat(200)];
    for (const name of sorted.toReversed()) await newProduct(supplier, { name });
    const names = [];
    let cursor = '';
    do {
      const page = await outlet.ok(`GET ${catalogue}&limit=1&cursor=${cursor}`);
      names.push(...page.items.map(({ name }) => name));
      cursor = page.nextCursor;
    } while (cursor);
    expect(names).toEqual(sorted);
    expect(await outlet.call(`GET ${catalogue}&cursor=nonsense`)).toMatchObject(fieldRefusal('/cursor', 'cursor'));
  });
});

describe('categories', () => {
  test('are listed by sort and then name, and no two share a name', async () => {
    const { id } = await supplier.ok('POST /categories', { name: 'Drinks' });
    for (const name of ['Snacks', 'Grains']) await supplier.ok('POST /categories', { name });
    expect(await supplier.ok(`PATCH /categories/${id}`, { sort: 1 })).toMatchObject({ name: 'Drinks', sort: 1 });
    expect(await namesOf(outlet, `/categories?supplierId=${supplier.id}`)).toEqual(['Grains', 'Snacks', 'Drinks']);
    expect(await outlet.call('GET /categories')).toMatchObject(fieldRefusal('/supplierId', 'required'));
    expect(await supplier.call(`PATCH /categories/${id}`, { name: 'Snacks' })).toMatchObject(
      refusal(409, 'category-taken'),
    );
  });

  test('filter the catalogue, and leave their products behind when deleted', async () => {
    const { id: categoryId } = await supplier.ok('POST /categories', { name: 'Grains' });
    const product = await newProduct(supplier, { ...rice, categoryId });
    await newProduct(supplier, { name: 'Soap' });
    expect(await namesOf(outlet, `${catalogue}&categoryId=${categoryId}`)).toEqual(['Rice']);
    expect((await supplier.call(`DELETE /categories/${categoryId}`)).status).toBe(204);
    expect((await outlet.ok(`GET /products/${product.id}`)).categoryId).toBeNull();
    expect(await supplier.call(`PATCH /products/${product.id}`, { categoryId })).toMatchObject(
      fieldRefusal('/categoryId', 'unknown-record'),
    );
  });
});

describe('catalogue changes', () => {
  const changesAfter = (cursor = '') => `GET /catalogue/changes?supplierId=${supplier.id}&limit=2&cursor=${cursor}`;

  test('leave a reader with the latest of everything, though products change while it downloads', async () => {
    const made = [];
    for (const name of ['B', 'C', 'D', 'E', 'F']) made.push(await newProduct(supplier, { name }));
    let page = await outlet.ok(changesAfter());
    const saved = new Map(page.items.map((product) => [product.id, product]));
    await supplier.ok(`PATCH /products/${made[0].id}`, { archived: true });
    await supplier.ok(`PATCH /products/${made[4].id}`, { name: 'A' });
    await newProduct(supplier, { id: '00000000-0000-4000-8000-000000000001' });
    while (page.more) {
      page = await outlet.ok(changesAfter(page.nextCursor));
      for (const product of page.items) saved.set(product.id, product);
    }
    const { items } = await supplier.ok('GET /products');
    expect(saved).toEqual(new Map(items.map((product) => [product.id, product])));
  });

  test('send only what changed, and nothing when nothing did', async () => {
    const { id: categoryId } = await supplier.ok('POST /categories', { name: 'Grains' });
    const { id } = await newProduct(supplier, { categoryId });
    await newProduct(supplier);
    const { nextCursor } = await outlet.ok(changesAfter());
    expect(await outlet.ok(changesAfter(nextCursor))).toEqual({ items: [], nextCursor, more: false });
    await supplier.ok(`DELETE /categories/${categoryId}`);
    expect((await outlet.ok(changesAfter(nextCursor))).items).toMatchObject([{ id, categoryId: null }]);
    for (const cursor of ['nonsense', '1.2', '999999999']) {
      expect(await outlet.call(changesAfter(cursor))).toMatchObject(fieldRefusal('/cursor', 'cursor'));
    }
  });
});

test('usual items are those still sold from the last 90 days, with a median that can be ordered', async () => {
  const [tea, milk, gone, old] = await Promise.all(
    ['Tea', 'Milk', 'Gone', 'Old'].map((name) => newProduct(supplier, { name })),
  );
  const order = (...lines) =>
    outlet.ok('POST /orders', {
      supplierId: supplier.id,
      lines: lines.map(([{ id }, qty]) => ({ productId: id, qty })),
    });
  await order([old, 1], [tea, 1]);
  server.setTime(Date.now() + 91 * 86_400_000);
  await Promise.all([supplier.signInAgain(), outlet.signInAgain()]);
  await order([tea, 2], [milk, 7], [gone, 1]);
  for (const qty of [90, 5]) await order([tea, qty]);
  await outlet.ok(`PATCH /orders/${(await order([old, 1])).id}/status`, { status: 'cancelled' });
  await supplier.ok(`PATCH /products/${gone.id}`, { archived: true });
  await supplier.ok(`PATCH /products/${milk.id}`, { orderMultiple: 6 });
  expect((await outlet.ok(`GET /usual-items?supplierId=${supplier.id}`)).items).toMatchObject([
    { product: { name: 'Tea' }, qty: 5, orders: 3 },
    { product: { name: 'Milk' }, qty: 12, orders: 1 },
  ]);
});
