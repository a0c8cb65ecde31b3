import { Platform } from 'react-native';
import { readStored, writeStored } from './storage';

const KEY = 'serverAddress';

/** The web app talks to the server that it came from, which also holds its cookie. */
export const canChooseServer = Platform.OS !== 'web';

let address: string = canChooseServer ? (process.env.EXPO_PUBLIC_SERVER_URL ?? '') : window.location.origin;

export function serverAddress(): string {
  return address;
}

export async function loadServerAddress(): Promise<void> {
  address = (await readStored<string>(KEY)) ?? address;
}

export async function saveServerAddress(next: string): Promise<void> {
  await writeStored(KEY, next);
  address = next;
}

/** The API gives the addresses of uploads and invitations relative to the server. */
export function absoluteUrl(url: string): string {
  return url.startsWith('/') ? `${address}${url}` : url;
}
