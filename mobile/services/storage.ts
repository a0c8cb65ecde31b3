import AsyncStorage from '@react-native-async-storage/async-storage';
import { oneAtATime } from '@/utils/oneAtATime';

/** Android cannot read back a value over 2 MB, and a character takes up to 3 bytes. */
const CHUNK = 500_000;
/** Marks a value that lists the keys of its chunks. No JSON starts with it. */
const CHUNKED = '#';

const inTurn = oneAtATime();

function chunkKeysIn(stored: string | null): string[] {
  return stored?.startsWith(CHUNKED) ? (JSON.parse(stored.slice(1)) as string[]) : [];
}

export function readStored<Value>(key: string): Promise<Value | undefined> {
  return inTurn(async () => {
    const stored = await AsyncStorage.getItem(key);
    if (stored === null) return undefined;
    const chunks = await Promise.all(chunkKeysIn(stored).map((chunkKey) => AsyncStorage.getItem(chunkKey)));
    return JSON.parse(chunks.length > 0 ? chunks.join('') : stored) as Value;
  });
}

export function writeStored(key: string, value: unknown): Promise<void> {
  return inTurn(async () => {
    const old = chunkKeysIn(await AsyncStorage.getItem(key));
    const json = JSON.stringify(value);
    // New chunks go beside the old ones and the list of them goes last, so a crash leaves one whole value.
    const side = old[0] === `${key}#a0` ? 'b' : 'a';
    const chunks = json.length > CHUNK ? split(json).map((text, n) => [`${key}#${side}${n}`, text] as const) : [];
    if (chunks.length > 0) await AsyncStorage.multiSet(chunks);
    await AsyncStorage.setItem(key, chunks.length > 0 ? CHUNKED + JSON.stringify(chunks.map(([name]) => name)) : json);
    if (old.length > 0) await AsyncStorage.multiRemove(old);
  });
}

export function removeStored(key: string): Promise<void> {
  return inTurn(async () => AsyncStorage.multiRemove([key, ...chunkKeysIn(await AsyncStorage.getItem(key))]));
}

/** Never between the halves of a surrogate pair, which could not be stored apart. */
function split(json: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < json.length;) {
    const end = start + CHUNK + ((json.codePointAt(start + CHUNK - 1) ?? 0) > 0xffff ? 1 : 0);
    pieces.push(json.slice(start, end));
    start = end;
  }
  return pieces;
}
