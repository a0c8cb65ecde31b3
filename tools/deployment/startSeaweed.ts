import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { freePort } from '../support/freePort';

const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
/** A new master may hold writes for this long, which is longer than the server waits for one. */
const WARM_UP_MS = 15_000;

interface Seaweed {
  /** A server's settings for its one bucket. */
  settings: Record<'S3_URL' | 'S3_ACCESS_KEY_ID' | 'S3_SECRET_ACCESS_KEY', string>;
  stop: () => Promise<void>;
}

/** Runs SeaweedFS's `weed` program as a throwaway S3 store on loopback, which checks signatures. */
export async function startSeaweed(program: string): Promise<Seaweed> {
  const folder = await mkdtemp(join(tmpdir(), 'sro-seaweed-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identities = [{ name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin', 'Read', 'Write'] }];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports = Object.fromEntries(
    await Promise.all(PORT_FLAGS.map(async (flag) => [flag, await freePort()] as const)),
  );
  const flags = {
    ...ports,
    ...{ dir: '.', ip: '127.0.0.1', 'ip.bind': '127.0.0.1', 'master.peers': 'none', 'master.telemetry': false },
    ...{ 'master.volumeSizeLimitMB': 16, 'volume.max': 20, 'filer.localSocket': 'filer.sock' },
    ...{ s3: true, 's3.config': 's3.json', 's3.port.iceberg': 0, 's3.localSocket': 's3.sock' },
  };
  const args = ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)];
  const child = spawn(program, args, { cwd: folder, env: {}, stdio: ['ignore', 'ignore', 'pipe'] });
  let log = '';
  child.stderr.on('data', (text: Buffer) => (log += text.toString()));
  await once(child, 'spawn');
  const ended = once(child, 'exit');

  const url = `http://127.0.0.1:${ports['s3.port']}/photos`;
  const client = new AwsClient({ accessKeyId: accessKey, secretAccessKey: secretKey, service: 's3', retries: 0 });
  const put = (path: string): Promise<Response | null> => client.fetch(url + path, { method: 'PUT' }).catch(() => null);
  while (!(await put(''))?.ok) {
    if (child.exitCode !== null) throw new Error(`SeaweedFS ended before it was ready:\n${log}`);
    await sleep(100);
  }
  await sleep(WARM_UP_MS);
  return {
    settings: { S3_URL: url, S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey },
    async stop() {
      child.kill('SIGKILL');
      await ended;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
