import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Services } from './context';

/** Makes a token of some text, which only this installation can have made, and only for this purpose. */
export function seal({ signingKey }: Services, purpose: string, text: string): string {
  return `${text}.${createHmac('sha256', signingKey).update(`${purpose} ${text}`).digest('base64url')}`;
}

/** The text of a token, or null if its seal is not ours. */
export function unseal(services: Services, purpose: string, token: string): string | null {
  const text = token.slice(0, token.lastIndexOf('.'));
  const given = Buffer.from(token);
  const expected = Buffer.from(seal(services, purpose, text));
  return given.length === expected.length && timingSafeEqual(given, expected) ? text : null;
}
