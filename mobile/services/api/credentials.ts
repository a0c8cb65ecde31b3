import type { Tokens } from '@sro/domain/accounts/schemas';
import { jwtDecode } from 'jwt-decode';
import { eraseTokens, readTokens, writeTokens } from '../tokenVault';
import { isProblem, networkError } from './ApiError';
import { send } from './send';

/** One sign-in. Requests hold on to theirs, so a late reply cannot touch the next person's. */
export interface Credentials {
  tokens: Partial<Tokens>;
  personId: string | undefined;
  refreshing?: Promise<string>;
}

let current: Credentials | undefined;
let expiryListener: (() => void) | undefined;

export function currentCredentials(): Credentials | undefined {
  return current;
}

export function onSignInExpired(listener: () => void): void {
  expiryListener = listener;
}

export async function restoreCredentials(personId: string): Promise<void> {
  current = { personId, tokens: await readTokens() };
}

export async function adoptTokens(tokens: Tokens): Promise<void> {
  await writeTokens(tokens);
  current = { personId: jwtDecode(tokens.accessToken).sub, tokens };
}

export function forgetCredentials(): Promise<void> {
  current = undefined;
  return eraseTokens();
}

export async function expire(credentials: Credentials): Promise<void> {
  if (credentials !== current) return;
  expiryListener?.();
  await forgetCredentials();
}

/** A token to use in place of `stale`. All who ask at the same time share one refresh. */
export function renewAccessToken(credentials: Credentials, stale?: string): Promise<string> {
  const { accessToken } = credentials.tokens;
  if (accessToken && accessToken !== stale) return Promise.resolve(accessToken);
  credentials.refreshing ??= refresh(credentials).finally(() => delete credentials.refreshing);
  return credentials.refreshing;
}

/** For the socket, whose handshake has no 401 to retry on. */
export function unexpiredAccessToken(credentials: Credentials): Promise<string> {
  const { accessToken } = credentials.tokens;
  const hasExpired = accessToken && (jwtDecode(accessToken).exp ?? 0) * 1000 <= Date.now();
  return renewAccessToken(credentials, hasExpired ? accessToken : undefined);
}

async function refresh(credentials: Credentials): Promise<string> {
  const data = { refreshToken: credentials.tokens.refreshToken };
  const tokens = await send<Tokens>({ url: '/auth/refresh', method: 'POST', data }).catch(async (error: unknown) => {
    if (isProblem(error) && error.status === 401) await expire(credentials);
    throw error;
  });
  // Browser tabs share one cookie, so someone else may have signed in from another tab.
  if (jwtDecode(tokens.accessToken).sub !== credentials.personId) await expire(credentials);
  if (credentials !== current) throw networkError;
  credentials.tokens = tokens;
  await writeTokens(tokens);
  return tokens.accessToken;
}
