import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import type { Config } from '../config';
import type { FileStore } from './FileStore';

const ANSWER_WITHIN_MS = 10_000;
const RETRY_PAUSES_MS = [50, 200];

interface Answer {
  status: number;
  body: Buffer;
}

/** With the code that a disk would give, so that callers treat both stores alike. */
const failure = (code: 'EIO' | 'ENOENT', message: string): Error => Object.assign(new Error(message), { code });

/** A bucket of an S3-compatible store. */
export function bucketStore(bucketUrl: string, config: Config): FileStore {
  const client = new AwsClient({
    accessKeyId: config.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: config.S3_SECRET_ACCESS_KEY ?? '',
    region: config.S3_REGION,
    service: 's3',
  });
  const folder = bucketUrl.replace(/\/*$/, '/');

  async function exchange(method: string, name: string, signal: AbortSignal, bytes?: Buffer): Promise<Answer> {
    // The client's own `fetch` loses the signal once its request is collected as garbage, and then waits for ever.
    const request = await client.sign(folder + name, { method, body: bytes && new Uint8Array(bytes) });
    const response = await fetch(request, { signal });
    return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
  }

  /** Stores fail a request now and then by design, and each of ours is safe to repeat. */
  async function persist(method: string, name: string, bytes?: Buffer): Promise<Answer> {
    const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
    for (const pause of RETRY_PAUSES_MS) {
      const answer = await exchange(method, name, signal, bytes).catch(() => undefined);
      if (answer && answer.status < 500) return answer;
      await sleep(pause);
    }
    return exchange(method, name, signal, bytes).catch((error: Error) => {
      throw failure('EIO', `The S3 store did not answer: ${((error.cause ?? error) as Error).message}`);
    });
  }

  async function send(method: string, name: string, bytes?: Buffer): Promise<Buffer> {
    const { status, body } = await persist(method, name, bytes);
    if (status < 300) return body;
    // Only the code is kept, since the rest of a refusal can quote the request's signature.
    const reason = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1] ?? '';
    throw failure(reason === 'NoSuchKey' ? 'ENOENT' : 'EIO', `The S3 store answered ${status} ${reason}`.trim());
  }

  return {
    put: async (files) =>
      void (await Promise.all(Object.entries(files).map(([name, bytes]) => send('PUT', name, bytes)))),
    get: (name) => send('GET', name),
    remove: async (name) => void (await send('DELETE', name)),
  };
}
