import { open } from 'node:fs/promises';

/** Makes a folder's new and renamed entries outlast a power cut. */
export async function syncFolder(path: string): Promise<void> {
  // Windows cannot sync a directory.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}
