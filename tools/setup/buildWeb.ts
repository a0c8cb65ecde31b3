import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { root } from '../support/root';
import { runExpo } from '../support/runExpo';
import { compressFiles } from './compressFiles';

const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|expo-env\.d\.ts)$|\.test\.tsx?$|\.tsbuildinfo$/;
const stamp = join(root, '.cache/web-build');

function sourceFiles(folder: string): string[] {
  return readdirSync(join(root, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => (entry.isDirectory() ? sourceFiles(join(folder, entry.name)) : join(folder, entry.name)));
}

const hash = createHash('sha256');
for (const file of ['package-lock.json', ...sourceFiles('mobile'), ...sourceFiles('domain')].sort()) {
  hash.update(file).update(readFileSync(join(root, file)));
}
const sources = hash.digest('hex');
const isBuilt = existsSync(join(root, 'mobile/dist/index.html')) && existsSync(stamp);

if (!isBuilt || readFileSync(stamp, 'utf8') !== sources) {
  console.log('Building the web app. This takes about a minute, and happens again only when its code changes.');
  rmSync(stamp, { force: true });
  await runExpo(['export', '--platform', 'web']);
  await compressFiles(join(root, 'mobile/dist'));
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, sources);
}
