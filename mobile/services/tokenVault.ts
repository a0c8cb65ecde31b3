import type { Tokens } from '@sro/domain/accounts/schemas';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'tokens';

/** Sent with every call, to tell the server where this platform keeps its refresh token. */
export const vaultHeaders: Record<string, string> = {};

export async function readTokens(): Promise<Partial<Tokens>> {
  const json = await getItemAsync(KEY);
  return json === null ? {} : (JSON.parse(json) as Tokens);
}

export function writeTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  return setItemAsync(KEY, JSON.stringify({ accessToken, refreshToken }));
}

export function eraseTokens(): Promise<void> {
  return deleteItemAsync(KEY);
}
