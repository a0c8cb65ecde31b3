import { readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { bundledCommand, bundleServer } from './bundleServer';

const files = await bundleServer();

// Parts of earlier bundles have other names, and would be packed too.
const folder = dirname(bundledCommand);
for (const name of await readdir(folder)) {
  if (!files.includes(join(folder, name))) await rm(join(folder, name), { recursive: true });
}
