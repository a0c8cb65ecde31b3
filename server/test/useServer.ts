import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, inject } from 'vitest';
import { readConfig } from '../src/platform/config';
import { startServer } from '../src/startServer';
import { callsTo } from './callsTo';
import { createTestDatabase } from './createTestDatabase';

/**
 * A real server for one test file, on its own database: PostgreSQL with TEST_DATABASE_URL, else the embedded one.
 * `server.call(token, 'POST /orders', body)` gives `{status, body, headers}`, and `server.setTime` stops its clock.
 */
export function useServer(env = {}) {
  let time, running, dataDir, database;

  async function start(config) {
    running = await startServer(config, { clock: () => time ?? new Date() });
    Object.assign(server, { url: running.url, services: running.services });
  }

  const server = {
    url: '',
    services: undefined,
    setTime(moment) {
      time = moment && new Date(moment);
    },
    async restart() {
      await running.close();
      await start(running.services.config);
    },
    ...callsTo(() => server.url),
  };

  beforeAll(async () => {
    dataDir = mkdtempSync(join(tmpdir(), 'sro-test-'));
    cpSync(inject('blankData'), dataDir, { recursive: true });
    const settings = { PORT: '0', DATA_DIR: dataDir, WEB_DIR: dataDir, RATE_LIMITS: 'off', LOG_LEVEL: 'error' };
    database = await createTestDatabase();
    settings.DATABASE_URL = database?.url;
    await start(readConfig({ ...settings, ...(typeof env === 'function' ? await env() : env) }));
  }, 180_000);

  afterAll(async () => {
    await running?.close();
    await database?.drop();
    rmSync(dataDir, { recursive: true, force: true });
  }, 60_000);

  return server;
}
