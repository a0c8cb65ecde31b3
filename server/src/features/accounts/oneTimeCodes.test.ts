import { beforeEach, describe, expect, test, vi } from 'vitest';
import { newEmail, newPerson, PASSWORD } from '../../../test/cast';
import { UNREACHABLE, useInbox } from '../../../test/useInbox';
import { useServer } from '../../../test/useServer';
import { later } from '../../platform/later';

const inbox = useInbox();
const server = useServer(async () => ({ ...(await inbox.open()), RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1' }));

const START = '2027-03-01T08:00:00Z';
beforeEach(() => server.setTime(START));

const login = (body, address = '192.0.2.1') =>
  server.call(null, 'POST /auth/login', body, { 'x-forwarded-for': address });
const askForCode = (identifier) => server.call(null, 'POST /auth/code', { identifier });

async function codeFor(identifier) {
  await askForCode(identifier);
  return (await inbox.take(identifier)).code;
}

async function statusesOf(times, call) {
  const answers = await Promise.all(Array.from({ length: times }, () => call()));
  return answers.map(({ status }) => status).sort();
}

describe('one-time codes', () => {
  test('a mailed code signs in once, and lets the person set a password once', async () => {
    const person = await newPerson(server);
    const { identifier } = person;
    const code = await codeFor(identifier);
    const answers = await Promise.all([login({ identifier, code }), login({ identifier, code })]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);

    const { accessToken } = answers.find(({ status }) => status === 200).body;
    const setPassword = () => server.call(accessToken, 'POST /auth/password', { password: 'a newer password' });
    expect([(await setPassword()).status, (await setPassword()).status]).toEqual([204, 422]);
    expect((await person.call('GET /me')).status).toBe(401);
    expect((await login({ identifier, password: 'a newer password' })).status).toBe(200);
  });

  test('an hour after signing in by code, a new password needs the current one again', async () => {
    const { identifier } = await newPerson(server);
    const { refreshToken } = (await login({ identifier, code: await codeFor(identifier) })).body;
    server.setTime(later(START, { minutes: 60 }));
    const { accessToken } = await server.ok(null, 'POST /auth/refresh', { refreshToken });
    expect((await server.call(accessToken, 'POST /auth/password', { password: 'a newer password' })).status).toBe(422);
  });

  test('a phone number gets its code through the SMS address', async () => {
    const identifier = '+84912345678';
    await server.ok(null, 'POST /auth/register', { name: 'Lan', identifier, password: PASSWORD });
    await server.ok(null, 'POST /auth/code', { identifier: '0912 345 678', country: 'VN' });
    const { code, authorization } = await inbox.take(identifier);
    expect(authorization).toBe(`Basic ${btoa('gateway:p@ss')}`);
    expect((await login({ identifier, code: `${code.slice(0, 3)} ${code.slice(3)}` })).status).toBe(200);
  });

  test('an unknown person gets the same empty answer, and no message', async () => {
    const { identifier } = await newPerson(server);
    for (const asked of [newEmail(), identifier])
      expect(await askForCode(asked)).toMatchObject({ status: 202, body: Buffer.alloc(0) });
    await inbox.take(identifier);
    expect(inbox.messages).toEqual([]);
  });

  test('a failed delivery is logged without the code, and the caller is not told', async () => {
    await server.ok(null, 'POST /auth/register', { name: 'Lan', identifier: UNREACHABLE, password: PASSWORD });
    const logged = new Promise((resolve) => vi.spyOn(server.services.log, 'error').mockImplementationOnce(resolve));
    expect((await askForCode(UNREACHABLE)).status).toBe(202);
    expect(await logged).toBe('A sign-in code was not sent: The SMS address answered 502.');
  });

  test.each([
    [4, 9, 200],
    [5, 0, 401],
    [0, 10, 401],
  ])('after %i wrong tries and %i minutes, the right code gets %i', async (wrongTries, minutes, status) => {
    const { identifier } = await newPerson(server);
    const code = await codeFor(identifier);
    await statusesOf(wrongTries, () => login({ identifier, code: 'wrong' }));
    server.setTime(later(START, { minutes }));
    expect((await login({ identifier, code })).status).toBe(status);
  });
});

describe('the throttle', () => {
  test('ten wrong passwords hold up that person at that address alone, for 15 minutes', async () => {
    const [{ identifier }, neighbour] = await Promise.all([newPerson(server), newPerson(server)]);
    const right = { identifier, password: PASSWORD };
    expect(await statusesOf(32, () => login({ identifier, password: 'wrong' }))).toEqual([
      ...Array(10).fill(401),
      ...Array(22).fill(429),
    ]);
    const refused = await login(right);
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '900']);

    expect((await login({ ...right, identifier: neighbour.identifier })).status).toBe(200);
    expect((await login(right, '192.0.2.2')).status).toBe(200);
    expect((await login({ identifier, code: await codeFor(identifier) })).status).toBe(200);
    server.setTime(later(START, { minutes: 15 }));
    expect((await login(right)).status).toBe(200);
  });

  test('wrong passwords from many addresses add up', async () => {
    const wrong = { identifier: newEmail(), password: 'wrong' };
    for (const host of [1, 2, 3]) await statusesOf(10, () => login(wrong, `192.0.2.${host}`));
    expect((await login(wrong, '192.0.2.4')).status).toBe(429);
  });

  test('right passwords are not counted', async () => {
    const { identifier } = await newPerson(server);
    const signInSixTimes = () => statusesOf(6, () => login({ identifier, password: PASSWORD }));
    expect([...(await signInSixTimes()), ...(await signInSixTimes())]).toEqual(Array(12).fill(200));
  });

  test('codes cannot be asked for without end', async () => {
    const identifier = newEmail();
    expect(await statusesOf(6, () => askForCode(identifier))).toEqual([202, 202, 202, 202, 202, 429]);
  });
});
