import type { Tokens } from '@sro/domain/accounts/schemas';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'tokens';
/** By default iOS bars the keychain while the screen is locked, when a refresh may still be finishing. */
const access = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Sent with every call, to tell the server where this platform keeps its refresh token. */
export const vaultHeaders: Record<string, string> = {};

export async function readTokens(): Promise<Partial<Tokens>> {
  const json = await getItemAsync(KEY);
  return json === null ? {} : (JSON.parse(json) as Tokens);
}

export function writeTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  return setItemAsync(KEY, JSON.stringify({ accessToken, refreshToken }), access);
}

export function eraseTokens(): Promise<void> {
  return deleteItemAsync(KEY);
}
