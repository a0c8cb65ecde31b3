import { fsyncSync } from 'node:fs';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { scratchFolder } from '../../../test/scratch';
import { openEmbedded } from './openEmbedded';
import { upkeep } from './upkeep';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

async function withPool(folder, work) {
  const embedded = await openEmbedded(folder, console.error);
  const pool = new pg.Pool(embedded.config);
  await work(pool);
  await pool.end();
  await embedded.close();
}

test('the embedded database syncs each commit, keeps its rows and admits one user', { timeout: 180_000 }, async () => {
  const folder = scratchFolder();

  await withPool(folder, async (pool) => {
    await pool.query('create table notes (n integer)');
    fsyncSync.mockClear();
    for (let n = 0; n < 20; n++) await pool.query('insert into notes values ($1)', [n]);
    expect(fsyncSync.mock.calls.length).toBeGreaterThanOrEqual(20);
    await expect(openEmbedded(folder, console.error)).rejects.toThrow('Another process is using the data folder');
  });
  await withPool(folder, async (pool) => expect((await pool.query('select * from notes')).rows).toHaveLength(20));
});

test('upkeep vacuums a table only once enough of it has changed', { timeout: 180_000 }, () =>
  withPool(scratchFolder(), async (pool) => {
    async function vacuumsAfter(statement) {
      await pool.query(statement);
      await upkeep(pool);
      return (await pool.query('select vacuum_count::int from pg_stat_user_tables')).rows[0].vacuum_count;
    }
    expect(await vacuumsAfter('create table notes as select generate_series(1, 5000) as n')).toBe(1);
    expect(await vacuumsAfter('update notes set n = 0 where n <= 100')).toBe(1);
    expect(await vacuumsAfter('update notes set n = 0 where n <= 1000')).toBe(2);
  }),
);
