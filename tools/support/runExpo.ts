import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { root } from './root';

const mobile = join(root, 'mobile');

/** Runs Expo's command line in the app's folder, in its offline mode, which needs no account. */
export async function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  const cli = createRequire(join(mobile, 'package.json')).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, ...args], {
    cwd: mobile,
    stdio: 'inherit',
    // Unless headless, the dev server downloads React Native's desktop debugger each time it finds it missing.
    env: { ...process.env, EXPO_UNSTABLE_HEADLESS: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  const [code] = (await once(expo, 'exit')) as [number | null];
  if (code !== 0) throw new Error(`"expo ${args.join(' ')}" failed. Its messages are above.`);
}
