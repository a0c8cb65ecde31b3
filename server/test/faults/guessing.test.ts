import { afterAll, beforeAll, expect, test } from 'vitest';
import { callsTo } from '../callsTo';
import { newOutlet, newPerson, newSupplier, PASSWORD } from '../cast';
import { useInbox } from '../useInbox';
import { useProcess } from './useProcess';

const inbox = useInbox();
// The test stands where the proxy would, on loopback.
const server = useProcess(async () => ({ ...(await inbox.open()), RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1' }));
const [MARKET, HOME] = ['192.0.2.1', '192.0.2.2'];
const ALLOWED = 10;

let second;
beforeAll(async () => {
  const { PORT: _port, DATA_DIR: _folder, ...shared } = server.process.env;
  if (server.database) second = await server.launch(shared);
});
afterAll(() => second?.stop());

let turn = 0;
const eitherProcess = callsTo(() => ((turn++ % 2 && second) || server).url);

/** The proxy adds the true address after whatever the caller claims, which here is new each time. */
const from = (address, token, call, body) =>
  eitherProcess.call(token, call, body, { 'x-forwarded-for': `198.51.100.${turn % 250}, ${address}` });
const signIn = (address, body) => from(address, null, 'POST /auth/login', body);

async function expectSlowed(guess, status) {
  const answers = await Promise.all(Array.from({ length: 3 * ALLOWED }, guess));
  const statuses = answers.map((answer) => answer.status).sort();
  expect(statuses).toEqual([...Array(ALLOWED).fill(status), ...Array(2 * ALLOWED).fill(429)]);
}

test('wrong passwords hold up one person at one address, and a restart does not forget them', async () => {
  const [{ identifier }, neighbour] = await Promise.all([newPerson(server), newPerson(server)]);
  server.secrets.add('a wrong guess');
  await expectSlowed(() => signIn(MARKET, { identifier, password: 'a wrong guess' }), 401);
  await server.process.kill('SIGKILL');
  await server.process.start();

  const right = { identifier, password: PASSWORD };
  expect((await signIn(MARKET, right)).status).toBe(429);
  expect((await signIn(MARKET, { ...right, identifier: neighbour.identifier })).status).toBe(200);
  expect((await signIn(HOME, right)).status).toBe(200);
});

test('wrong one-time codes spend the code, and then hold up that person alone', async () => {
  const [guessed, neighbour] = await Promise.all(
    [1, 2].map(async () => {
      const { identifier } = await newPerson(server);
      await from(MARKET, null, 'POST /auth/code', { identifier });
      const { code, text } = await inbox.take(identifier);
      // Six bare digits may turn up in any log by chance.
      for (const secret of [`"${code}"`, text.slice(0, 12)]) server.secrets.add(secret);
      return { identifier, code };
    }),
  );
  await expectSlowed(() => signIn(MARKET, { ...guessed, code: guessed.code === '000000' ? '111111' : '000000' }), 401);
  expect((await signIn(HOME, guessed)).status).toBe(401);
  expect((await signIn(MARKET, neighbour)).status).toBe(200);
});

test('wrong invite codes hold up that outlet alone', async () => {
  const [supplier, guesser, neighbour] = await Promise.all([newSupplier(server), newOutlet(server), newOutlet(server)]);
  const { inviteCode } = await supplier.ok('POST /links', { name: 'Corner Shop' });
  const redeem = (as, code) => from(MARKET, as.accessToken, 'POST /links/redeem', { inviteCode: code });
  await expectSlowed(() => redeem(guesser, 'ABCDEFGHJK'), 422);
  expect((await redeem(guesser, inviteCode)).status).toBe(429);
  expect((await redeem(neighbour, inviteCode)).status).toBe(200);
});

test("a secret in a request's address or in a malformed body stays out of the log", async () => {
  const secret = 'sent-in-the-wrong-place';
  server.secrets.add(secret);
  await server.call(null, `GET /app/invite?token=${secret}`);
  await server.call(secret, `GET /orders?access_token=${secret}`);
  await server.call(null, 'POST /auth/login', new Blob([`{"password":${secret}}`], { type: 'application/json' }));
  await server.call(null, 'GET /the-last-request');
  await expect.poll(() => server.log, { timeout: 30_000 }).toContain('/the-last-request');
});
