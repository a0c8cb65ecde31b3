import { drizzle } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';
import type { Db, Pool } from './openDatabase';

const settings = { casing: 'snake_case' } as const;

/** Drizzle on a pool. Each connection keeps one session for all its transactions, and with it the statements built for it. */
export function drizzleOn(pool: Pool): Db {
  const db: Db = drizzle(pool, settings);
  const byConnection = new WeakMap<PoolClient, Db>();
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const connected = byConnection.get(client) ?? drizzle(client, settings);
    byConnection.set(client, connected);
    return connected.transaction(work, config).finally(() => client.release());
  };
  return db;
}
