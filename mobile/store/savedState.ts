import type { Me } from '@sro/domain/accounts/schemas';
import { dropAnswers } from '@/services/savedAnswers';
import { readStored, removeStored, writeStored } from '@/services/storage';
import { personalReducers } from './personal';

interface Envelope {
  version: number;
  value: unknown;
}

/** When a saved shape changes, add a step here. Step n takes the value saved under `name` from version n to n + 1. */
const migrations: ((name: string, value: unknown) => unknown)[] = [];

const PROFILE = 'profile';

export const personalSliceNames = Object.keys(personalReducers) as (keyof typeof personalReducers)[];

const sliceKey = (personId: string, name: string): string => `person/${personId}/${name}`;

async function load(key: string, name: string): Promise<unknown> {
  const saved = await readStored<Envelope>(key);
  return saved && migrations.slice(saved.version).reduce((value, migrate) => migrate(name, value), saved.value);
}

function save(key: string, value: unknown): Promise<void> {
  const envelope: Envelope = { version: migrations.length, value };
  // When storage is short, what can be fetched again makes room for what cannot.
  return writeStored(key, envelope).catch(() => dropAnswers().then(() => writeStored(key, envelope)));
}

/** Whoever was signed in when the app last ran. */
export function loadProfile(): Promise<Me | undefined> {
  return load(PROFILE, PROFILE) as Promise<Me | undefined>;
}

export function saveProfile(profile: Me | null): Promise<void> {
  return profile ? save(PROFILE, profile) : removeStored(PROFILE);
}

export function loadPersonalSlice(personId: string, name: string): Promise<unknown> {
  return load(sliceKey(personId, name), name);
}

export async function loadPersonalSlices(personId: string): Promise<Record<string, unknown>> {
  const entries = personalSliceNames.map(async (name) => [name, await loadPersonalSlice(personId, name)] as const);
  return Object.fromEntries(await Promise.all(entries));
}

export function savePersonalSlice(personId: string, name: string, value: unknown): Promise<void> {
  return save(sliceKey(personId, name), value);
}

export function erasePersonalSlices(personId: string): Promise<unknown> {
  return Promise.all(personalSliceNames.map((name) => removeStored(sliceKey(personId, name))));
}
