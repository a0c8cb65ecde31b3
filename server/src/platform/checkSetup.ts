import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { SetupError, type Config } from './config';
import { openFileStore } from './fileStore';
import { folderStore } from './files/folderStore';
import type { FileStore } from './files/FileStore';

const CONNECT_WITHIN_MS = 10_000;

async function tryStore(store: FileStore): Promise<void> {
  const name = `check-${randomUUID()}`;
  await store.put({ [name]: Buffer.from(name) });
  await store.get(name).finally(() => store.remove(name));
}

async function tryDatabase(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_WITHIN_MS });
  await client.connect();
  try {
    const { rows } = await client.query<{ version: number; encoding: string; may_create: boolean }>(
      `select current_setting('server_version_num')::int / 10000 as version,
        current_setting('server_encoding') as encoding,
        has_database_privilege(current_database(), 'create') and has_schema_privilege('public', 'create') as may_create`,
    );
    for (const { version, encoding, may_create } of rows) {
      if (version < 15) throw new Error(`it is version ${version}, and 15 or later is needed`);
      if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and UTF8 is needed`);
      if (!may_create) throw new Error('this user may not create tables in it');
    }
  } finally {
    await client.end();
  }
}

function explained(trial: Promise<void>, what: string, settings: string): Promise<void> {
  return trial.catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot use ${what}: ${error.message || error.code}. Check ${settings}.`);
  });
}

/** Names the database without its password. */
export function checkDatabase(url: string): Promise<void> {
  const { host, pathname } = new URL(url);
  return explained(tryDatabase(url), `PostgreSQL at ${host}${pathname}`, 'DATABASE_URL');
}

/** Tries each place that the settings name, so that a mistake shows at start and not at the first order or photo. */
export async function checkSetup(config: Config): Promise<void> {
  const { DATABASE_URL, DATA_DIR, S3_URL } = config;
  if (DATABASE_URL) await checkDatabase(DATABASE_URL);
  if (!DATABASE_URL || !S3_URL) await explained(tryStore(folderStore(DATA_DIR)), `the folder ${DATA_DIR}`, 'DATA_DIR');
  if (S3_URL) await explained(tryStore(openFileStore(config)), `the bucket ${S3_URL}`, 'the S3_ settings');
}
