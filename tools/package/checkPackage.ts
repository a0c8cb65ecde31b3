import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Order } from '@sro/domain/orders/schemas';
import type { Product } from '@sro/domain/products/schemas';
import { name, version } from '../../package.json';
import { drawProduct } from '../demo/drawPicture';
import { launchServer } from '../support/launchServer';
import { createOwner, link } from '../support/people';
import { root } from '../support/root';

const folder = await mkdtemp(join(tmpdir(), 'sro-package-'));
const command = join(folder, 'node_modules/.bin', name);

const npm = (cwd: string, ...args: string[]): unknown =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });

const run = (env: NodeJS.ProcessEnv, ...args: string[]): string =>
  execFileSync(command, args, { cwd: folder, env, encoding: 'utf8' }).trim();

async function checkPages(url: string): Promise<void> {
  const page = await (await fetch(url)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  assert.ok(script, 'The web app is served.');
  assert.match((await fetch(url + script)).headers.get('content-type') ?? '', /javascript/);
  assert.equal((await fetch(`${url}/docs`)).status, 200);
}

async function checkOrdering(url: string): Promise<void> {
  const supplier = await createOwner(url, { kind: 'supplier', name: 'Depot', currency: 'USD', timeZone: 'UTC' });
  const outlet = await createOwner(url, { kind: 'outlet', name: 'Corner Shop' });
  await link(supplier, outlet);
  const imageUrls = [await supplier.api.upload('product', await drawProduct('box', '#047857'))];
  const fields = { sku: 'TEA', name: 'Tea', unit: 'case', price: '2.50', imageUrls };
  const lines = [{ productId: (await supplier.api.post<Product>('/products', fields)).id, qty: 4 }];
  const { id } = await outlet.api.post<Order>('/orders', { supplierId: supplier.organization.id, lines });
  assert.equal((await supplier.api.get<Order>(`/orders/${id}`)).total, '10.00');
}

async function checkInstalled(): Promise<void> {
  const { url, env, stop } = await launchServer({}, [command]);
  try {
    assert.equal(run(env, '--version'), version);
    assert.match(run(env, '--help'), /^Usage: /);
    await checkPages(url);
    await checkOrdering(url);
    assert.match(run(env, 'backup', 'backup.tar.gz'), /2 image files/);
  } finally {
    await stop();
  }
}

// Installs the project away from the repository as a user would, and runs its command. With `git`, npm builds the last
// commit itself, which takes minutes.
try {
  const fromGit = process.argv[2] === 'git';
  if (!fromGit) npm(root, 'pack', '--pack-destination', folder);
  const source = fromGit ? `git+${pathToFileURL(root).href}` : `./${name}-${version}.tgz`;
  npm(folder, 'install', '--prefix', folder, '--prefer-offline', '--no-audit', source);
  await checkInstalled();
  console.log('The installed package serves the API and the web app, takes an order and makes a backup.');
} finally {
  await rm(folder, { recursive: true, force: true });
}
