import { expect, onTestFinished, test } from 'vitest';
import { link, newOutlet, newProduct, newSupplier } from '../../../test/cast';
import { newKey } from '../../../test/keys';
import { fieldRefusal, refusal } from '../../../test/refusal';
import { useServer } from '../../../test/useServer';
import { renewFeedEpoch } from './cursors';

const server = useServer();
const query = (text, ...values) => server.services.pool.query(text, values);

/** Follows the feed as a back office does, keeping its cursor, every entry, and the latest state of each record. */
function follower(as, limit = 500) {
  const reader = {
    cursor: '',
    entries: [],
    records: new Map(),
    async page() {
      const { items, nextCursor } = await as.ok(`GET /changes?limit=${limit}&cursor=${reader.cursor}`);
      reader.cursor = nextCursor;
      reader.entries.push(...items);
      for (const { data } of items) reader.records.set(data.id, data);
      return items;
    },
    async catchUp() {
      while ((await reader.page()).length > 0);
    },
  };
  return reader;
}

async function trade(outlet?) {
  outlet ??= await newOutlet(server);
  const supplier = await newSupplier(server);
  await link(supplier, outlet);
  const product = await newProduct(supplier);
  const order = () =>
    outlet.ok('POST /orders', { supplierId: supplier.id, lines: [{ productId: product.id, qty: 1 }] });
  return { supplier, outlet, product, order };
}

test("the feed gives each change in order with the record as it is now, within the key's scopes and supplier", async () => {
  const { supplier, outlet, product, order } = await trade();
  await (await trade(outlet)).order();
  const placed = await order();
  const category = await supplier.ok('POST /categories', { name: 'Tea' });
  await supplier.ok(`DELETE /categories/${category.id}`);
  await supplier.ok(`PATCH /products/${product.id}`, { price: '12.00' });
  const read = async (scopes) => follower(await newKey(server, supplier, scopes)).page();

  const all = await read(['*']);
  expect(all.map(({ type }) => type)).toEqual([
    ...['link.created', 'link.updated', 'product.created', 'order.created'],
    ...['category.created', 'category.deleted', 'product.updated'],
  ]);
  expect(all[2].data).toEqual(await supplier.ok(`GET /products/${product.id}`));
  expect(all[3].data).toEqual(await supplier.ok(`GET /orders/${placed.id}`));
  expect(all[5].data).toEqual({ id: category.id });
  expect(await read(['orders:read', 'products:write'])).toEqual([all[3]]);
  expect(await read(['orders:write'])).toEqual([]);
});

test('60 orders of one moment, read in pages of 7 while one is edited and one commits late, all end up current', async () => {
  const { supplier, order } = await trade();
  server.setTime(new Date());
  onTestFinished(() => server.setTime(undefined));
  const reader = follower(await newKey(server, supplier, ['orders:read']), 7);
  const late = await order();
  // A late commit shows as a row that appears under an id that readers have passed. The embedded database has one
  // connection and cannot hold a transaction open, so the row is taken out and put back.
  const taken = await query('delete from changes where record_id = $1 returning to_json(changes) as row', late.id);
  const orders = await Promise.all(Array.from({ length: 59 }, order));

  const [first] = await reader.page();
  await supplier.ok(`PATCH /orders/${first.data.id}/status`, { status: 'confirmed' });
  await reader.page();
  const putBack = 'insert into changes overriding system value select * from json_populate_record(null::changes, $1)';
  await query(putBack, { ...taken.rows[0].row, position: null });
  await reader.catchUp();

  expect([...reader.records.keys()].sort()).toEqual([late, ...orders].map(({ id }) => id).sort());
  expect(reader.records.get(first.data.id).status).toBe('confirmed');
  expect(new Set(reader.entries.map(({ id }) => id)).size).toBe(61);
  expect(reader.entries).toHaveLength(61);
});

test('readers that keep up with 8 writers see every change once, and in the same order', async () => {
  const supplier = await newSupplier(server);
  const readers = [follower(supplier, 7), follower(supplier, 50)];
  let isWriting = true;
  const reading = readers.map(async (reader) => {
    while (isWriting) await reader.page();
    await reader.catchUp();
  });
  const write = async () => {
    for (let n = 0; n < 10; n++) await newProduct(supplier);
  };
  await Promise.all(Array.from({ length: 8 }, write)).finally(() => (isWriting = false));
  await Promise.all(reading);

  expect(readers[0].records.size).toBe(80);
  expect(readers[0].entries).toHaveLength(80);
  expect(readers[1].entries).toEqual(readers[0].entries);
});

test('a cursor from before a restore gets 410, and reading starts again with none', async () => {
  const { supplier, order } = await trade();
  const reader = follower(supplier);
  const resume = () => supplier.call(`GET /changes?cursor=${reader.cursor}`);
  const lost = await order();
  await reader.catchUp();
  expect(await supplier.call('GET /changes?cursor=12')).toMatchObject(fieldRefusal('/cursor', 'cursor'));

  // As after pg_restore: the last change is gone, and newer ones take its position.
  await query('delete from changes where record_id = $1', lost.id);
  expect(await resume()).toMatchObject(refusal(410, 'cursor-gone'));
  await Promise.all([order(), order()]);
  await follower(supplier).catchUp();
  expect(await resume()).toMatchObject(refusal(410, 'cursor-gone'));

  reader.cursor = '';
  await reader.catchUp();
  expect(await resume()).toMatchObject({ status: 200, body: { items: [], nextCursor: reader.cursor } });
  await renewFeedEpoch(server.services.db);
  expect(await resume()).toMatchObject(refusal(410, 'cursor-gone'));
});
