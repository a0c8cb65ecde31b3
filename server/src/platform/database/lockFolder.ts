import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { SetupError } from '../config';

export class FolderInUse extends SetupError {}

/** Keeps other processes out of a folder until the returned function is called, or this process ends. */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const lock = openSync(join(folder, 'lock'), 'a+');
  if (tryLock(lock)) return () => closeSync(lock);
  closeSync(lock);
  throw new FolderInUse(`Another process is using the data folder ${folder}.`);
}
