import { getRandomBytes } from 'expo-crypto';
import { v7 } from 'uuid';

/** An id for a new record, so that sending it twice makes it once. */
export function newId(): string {
  // Hermes has no `crypto` for uuid to draw from.
  return v7({ random: getRandomBytes(16) });
}
