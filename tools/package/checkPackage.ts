import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { name, version } from '../../package.json';
import { launchServer } from '../support/launchServer';
import { createOwner } from '../support/people';
import { root } from '../support/root';

async function checkInstalled(command: string): Promise<void> {
  const { url, stop } = await launchServer({}, [command]);
  try {
    const page = await (await fetch(url)).text();
    const script = /<script src="([^"]+)"/.exec(page)?.[1];
    assert.ok(script, 'The web app is served.');
    assert.match((await fetch(url + script)).headers.get('content-type') ?? '', /javascript/);
    assert.equal((await fetch(`${url}/docs`)).status, 200);
    const owner = await createOwner(url, { kind: 'outlet', name: 'Corner Shop' });
    assert.deepEqual(await owner.api.list('/orders'), []);
  } finally {
    await stop();
  }
}

// Packs the project, installs it away from the repository as a user would, and runs its command.
const folder = await mkdtemp(join(tmpdir(), 'sro-package-'));
const npm = (cwd: string, ...args: string[]): unknown =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });
try {
  npm(root, 'pack', '--pack-destination', folder);
  npm(folder, 'install', '--prefix', folder, '--prefer-offline', '--no-audit', `./${name}-${version}.tgz`);
  await checkInstalled(join(folder, 'node_modules/.bin', name));
  console.log('The installed package serves the API and the web app.');
} finally {
  await rm(folder, { recursive: true, force: true });
}
