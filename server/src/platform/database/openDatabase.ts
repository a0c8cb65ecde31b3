import { join } from 'node:path';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Config } from '../config';
import { packageRoot } from '../packageRoot';
import { repeat } from '../repeat';
import { drizzleOn } from './drizzleOn';
import { locks } from './locks';
import { upkeep } from './upkeep';

/** The database, or a transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;
export type Pool = pg.Pool;

export interface Database {
  db: Db;
  pool: Pool;
  close: () => Promise<void>;
}

const UPKEEP_MS = 60_000;
/** Keep-alive probes end the wait for a database whose machine has gone without a word. */
const PATIENCE = { connectionTimeoutMillis: 10_000, keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

async function migrateOnce(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [locks.migrations]);
    await migrate(drizzle(client), { migrationsFolder: join(packageRoot, 'server', 'migrations') });
    await client.query('select pg_advisory_unlock($1)', [locks.migrations]);
  } finally {
    client.release();
  }
}

/** Opens PostgreSQL, or else the embedded database, and brings its tables up to date. */
export async function openDatabase(
  config: Config,
  onError: (error: unknown) => void,
  options = { migrate: true },
): Promise<Database> {
  const embedded = config.DATABASE_URL
    ? null
    : await (await import('./openEmbedded')).openEmbedded(config.DATA_DIR, onError);
  const pool = new pg.Pool({
    ...(embedded?.config ?? { connectionString: config.DATABASE_URL, ...PATIENCE }),
    // Compiling a query takes a tenth of a second or more, which none of these is long enough to win back.
    // The pool awaits this, though its types omit that.
    onConnect: (client) => client.query('set jit = off'),
  });
  // A connection that breaks, idle or in use, must not end the process. Its query fails, and the pool replaces it.
  pool.on('error', onError).on('connect', (client) => client.on('error', onError));
  const chores = embedded && repeat(UPKEEP_MS, () => upkeep(pool), onError);
  const close = async (): Promise<void> => {
    await chores?.stop();
    await pool.end();
    await embedded?.close();
  };
  try {
    if (options.migrate) await migrateOnce(pool);
  } catch (error) {
    await close();
    throw error;
  }
  return { db: drizzleOn(pool), pool, close };
}
