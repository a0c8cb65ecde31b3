import { join } from 'node:path';
import { root } from './support/root';
import { runExpo } from './support/runExpo';

// This catches imports that only the web accepts. Hermes's compiler is not published for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const output = join(root, 'mobile/.expo/phone-bundles');
await runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...bytecode]);
