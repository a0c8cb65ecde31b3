import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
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
    expect(edited).toEqual({ ...product, name: 'Noodles', barcode: null, updatedAt: edited.updatedAt });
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
