import { isDeepStrictEqual } from 'node:util';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { renewFeedEpoch } from '../../features/feed/cursors';
import { checkSetup } from '../../platform/checkSetup';
import { SetupError, type Config } from '../../platform/config';
import { openDatabase } from '../../platform/database/openDatabase';
import type { FileStore } from '../../platform/files/FileStore';
import { openFileStore } from '../../platform/fileStore';
import { readArchive } from './archive';
import { listMigrations, listTables, type Reader } from './catalog';
import { describe, imageOf, tableOf, type Summary } from './layout';
import { verifyBackup } from './verifyBackup';

const FILES_AT_ONCE = 16;

/** Any row counts, the signing key too: a server that has started here would go on with the old key and positions. */
async function assertFits(client: Reader, { migrations, release }: Summary): Promise<void> {
  for (const table of await listTables(client)) {
    const { rowCount } = await client.query(`select from ${pg.escapeIdentifier(table)} limit 1`);
    if (!rowCount) continue;
    throw new SetupError(
      'This database is not empty, so nothing was restored. Set DATA_DIR to a new folder, or DATABASE_URL to a new ' +
        'database, and restore before you start a server on it.',
    );
  }
  if (isDeepStrictEqual(migrations, await listMigrations(client))) return;
  throw new SetupError(`This backup has other tables than this release. Restore it with ${release}, and then upgrade.`);
}

/** One at a time: in one transaction, thousands of suppliers' sequences would use up PostgreSQL's locks. */
async function setSequences(client: Reader, { sequences }: Summary): Promise<void> {
  for (const [name, next] of Object.entries(sequences)) {
    const sequence = pg.escapeIdentifier(name);
    await client.query(`create sequence if not exists ${sequence}; alter sequence ${sequence} restart with ${next}`);
  }
}

async function loadParts(client: Reader, store: FileStore, path: string): Promise<void> {
  const files: [string, Buffer][] = [];
  const storeFiles = (): Promise<void> => store.put(Object.fromEntries(files.splice(0)));
  for await (const { name, bytes } of readArchive(path)) {
    const [table, image] = [tableOf(name), imageOf(name)];
    if (image && files.push([image, bytes]) === FILES_AT_ONCE) await storeFiles();
    if (!table) continue;
    const target = `public.${pg.escapeIdentifier(table)}`;
    await client.query(
      `insert into ${target} overriding system value
      select * from unnest(array(select json_array_elements_text($1)::${target}))`,
      [bytes.toString()],
    );
  }
  await storeFiles();
}

/** The rows go in as one transaction, so a restore that is cut short leaves the database empty, and can be run again. */
async function load(client: pg.PoolClient, store: FileStore, path: string, summary: Summary): Promise<void> {
  await assertFits(client, summary);
  await setSequences(client, summary);
  await drizzle(client).transaction(async (db) => {
    await loadParts(client, store, path);
    await renewFeedEpoch(db);
  });
  await client.query('analyze');
}

/** The `restore` command. Gives the text to show to the operator. */
export async function restore(config: Config, path: string): Promise<string> {
  const summary = await verifyBackup(path);
  await checkSetup(config);
  const { pool, close } = await openDatabase(config, console.error);
  try {
    const client = await pool.connect();
    await load(client, openFileStore(config), path, summary).finally(() => client.release());
  } finally {
    await close();
  }
  return `Restored ${describe(summary)}, as they were at ${summary.madeAt}.`;
}
