import { Readable } from 'node:stream';

/** Like `Promise.all` over a map, with only a few calls under way at a time. */
export function mapConcurrently<Item, Result>(items: Item[], work: (item: Item) => Promise<Result>): Promise<Result[]> {
  return Readable.from(items).map(work, { concurrency: 8 }).toArray() as Promise<Result[]>;
}
