import { build } from 'esbuild';
import manifest from '../../package.json';
import { root } from '../support/root';

// An installer gets no workspace links, so `server` and `domain` are bundled, and the listed libraries are not.
await build({
  absWorkingDir: root,
  entryPoints: ['server/src/cli.ts'],
  outfile: manifest.bin['supplier-retail-ordering'],
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'warning',
});
