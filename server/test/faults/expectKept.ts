import { expect, vi } from 'vitest';
import { mapConcurrently } from '../../../tools/support/mapConcurrently';
import { patiently } from './startTraffic';

export const idsOf = (records) => records.map(({ id }) => id).sort();

async function readAll(as, path) {
  const all = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, nextCursor } = await as.ok(`GET ${path}?limit=500${cursor && `&cursor=${cursor}`}`);
    all.push(...items);
    cursor = items.length > 0 ? nextCursor : null;
  }
  return all;
}

/** The server holds what it acknowledged, whole and once, with one entry in the change feed each, and nothing else. */
export async function expectKept({ supplier, outlet }, { orders, reports, uploads, wrong }) {
  expect(wrong).toEqual([]);
  for (const [path, records] of Object.entries({ '/orders': orders, '/stock-reports': reports })) {
    expect(idsOf(await readAll(outlet, path))).toEqual(idsOf(records));
    await mapConcurrently(records, async (record) => {
      expect(record.lines).toHaveLength(3);
      // The photos before a report's own are looked up at each reading, and may have arrived after it.
      const { previousPhotos: _, ...stored } = record;
      expect(await outlet.ok(`GET ${path}/${record.id}`)).toMatchObject(stored);
    });
  }
  expect(new Set(orders.map(({ number }) => number)).size).toBe(orders.length);

  const pictures = uploads.flatMap(({ url }) => [url, `${url}?size=thumb`]);
  // The supplier sees a photo only through its report, and a whole JPEG ends with these two bytes.
  await mapConcurrently(pictures, async (url) =>
    expect((await supplier.ok(`GET ${url}`)).subarray(-2).toString('hex')).toBe('ffd9'),
  );

  await vi.waitFor(async () => {
    const entries = await readAll(supplier, '/changes');
    const created = entries.filter(({ type }) => ['order.created', 'stockReport.created'].includes(type));
    expect(idsOf(created.map(({ data }) => data))).toEqual(idsOf([...orders, ...reports]));
  }, patiently);
}
