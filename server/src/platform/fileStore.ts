import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { perServer } from './context';

/** Names are made by the server, never taken from a client. */
interface FileStore {
  /** The files are on disk when this returns. */
  put(files: Record<string, Buffer>): Promise<void>;
  get(name: string): Promise<Buffer>;
  remove(name: string): Promise<void>;
}

async function syncFolder(path: string): Promise<void> {
  // Windows cannot sync a directory.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export const fileStore = perServer(({ config }): FileStore => {
  const folder = join(config.DATA_DIR, 'files');
  return {
    async put(files) {
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await syncFolder(config.DATA_DIR);
      await Promise.all(
        Object.entries(files).map(([name, bytes]) => writeFile(join(folder, name), bytes, { flush: true })),
      );
      await syncFolder(folder);
    },
    get: (name) => readFile(join(folder, name)),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
});
