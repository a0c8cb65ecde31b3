import { AuthOptions } from '@sro/domain/accounts/schemas';
import { send } from './send';

const TIMEOUT_MS = 8000;

/**
 * The address of our server, if one answers at what was typed or at the link to its web app.
 * Plain HTTP has to be asked for by name, since passwords travel over it.
 */
export async function findServer(typed: string): Promise<string | undefined> {
  const text = typed.trim();
  const baseURL = (/^https?:\/\//i.test(text) ? text : `https://${text}`).replace(/(\w)(\/app(\/.*)?|\/+)$/, '$1');
  const answer = await send({ url: '/auth/options', baseURL, timeout: TIMEOUT_MS }).catch(() => undefined);
  return AuthOptions.safeParse(answer).success ? baseURL : undefined;
}
