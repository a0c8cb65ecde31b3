import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, expect } from 'vitest';
import { readConfig } from '../src/platform/config';
import { routes } from '../src/routes';
import { startServer } from '../src/startServer';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement);
  await client.end();
}

/** Every answer in every test must be exactly what its route declares, with no field to spare. */
function expectDeclared(method, path, body) {
  const candidates = routes.filter(
    (route) => route.method === method && new RegExp(`^${route.url.replace(/:\w+/g, '[^/]+')}$`).test(path),
  );
  const route = candidates.find(({ url }) => url === path) ?? candidates[0];
  if (route?.response) expect(body).toEqual(route.response.parse(body));
}

/**
 * A real server for one test file, on its own database: PostgreSQL with TEST_DATABASE_URL, else the embedded one.
 * `server.call(token, 'POST /orders', body)` gives `{status, body, headers}`, and `server.setTime` stops its clock.
 */
export function useServer(env = {}) {
  const database = `test_${randomUUID().replaceAll('-', '')}`;
  let time, running, dataDir;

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
    async call(token, call, body = undefined, headers = {}) {
      const [method, path] = call.split(' ');
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(server.url + path, {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers,
        },
      });
      const isAnswerJson = response.headers.get('content-type')?.includes('json');
      const answer = isAnswerJson ? await response.json() : Buffer.from(await response.arrayBuffer());
      if (response.ok) expectDeclared(method, path.split('?')[0], answer);
      return { status: response.status, body: answer, headers: response.headers };
    },
    /** As `call`, for a step that must succeed. Gives the body. */
    async ok(token, call, body = undefined) {
      const answer = await server.call(token, call, body);
      expect(answer.status, `${call}: ${JSON.stringify(answer.body)}`).toBeLessThan(300);
      return answer.body;
    },
  };

  beforeAll(async () => {
    dataDir = mkdtempSync(join(tmpdir(), 'sro-test-'));
    const settings = { PORT: '0', DATA_DIR: dataDir, WEB_DIR: dataDir, RATE_LIMITS: 'off', LOG_LEVEL: 'error' };
    if (process.env.TEST_DATABASE_URL) {
      await administer(`create database ${database}`);
      settings.DATABASE_URL = new URL(database, process.env.TEST_DATABASE_URL).href;
    }
    await start(readConfig({ ...settings, ...(typeof env === 'function' ? await env() : env) }));
  }, 180_000);

  afterAll(async () => {
    await running?.close();
    if (process.env.TEST_DATABASE_URL) await administer(`drop database ${database}`);
    rmSync(dataDir, { recursive: true, force: true });
  }, 60_000);

  return server;
}
