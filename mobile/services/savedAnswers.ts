import { oneAtATime } from '@/utils/oneAtATime';
import { readStored, removeStored, writeStored } from './storage';

export interface SavedAnswer {
  data: unknown;
  fulfilledTimeStamp: number | undefined;
}

/** Raise the number when the API's shapes change. Older answers are then never read, and age out. */
const PREFIX = 'answer/1/';
const INDEX = 'answers';
const MOST = 300;

const inTurn = oneAtATime();

export function loadAnswer(key: string): Promise<SavedAnswer | undefined> {
  return readStored(PREFIX + key);
}

export function forgetAnswer(key: string): Promise<void> {
  return inTurn(() => removeStored(PREFIX + key));
}

/** Keeps the most recent answers only. */
export function saveAnswer(key: string, answer: SavedAnswer): Promise<void> {
  return inTurn(async () => {
    const others = ((await readStored<string[]>(INDEX)) ?? []).filter((other) => other !== PREFIX + key);
    await Promise.all(others.splice(MOST - 1).map((old) => removeStored(old)));
    await writeStored(INDEX, [PREFIX + key, ...others]);
    await writeStored(PREFIX + key, answer);
  });
}

export function dropAnswers(): Promise<void> {
  return inTurn(async () => {
    const keys = (await readStored<string[]>(INDEX)) ?? [];
    await Promise.all([...keys, INDEX].map((key) => removeStored(key)));
  });
}
