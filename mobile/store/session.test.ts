import { beforeEach, describe, expect, it } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { request } from '@/services/api/request';
import { readTokens } from '@/services/tokenVault';
import { signInAs } from '@/test/fakePhone';
import { fakeServer, ok, profileOf, refusal, tokensOf, type Reply } from '@/test/fakeServer';
import { restoreSession, signOut } from './session';
import { store } from './store';

const first = tokensOf('ana');
const second = tokensOf('ana', 2);
const session = () => store.getState().session;

/** A server at which the first access token has expired. */
function afterExpiry(refresh: () => Reply | Promise<Reply>) {
  return fakeServer(({ url, token }) => {
    if (url === '/auth/refresh') return refresh();
    return token === second.accessToken ? ok({ url }) : refusal('not-signed-in');
  });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await store.dispatch(restoreSession());
  await signInAs('ana');
});

describe('a 401', () => {
  it('gets one refresh for all waiting requests, and each is retried', async () => {
    const calls = afterExpiry(() => ok(second));
    const asked = [{ url: '/orders' }, { url: '/links' }, { url: '/products' }];

    expect(await Promise.all(asked.map(request))).toEqual(asked);
    const refreshes = calls.filter(({ url }) => url === '/auth/refresh');
    expect(refreshes.map(({ body }) => body)).toEqual([{ refreshToken: first.refreshToken }]);
    expect(await readTokens()).toEqual(second);
  });

  it('returns to Sign-in when the refresh is refused', async () => {
    afterExpiry(() => refusal('not-signed-in'));

    await expect(request({ url: '/orders' })).rejects.toMatchObject({ status: 401 });
    expect(session()).toMatchObject({ profile: null, hasExpired: true });
    expect(await readTokens()).toEqual({});
  });

  it('returns to Sign-in when the retry is refused too', async () => {
    const calls = fakeServer(({ url }) => (url === '/auth/refresh' ? ok(second) : refusal('not-signed-in')));

    await expect(request({ url: '/orders' })).rejects.toMatchObject({ status: 401 });
    expect(calls.map(({ url }) => url)).toEqual(['/orders', '/auth/refresh', '/orders']);
    expect(session().profile).toBeNull();
  });

  it.each<[string, Reply]>([
    ['no signal', 'no-signal'],
    ['a server error', refusal('server-error')],
    ['a Wi-Fi portal answering 200', { status: 200, data: '<html>Log in to use this network</html>' }],
    ['a proxy answering 401', { status: 401, data: '<html>Unauthorized</html>' }],
  ])('signs nobody out when the refresh meets %s', async (_, reply) => {
    afterExpiry(() => reply);
    await expect(request({ url: '/orders' })).rejects.not.toMatchObject({ status: 401 });
    expect(session().profile).toEqual(profileOf('ana'));

    afterExpiry(() => ok(second));
    expect(await request({ url: '/orders' })).toEqual({ url: '/orders' });
  });

  it('leaves the next person alone when its refresh comes back late', async () => {
    afterExpiry(async () => {
      await signInAs('ben');
      return ok(second);
    });

    await expect(request({ url: '/orders' })).rejects.toBeDefined();
    expect(await readTokens()).toEqual(tokensOf('ben'));
    expect(session().profile).toEqual(profileOf('ben'));
  });
});

describe('with no signal', () => {
  beforeEach(() => void fakeServer(() => 'no-signal'));

  it('the app opens as whoever used it last', async () => {
    await store.dispatch(restoreSession());
    expect(session().profile).toEqual(profileOf('ana'));
  });

  it('signing out still forgets the sign-in', async () => {
    await store.dispatch(signOut());
    await store.dispatch(restoreSession());
    expect(session()).toMatchObject({ profile: null, hasExpired: false });
    expect(await readTokens()).toEqual({});
  });
});

it('keeps tokens out of plain storage', async () => {
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain('ana@example.com');
  expect(stored).not.toContain(first.accessToken);
  expect(stored).not.toContain(first.refreshToken);
});
