import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from './freePort';
import { root } from './root';

/** Node's arguments for the server's command line, run from its sources. */
export const CLI_FROM_SOURCE = ['--import', 'tsx', join(root, 'server/src/cli.ts')];

interface LaunchedServer {
  url: string;
  /** The settings that it runs with, for an operator's command on the same data. */
  env: NodeJS.ProcessEnv;
  stop: () => Promise<void>;
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health`).catch(() => undefined);
  return response?.ok ?? false;
}

/** Starts a throwaway server in a process of its own: a free port, empty data and no rate limits. */
export async function launchServer(
  nodeArgs = CLI_FROM_SOURCE,
  settings: NodeJS.ProcessEnv = {},
): Promise<LaunchedServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'sro-'));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  // None of the caller's own settings are passed on, so that a test cannot reach a real database or mail server.
  const env = {
    PATH: process.env.PATH,
    HOST: '127.0.0.1',
    PORT: String(port),
    DATA_DIR: dataDir,
    RATE_LIMITS: 'off',
    ...settings,
  };
  const server = spawn(process.execPath, nodeArgs, { cwd: root, env, stdio: ['ignore', 'inherit', 'inherit'] });
  const exited = once(server, 'exit');

  async function stop(): Promise<void> {
    server.kill();
    await exited;
    await rm(dataDir, { recursive: true, force: true });
  }

  while (!(await isHealthy(url))) {
    if (server.exitCode !== null || server.signalCode !== null) {
      await stop();
      throw new Error('The server ended before it was ready. Its messages are above.');
    }
    await sleep(100);
  }
  return { url, env, stop };
}
