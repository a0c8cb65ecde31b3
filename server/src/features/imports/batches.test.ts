import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { newOutlet, newProduct, newSupplier } from '../../../test/cast';
import { useServer } from '../../../test/useServer';

const server = useServer();
let supplier;

const list = async (path) => (await supplier.ok(`GET ${path}`)).items;
const send = (path, items, dryRun) => supplier.ok(`POST ${path}/batch`, { items, dryRun });
const verdicts = ({ results }) =>
  results.map(({ outcome, error }) => error?.errors?.[0].rule ?? error?.code ?? outcome);

beforeEach(async () => {
  supplier = await newSupplier(server);
});

describe('a batch of products', () => {
  const rice = { externalId: 'P-1', sku: '0017', name: 'Rice', unit: 'bag', price: '2.5', category: 'Grains' };
  const oats = { sku: '17', name: 'Oats', price: '1', category: 'GRAINS' };

  test('writes nothing in a dry run, goes in once, and changes nothing when sent again', async () => {
    expect(await send('/products', [rice, oats], true)).toMatchObject({ created: 2 });
    expect([await list('/products'), await list('/categories')]).toEqual([[], []]);
    const twice = await Promise.all([send('/products', [rice, oats]), send('/products', [rice, oats])]);
    expect(twice.flatMap(verdicts).sort()).toEqual(['created', 'created', 'unchanged', 'unchanged']);
    const [{ id: categoryId }, ...others] = await list('/categories');
    expect(others).toEqual([]);
    expect(await list('/products')).toMatchObject([
      { id: twice[0].results[1].id, sku: '17', unit: 'each', price: '1.00', categoryId, version: 1 },
      { sku: '0017', price: '2.50', categoryId, externalId: 'P-1', version: 1 },
    ]);
  });

  test('matches by back-office id, else by SKU, and leaves alone what an item lacks', async () => {
    await send('/products', [rice, oats]);
    const items = [
      { externalId: 'P-1', sku: 'R-9', category: null },
      { externalId: 'P-2', sku: '17', name: 'Rolled oats' },
      { sku: '0017', name: 'Barley', price: '3' },
    ];
    for (const dryRun of [true, false]) {
      expect(verdicts(await send('/products', items, dryRun))).toEqual(['updated', 'updated', 'created']);
    }
    expect(await list('/products?externalId=P-1')).toMatchObject([
      { sku: 'R-9', name: 'Rice', unit: 'bag', price: '2.50', categoryId: null, version: 2 },
    ]);
    expect(await list('/products?q=rolled')).toMatchObject([{ externalId: 'P-2', price: '1.00' }]);
  });

  test('says why each bad item fails, and makes no category for it', async () => {
    const { id } = await newProduct(supplier, { sku: 'A', externalId: 'P-9' });
    const items = [
      [rice, 'created'],
      [{ ...oats, sku: '0017' }, 'repeated-key'],
      [{ ...oats, sku: 'A', externalId: 'P-8' }, 'sku-taken'],
      [{ ...oats, price: '1.005', category: 'Unused' }, 'amount-decimals'],
      [{ sku: 'B', name: 'No price' }, 'required'],
      [{ ...oats, id }, 'id-reused'],
      [{ ...oats, category: 'Unused', imageUrls: [`/uploads/${randomUUID()}`] }, 'upload'],
      [{ sku: 'A', categoryId: randomUUID() }, 'unknown-record'],
      ['text', 'wrong-type'],
    ];
    const result = await send(
      '/products',
      items.map(([item]) => item),
    );
    expect(verdicts(result)).toEqual(items.map(([, verdict]) => verdict));
    expect(await list('/categories')).toMatchObject([{ name: 'Grains' }]);
  });
});

test('a batch of links makes pending links, and later renames them without touching their outlets', async () => {
  const items = [{ externalId: 'C-1', name: 'Kiosk' }, { externalId: 'C-1', name: 'Again' }, { name: 'No id' }];
  for (const dryRun of [true, false]) {
    expect(verdicts(await send('/links', items, dryRun))).toEqual(['created', 'repeated-key', 'required']);
  }
  expect(verdicts(await send('/links', items))[0]).toBe('unchanged');
  const [{ inviteCode }] = await list('/links?externalId=C-1');
  const outlet = await newOutlet(server);
  await outlet.ok('POST /links/redeem', { inviteCode });
  expect(await send('/links', [{ externalId: 'C-1', name: 'Harbour' }])).toMatchObject({ updated: 1 });
  expect(await list('/links?q=harbour')).toMatchObject([{ status: 'active', outletId: outlet.id }]);
});
