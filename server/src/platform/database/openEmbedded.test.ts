import { fsyncSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openEmbedded } from './openEmbedded';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

async function withPool(folder, work) {
  const embedded = await openEmbedded(folder);
  const pool = new pg.Pool(embedded.config);
  await work(pool);
  await pool.end();
  await embedded.close();
}

test('the embedded database syncs each commit, keeps its rows and admits one user', { timeout: 180_000 }, async () => {
  const folder = mkdtempSync(join(tmpdir(), 'sro-embedded-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));

  await withPool(folder, async (pool) => {
    await pool.query('create table notes (n integer)');
    fsyncSync.mockClear();
    for (let n = 0; n < 20; n++) await pool.query('insert into notes values ($1)', [n]);
    expect(fsyncSync.mock.calls.length).toBeGreaterThanOrEqual(20);
    await expect(openEmbedded(folder)).rejects.toThrow('Another process is using the data folder');
  });
  await withPool(folder, async (pool) => expect((await pool.query('select * from notes')).rows).toHaveLength(20));
});
