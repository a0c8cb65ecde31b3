import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from './FileStore';
import { syncFolder } from './syncFolder';

export function folderStore(dataDir: string): FileStore {
  const folder = join(dataDir, 'files');
  return {
    async put(files) {
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await syncFolder(dataDir);
      await Promise.all(
        Object.entries(files).map(([name, bytes]) => writeFile(join(folder, name), bytes, { flush: true })),
      );
      await syncFolder(folder);
    },
    get: (name) => readFile(join(folder, name)),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}
