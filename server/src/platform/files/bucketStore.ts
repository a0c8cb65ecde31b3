import { AwsClient } from 'aws4fetch';
import type { Config } from '../config';
import type { FileStore } from './FileStore';

const ANSWER_WITHIN_MS = 10_000;

/** With the code that a disk would give, so that callers treat both stores alike. */
const failure = (code: 'EIO' | 'ENOENT', message: string): Error => Object.assign(new Error(message), { code });

/** A bucket of an S3-compatible store. */
export function bucketStore(bucketUrl: string, config: Config): FileStore {
  const client = new AwsClient({
    accessKeyId: config.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: config.S3_SECRET_ACCESS_KEY ?? '',
    region: config.S3_REGION,
    service: 's3',
    retries: 2,
  });
  const folder = bucketUrl.replace(/\/*$/, '/');

  async function exchange(method: string, name: string, bytes?: Buffer): Promise<{ status: number; body: Buffer }> {
    const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
    try {
      const response = await client.fetch(folder + name, { method, body: bytes && new Uint8Array(bytes), signal });
      return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
    } catch (error) {
      const { message } = ((error as Error).cause ?? error) as Error;
      throw failure('EIO', `The S3 store did not answer: ${message}`);
    }
  }

  async function send(method: string, name: string, bytes?: Buffer): Promise<Buffer> {
    const { status, body } = await exchange(method, name, bytes);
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
