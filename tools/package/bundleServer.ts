import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { root } from '../support/root';

export const bundledCommand = join(root, manifest.bin['supplier-retail-ordering']);

/** Tests bundle side by side, and one may be starting the file that another writes. */
async function replace(path: string, text: string): Promise<void> {
  if (text === (await readFile(path, 'utf8').catch(() => undefined))) return;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(`${path}.${process.pid}`, text, { mode: 0o755 });
  await rename(`${path}.${process.pid}`, path);
}

/** An installer gets no workspace links, so `server` and `domain` are bundled, and the listed libraries are not. */
export async function bundleServer(): Promise<string[]> {
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: ['server/src/cli.ts'],
    outdir: dirname(bundledCommand),
    entryNames: '[name]',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    banner: { js: '#!/usr/bin/env node' },
    logLevel: 'warning',
    write: false,
  });
  for (const { path, text } of outputFiles.toReversed()) await replace(path, text);
  return outputFiles.map(({ path }) => path);
}
