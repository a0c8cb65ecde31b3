import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { SetupError } from '../../platform/config';
import { syncFolder } from '../../platform/files/syncFolder';

export interface Part {
  name: string;
  bytes: Buffer;
}

/** Far above any part that a backup has, so that a damaged header cannot take all the memory. */
const LARGEST_PART = 256 * 2 ** 20;

export const damaged = (path: string, why: string): SetupError =>
  new SetupError(`${path} is damaged, or is not a backup (${why}). Nothing was restored.`);

/** Writes a gzipped tar file, a part at a time. It has its name only once it is whole and on disk. */
export async function writeArchive(path: string, parts: AsyncIterable<Part>): Promise<void> {
  if (existsSync(path)) throw new SetupError(`${path} exists already. Give the backup another name.`);
  const draft = `${path}.partial`;
  const pack = tar.pack();
  // Photos do not shrink, so the fastest level loses little.
  const written = pipeline(
    pack,
    createGzip({ level: 1 }),
    createWriteStream(draft, { mode: 0o600, flush: true }),
  ).catch((error: Error) => {
    throw new SetupError(`Cannot write ${path}: ${error.message}`);
  });

  async function fill(): Promise<void> {
    for await (const { name, bytes } of parts) {
      await promisify((done: tar.Callback) => pack.entry({ name, mode: 0o600 }, bytes, done).on('error', done))();
    }
    pack.finalize();
  }

  const filled = fill();
  try {
    await Promise.all([written, filled]);
    await rename(draft, path);
    await syncFolder(dirname(path));
  } catch (error) {
    pack.destroy();
    await Promise.allSettled([written, filled]);
    await rm(draft, { force: true });
    throw error;
  }
}

/** Gives each part in turn. The checksum is at the end, so the parts are sound only if this finishes. */
export async function* readArchive(path: string): AsyncGenerator<Part> {
  const entries = tar.extract();
  const read = pipeline(createReadStream(path), createGunzip(), entries).then(
    () => undefined,
    (error: Error) => error,
  );
  try {
    for await (const entry of entries) {
      const { name, size = 0 } = entry.header;
      if (size > LARGEST_PART) throw new Error(`${name} is too large`);
      yield { name, bytes: await buffer(entry) };
    }
    const failure = await read;
    if (failure) throw failure;
  } catch (error) {
    const { message, syscall } = error as NodeJS.ErrnoException;
    throw syscall ? new SetupError(`Cannot read ${path}: ${message}`) : damaged(path, message);
  }
}
