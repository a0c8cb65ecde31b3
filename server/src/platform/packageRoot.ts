import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

function findRoot(folder: string): string {
  if (existsSync(join(folder, 'server', 'migrations'))) return folder;
  if (dirname(folder) === folder) throw new Error('This installation has no server/migrations folder.');
  return findRoot(dirname(folder));
}

/** The source and the bundle lie at different depths below it. */
export const packageRoot = findRoot(dirname(fileURLToPath(import.meta.url)));
