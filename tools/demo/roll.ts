import { createHash } from 'node:crypto';

/** A number below `bound` that looks random and is always the same for a key, so that every demo tells one story. */
export function roll(key: string, bound: number): number {
  return createHash('sha256').update(key).digest().readUInt32BE() % bound;
}
