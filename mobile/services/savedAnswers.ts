import { oneAtATime } from '@/utils/oneAtATime';
import { readStored, removeStored, writeStored } from './storage';

export interface SavedAnswer {
  data: unknown;
  fulfilledTimeStamp: number | undefined;
}

/** Raise the number when the API's shapes change. Older answers are then never read, and age out. */
const PREFIX = 'answer/2/';
const INDEX = 'answers';
const MOST = 300;

const inTurn = oneAtATime();

/** The objects that the disk already holds, so that a refresh that changed nothing writes only its time. */
const written = new WeakMap<object, string>();
/** Reads under way. A query and its saved answer start together, and a long catalogue is parsed once for both. */
const reading = new Map<string, Promise<SavedAnswer | undefined>>();

const timeKey = (name: string): string => `${name}/time`;
const remove = (name: string): Promise<unknown> => Promise.all([removeStored(name), removeStored(timeKey(name))]);
const readIndex = async (): Promise<string[]> => (await readStored<string[]>(INDEX)) ?? [];

async function read(name: string): Promise<SavedAnswer | undefined> {
  const [data, fulfilledTimeStamp] = await Promise.all([readStored(name), readStored<number>(timeKey(name))]);
  if (data === undefined) return undefined;
  written.set(Object(data) as object, name);
  return { data, fulfilledTimeStamp };
}

export function loadAnswer(key: string): Promise<SavedAnswer | undefined> {
  const answer = reading.get(key) ?? read(PREFIX + key).finally(() => reading.delete(key));
  reading.set(key, answer);
  return answer;
}

export function forgetAnswer(key: string): Promise<void> {
  return inTurn(async () => {
    await remove(PREFIX + key);
    await writeStored(
      INDEX,
      (await readIndex()).filter((other) => other !== PREFIX + key),
    );
  });
}

/** Keeps the most recent answers only. */
export function saveAnswer(key: string, { data, fulfilledTimeStamp = 0 }: SavedAnswer): Promise<void> {
  const name = PREFIX + key;
  const object = Object(data) as object;
  return inTurn(async () => {
    const names = await readIndex();
    const others = names.filter((other) => other !== name);
    await Promise.all(others.splice(MOST - 1).map(remove));
    await writeStored(INDEX, [name, ...others]);
    if (!names.includes(name) || written.get(object) !== name) {
      written.delete(object);
      await writeStored(name, data ?? null);
      written.set(object, name);
    }
    await writeStored(timeKey(name), fulfilledTimeStamp);
  });
}

export function dropAnswers(): Promise<void> {
  return inTurn(async () => {
    await Promise.all((await readIndex()).map(remove));
    await removeStored(INDEX);
  });
}
