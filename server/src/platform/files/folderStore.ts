import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from './FileStore';
import { syncFolder } from './syncFolder';

/** A twin request may write a file that has been acknowledged, and a crash then must not leave it cut short. */
async function writeWhole(path: string, bytes: Buffer): Promise<void> {
  const draft = `${path}.${randomUUID()}.part`;
  try {
    await writeFile(draft, bytes, { flush: true });
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
}

export function folderStore(dataDir: string): FileStore {
  const folder = join(dataDir, 'files');
  return {
    async put(files) {
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await syncFolder(dataDir);
      await Promise.all(Object.entries(files).map(([name, bytes]) => writeWhole(join(folder, name), bytes)));
      await syncFolder(folder);
    },
    get: (name) => readFile(join(folder, name)),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}
