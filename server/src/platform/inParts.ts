import { setImmediate as nextTurn } from 'node:timers/promises';

const PART_SIZE = 500;

/** Gives a long list a part at a time, and lets other requests be served between the parts. */
export async function* inParts<T>(items: T[]): AsyncGenerator<T[]> {
  for (let start = 0; start < items.length; start += PART_SIZE) {
    yield items.slice(start, start + PART_SIZE);
    await nextTurn();
  }
}
