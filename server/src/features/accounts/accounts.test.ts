import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { REFRESH_COOKIE_HEADER } from '@sro/domain/accounts/schemas';
import { afterEach, describe, expect, test } from 'vitest';
import { newEmail, newPerson, PASSWORD } from '../../../test/cast';
import { useServer } from '../../../test/useServer';
import { later } from '../../platform/later';
import { packageRoot } from '../../platform/packageRoot';
import { runErrand } from '../../operator/runErrand';
import { findUser } from './users';

const server = useServer();
afterEach(() => server.setTime(undefined));

const register = (fields) => server.call(null, 'POST /auth/register', { name: 'Lan', password: PASSWORD, ...fields });
const login = (fields) => server.call(null, 'POST /auth/login', { password: PASSWORD, ...fields });
const refresh = ({ refreshToken }) => server.call(null, 'POST /auth/refresh', { refreshToken });
const me = ({ accessToken }) => server.call(accessToken, 'GET /me');

describe('registering and signing in', () => {
  test('a phone number is one account however it is typed', async () => {
    expect((await register({ identifier: '0912 345 678', country: 'VN' })).status).toBe(201);
    expect((await register({ identifier: '+84912345678' })).body.code).toBe('identifier-taken');
    for (const typed of [
      { identifier: '+84912345678', country: 'GB' },
      { identifier: '091-234.5678', country: 'vn' },
      { identifier: '(+84) 912 345 678' },
      { identifier: '0084912345678' },
      { identifier: '\u202a+84 912 345 678\u202c' },
    ]) {
      expect((await me((await login(typed)).body)).body.user?.identifier, typed.identifier).toBe('+84912345678');
    }
  });

  test('an e-mail address has no letter case, and a password no one way to compose an accent', async () => {
    await register({ identifier: ' Lan@Example.test ', password: 'mật khẩu dài'.normalize('NFC') });
    const { body } = await login({ identifier: 'LAN@example.TEST', password: 'mật khẩu dài'.normalize('NFD') });
    expect((await me(body)).body).toMatchObject({
      user: { identifier: 'lan@example.test' },
      organization: null,
      role: null,
    });
    expect((await findUser(server.services.db, 'lan@example.test')).passwordHash).toMatch(/^\$argon2id\$/);
  });

  test.each([
    [{ identifier: '0912 345 678' }, '/identifier'],
    [{ identifier: '0912 345 678', country: 'ZZ' }, '/identifier'],
    [{ identifier: '+84 91' }, '/identifier'],
    [{ identifier: 'a@example.test, b@example.test' }, '/identifier'],
    [{ identifier: 'a@example.test', password: 'short' }, '/password'],
  ])('registering with %j is refused at %s', async (fields, pointer) => {
    expect(await register(fields)).toMatchObject({ status: 422, body: { errors: [{ pointer }] } });
  });

  test('a wrong password and an unknown person get the same answer', async () => {
    const { identifier } = await newPerson(server);
    const wrong = await login({ identifier, password: 'not the password' });
    expect(wrong).toMatchObject({ status: 401, body: { code: 'wrong-credentials' } });
    expect((await login({ identifier: newEmail() })).body).toEqual(wrong.body);
  });

  test('a person changes their name', async () => {
    const person = await newPerson(server);
    await person.ok('PATCH /me', { name: 'Mai' });
    expect((await person.ok('GET /me')).user.name).toBe('Mai');
  });

  test('a new password needs the current one, and ends the other sign-ins', async () => {
    const person = await newPerson(server);
    const { identifier } = person;
    const otherPhone = (await login({ identifier })).body;
    const password = 'a newer password';
    const change = (currentPassword) => person.call('POST /auth/password', { password, currentPassword });
    expect((await change()).body.errors).toMatchObject([{ rule: 'required' }]);
    expect((await change('a guess')).body.errors).toMatchObject([{ rule: 'wrong-password' }]);
    expect((await change(PASSWORD)).status).toBe(204);
    const after = await Promise.all([
      me(person),
      login({ identifier, password }),
      me(otherPhone),
      refresh(otherPhone),
      login({ identifier }),
    ]);
    expect(after.map(({ status }) => status)).toEqual([200, 200, 401, 401, 401]);
  });
});

describe('refresh tokens', () => {
  test('an old token is good until a successor is used, and then ends the sign-in', async () => {
    const first = await newPerson(server);
    const lost = (await refresh(first)).body;
    const second = (await refresh(first)).body;
    expect(new Set([first, lost, second].map(({ refreshToken }) => refreshToken)).size).toBe(3);
    const third = (await refresh(second)).body;
    expect((await me(third)).status).toBe(200);

    expect((await refresh(first)).status).toBe(401);
    expect([(await me(third)).status, (await refresh(third)).status]).toEqual([401, 401]);
  });

  test('two holders of one token cannot both go on', async () => {
    const person = await newPerson(server);
    const [one, other] = await Promise.all([refresh(person), refresh(person)]);
    expect([(await refresh(one.body)).status, (await refresh(other.body)).status]).toEqual([200, 401]);
  });

  test('a damaged token is refused and ends nothing', async () => {
    const person = await newPerson(server);
    for (const refreshToken of [
      undefined,
      'nonsense',
      person.refreshToken.slice(0, -1),
      person.refreshToken.replace('.', '.x'),
    ]) {
      expect((await refresh({ refreshToken })).body.code).toBe('not-signed-in');
    }
    expect((await refresh(person)).status).toBe(200);
  });

  test('a sign-in lasts while it is used, and ends after 90 idle days', async () => {
    const start = new Date();
    server.setTime(start);
    let tokens = await newPerson(server);
    for (const days of [89, 178]) {
      server.setTime(later(start, { days }));
      expect((await me(tokens)).status).toBe(401);
      tokens = (await refresh(tokens)).body;
      expect((await me(tokens)).status).toBe(200);
    }
    server.setTime(later(start, { days: 178 + 90 }));
    expect((await refresh(tokens)).status).toBe(401);
  });

  test('signing out ends that sign-in alone, at once', async () => {
    const person = await newPerson(server);
    const otherPhone = (await login({ identifier: person.identifier })).body;
    await server.ok(null, 'POST /auth/logout', { refreshToken: person.refreshToken });
    const after = await Promise.all([me(person), refresh(person), me(otherPhone)]);
    expect(after.map(({ status }) => status)).toEqual([401, 401, 200]);
  });

  test('a browser keeps the token in a cookie, which counts only with the header', async () => {
    const { identifier } = await newPerson(server);
    const header = { [REFRESH_COOKIE_HEADER]: '1' };
    const signedIn = await server.call(null, 'POST /auth/login', { identifier, password: PASSWORD }, header);
    expect(Object.keys(signedIn.body)).toEqual(['accessToken']);
    const [cookie, ...attributes] = signedIn.headers.get('set-cookie').split('; ');
    expect(attributes.sort()).toEqual(['HttpOnly', 'Max-Age=7776000', 'Path=/auth', 'SameSite=Strict']);

    expect((await server.call(null, 'POST /auth/refresh', {}, { cookie })).status).toBe(401);
    const renewed = await server.call(null, 'POST /auth/refresh', undefined, { cookie, ...header });
    expect(Object.keys(renewed.body)).toEqual(['accessToken']);
    const signedOut = await server.call(null, 'POST /auth/logout', {}, { cookie, ...header });
    expect(signedOut.headers.get('set-cookie')).toContain('Max-Age=0');
    expect((await me(renewed.body)).status).toBe(401);
  });
});

describe("the operator's code command", () => {
  function runCommand(identifier) {
    const { DATA_DIR, DATABASE_URL } = server.services.config;
    const args = ['--import', 'tsx', join(packageRoot, 'server/src/cli.ts'), 'code', identifier];
    return promisify(execFile)(process.execPath, args, { cwd: packageRoot, env: { DATA_DIR, DATABASE_URL } });
  }

  test('issues a single-use code while the server runs with nothing to send through', async () => {
    expect(await server.ok(null, 'GET /auth/options')).toMatchObject({ codeByEmail: false, codeBySms: false });
    const { identifier } = await newPerson(server);
    const [, code] = /^Code: (\d{6})$/m.exec((await runCommand(identifier.toUpperCase())).stdout);
    expect((await server.call(null, 'POST /auth/code', { identifier })).status).toBe(202);
    const useCode = () => server.call(null, 'POST /auth/login', { identifier, code });
    expect([(await useCode()).status, (await useCode()).status]).toEqual([200, 401]);
  });

  test('says so when it is pointed at a folder with no data, or a person with no account', async () => {
    const config = { DATA_DIR: join(server.services.config.DATA_DIR, 'elsewhere') };
    const errand = { name: 'code', argument: newEmail() };
    await expect(runErrand(config, errand)).rejects.toThrow('holds no database');
    await expect(runErrand(server.services.config, errand)).rejects.toThrow('There is no account');
  });
});
