import { del, get, keys, set } from 'idb-keyval';
import { photoPart } from './photoPart';

const keyOf = (personId: string, id: string): string => `photo/${personId}/${id}`;

/** One address a copy, since each holds its photo in memory until it is revoked. */
const addresses = new Map<string, string>();

export async function saveCopy(personId: string, id: string, jpegUri: string): Promise<void> {
  await set(keyOf(personId, id), await photoPart(jpegUri));
}

export async function findCopy(personId: string, id: string): Promise<string | undefined> {
  const photo = await get<Blob>(keyOf(personId, id));
  if (!photo) return undefined;
  if (!addresses.has(id)) addresses.set(id, URL.createObjectURL(photo));
  return addresses.get(id);
}

export async function removeCopy(personId: string, id: string): Promise<void> {
  await del(keyOf(personId, id));
  URL.revokeObjectURL(addresses.get(id) ?? '');
  addresses.delete(id);
}

export async function listCopies(personId: string): Promise<string[]> {
  const prefix = keyOf(personId, '');
  return (await keys<string>()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
