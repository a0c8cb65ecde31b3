import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { restoreSession, signIn } from '@/store/session';
import { sessionClosed } from '@/store/sessionSlice';
import { store } from '@/store/store';
import { api } from '@/services/api/api';
import { fakeServer, ok, profileOf, tokensOf } from './fakeServer';

const LARGEST_VALUE = 2_000_000;
const write = jest.mocked(AsyncStorage.multiSet).getMockImplementation()!;

/** Empty storage that fails above 2 MB a value, as Android's does. */
export async function wipePhone() {
  await AsyncStorage.clear();
  const photos = new Directory(Paths.document, 'photos');
  if (photos.exists) photos.delete();
  jest.mocked(AsyncStorage.multiSet).mockImplementation(async (pairs, done) => {
    if (pairs.some(([, value]) => Buffer.byteLength(value) > LARGEST_VALUE)) throw new Error('Row too big');
    return write(pairs, done);
  });
  await store.dispatch(restoreSession());
}

export async function signInAs(personId: string) {
  fakeServer(() => ok(profileOf(personId)));
  await store.dispatch(signIn(tokensOf(personId)));
}

/** Forgets all that is in memory, and opens the app from what is on disk. */
export async function restart() {
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  store.dispatch(sessionClosed({ hasExpired: false }));
  store.dispatch(api.util.resetApiState());
  // Closing the session erases the saved profile, which a restart would not.
  await store.dispatch(restoreSession());
  await AsyncStorage.multiSet(disk as [string, string][]);
  await store.dispatch(restoreSession());
}

/** A file where a picker leaves it. */
export function pickedFile(content: string): File {
  const file = new File(Paths.cache, `${content}.jpg`);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}
