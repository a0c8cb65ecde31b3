import type pg from 'pg';

/** Autovacuum's own rule: a table is due once a tenth of it has changed. */
const DUE_TABLES = `
  select relid::regclass as name from pg_stat_user_tables join pg_class on pg_class.oid = relid
  where n_mod_since_analyze > 50 + greatest(reltuples, 0) / 10 or last_analyze is null and n_mod_since_analyze > 0`;

/** The embedded database has no background workers, so its log and dead rows would grow without end. */
export async function upkeep(pool: pg.Pool): Promise<void> {
  await pool.query('select pg_stat_force_next_flush()');
  const { rows } = await pool.query<{ name: string }>(DUE_TABLES);
  for (const { name } of rows) await pool.query(`vacuum analyze ${name}`);
  await pool.query('checkpoint');
}
