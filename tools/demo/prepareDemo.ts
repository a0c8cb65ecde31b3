import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readConfig } from '../../server/src/platform/config';
import { startServer } from '../../server/src/startServer';
import { seedDemo } from './seedDemo';

const SIGN_INS = 'sign-ins.txt';

async function fill(dataDir: string): Promise<void> {
  let time = Date.now();
  const config = readConfig({ DATA_DIR: dataDir, PORT: '0', RATE_LIMITS: 'off' });
  const server = await startServer(config, { clock: () => new Date(time) });
  try {
    const signIns = await seedDemo(server.url, (next) => (time = next));
    await writeFile(join(dataDir, SIGN_INS), signIns, { mode: 0o600 });
  } finally {
    await server.close();
  }
}

/** Makes the demo's data folder unless it is there, and gives its sign-ins. */
export async function prepareDemo(dataDir: string): Promise<string> {
  if (!existsSync(dataDir)) {
    console.log('Inventing suppliers, outlets and three months of orders…');
    // It is filled under another name, so that a run that is cut short leaves no half-made demo.
    const draft = await mkdtemp(`${dataDir}-`);
    try {
      await fill(draft);
      await rename(draft, dataDir);
    } finally {
      await rm(draft, { recursive: true, force: true });
    }
  }
  return readFile(join(dataDir, SIGN_INS), 'utf8');
}
