import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { issueOperatorCode } from '../features/accounts/issueOperatorCode';
import type { Services } from '../platform/context';
import { renewSigningKey } from '../platform/signingKey';

export type Holder = Pick<Services, 'config' | 'db' | 'pool'>;

/** Takes the embedded database's one connection, so that nothing is written while its files are copied. */
async function copyDatabase({ config, pool }: Holder, dataDir: string): Promise<string> {
  const client = await pool.connect();
  try {
    await client.query('checkpoint');
    await cp(join(config.DATA_DIR, 'database'), join(dataDir, 'database'), { recursive: true });
    return dataDir;
  } finally {
    client.release();
  }
}

/** What an operator's command needs done by the process that has the database open. */
export const errands = {
  code: ({ db }: Holder, identifier: string) => issueOperatorCode(db, identifier),
  'renew-key': ({ db }: Holder) => renewSigningKey(db),
  copy: copyDatabase,
};

export interface Errand {
  name: keyof typeof errands;
  argument: string;
}
