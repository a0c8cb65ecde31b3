import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect, inject } from 'vitest';
import { launchServer } from '../../../tools/support/launchServer';
import { callsTo } from '../callsTo';
import { PASSWORD } from '../cast';
import { createTestDatabase } from '../createTestDatabase';
import { startRelay } from './startRelay';

const SECRET_FIELDS = ['accessToken', 'refreshToken', 'token', 'key', 'secret', 'inviteCode'];

/**
 * As `useServer`, in a process of its own that logs all it can. After each test, its log must hold none of the
 * secrets that it has handed out, nor those that the test has added to `server.secrets`.
 */
export function useProcess(env = {}) {
  const calls = callsTo(() => server.url);
  const noteSecrets = (answer) => {
    for (const field of SECRET_FIELDS) if (answer?.[field]) server.secrets.add(answer[field]);
    return answer;
  };

  const server = {
    url: '',
    log: '',
    secrets: new Set([PASSWORD]),
    call: calls.call,
    ok: (...args) => calls.ok(...args).then(noteSecrets),
    launch: (settings) =>
      launchServer({ LOG_LEVEL: 'info', ...settings }, undefined, (text) => void (server.log += text)),
  };

  beforeAll(async () => {
    server.dataDir = mkdtempSync(join(tmpdir(), 'sro-test-'));
    cpSync(inject('blankData'), server.dataDir, { recursive: true });
    const settings = { ...(typeof env === 'function' ? await env() : env), DATA_DIR: server.dataDir };
    server.database = await createTestDatabase();
    if (server.database) {
      server.relay = await startRelay(server.database.url);
      const { url } = server.relay;
      url.password ||= 'a-password-that-the-database-never-asks-for';
      url.searchParams.set('lock_timeout', '2000');
      // A short password, such as `postgres`, is a word that a log may hold for other reasons.
      server.secrets.add(url.password.length > 15 ? url.password : `:${url.password}@`);
      settings.DATABASE_URL = url.href;
    }
    server.process = await server.launch(settings);
    server.url = server.process.url;
  });

  afterEach(({ task }) => {
    if (task.result.state === 'fail') console.log(`The end of the server's log:\n${server.log.slice(-3000)}`);
    expect([...server.secrets].filter((secret) => server.log.includes(secret))).toEqual([]);
  });

  afterAll(async () => {
    await server.process?.stop();
    server.relay?.close();
    await server.database?.drop();
    rmSync(server.dataDir, { recursive: true, force: true });
  });

  return server;
}
