import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { bundledCommand, bundleServer } from '../package/bundleServer';
import { freePort } from './freePort';
import { root } from './root';

export interface LaunchedServer {
  url: string;
  /** The settings that it runs with, for an operator's command on the same data. */
  env: NodeJS.ProcessEnv;
  pid: number;
  /** Ends the process and keeps its data. */
  kill: (signal?: NodeJS.Signals) => Promise<void>;
  /** Starts it again on the same port and data, and waits until it is ready. */
  start: () => Promise<void>;
  /** Ends the process and deletes its data folder. */
  stop: () => Promise<void>;
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health`).catch(() => undefined);
  return response?.ok ?? false;
}

const hasEnded = (child: ChildProcess): boolean => child.exitCode !== null || child.signalCode !== null;

/**
 * Starts a throwaway server in a process of its own: a free port, empty data and no rate limits. `nodeArgs` name
 * another command than this checkout's. `onOutput` takes what it prints, in place of the terminal.
 */
export async function launchServer(
  settings: NodeJS.ProcessEnv = {},
  nodeArgs?: string[],
  onOutput?: (text: string) => void,
): Promise<LaunchedServer> {
  if (!nodeArgs) await bundleServer();
  const dataDir = await mkdtemp(join(tmpdir(), 'sro-'));
  const port = await freePort();
  let child: ChildProcess;

  const server: LaunchedServer = {
    url: `http://127.0.0.1:${port}`,
    // None of the caller's own settings are passed on, so that a test cannot reach a real database or mail server.
    env: {
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      PORT: String(port),
      DATA_DIR: dataDir,
      RATE_LIMITS: 'off',
      ...settings,
    },
    pid: 0,
    async kill(signal = 'SIGTERM') {
      if (hasEnded(child)) return;
      child.kill(signal);
      await once(child, 'exit');
    },
    async start() {
      const { env } = server;
      child = spawn(process.execPath, nodeArgs ?? [bundledCommand], {
        cwd: root,
        env,
        stdio: onOutput ? 'pipe' : ['ignore', 'inherit', 'inherit'],
      });
      if (onOutput) for (const stream of [child.stdout, child.stderr]) stream?.setEncoding('utf8').on('data', onOutput);
      server.pid = child.pid ?? 0;
      while (!(await isHealthy(server.url))) {
        if (hasEnded(child)) throw new Error('The server ended before it was ready. Its messages are above.');
        await sleep(25);
      }
    },
    async stop() {
      await server.kill();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  await server.start().catch(async (error: unknown) => {
    await server.stop();
    throw error;
  });
  return server;
}
