import type { AccessClaims } from '@sro/domain/accounts/schemas';
import { createSigner, createVerifier } from 'fast-jwt';
import { perServer, type Services } from '../../platform/context';

const LIFETIME_SECONDS = 15 * 60;

const codecOf = perServer(({ signingKey: key }) => ({
  sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
  // Expiry is checked below, by the server's own clock.
  verify: createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true, cache: 10_000 }),
}));

export function signAccessToken(services: Services, claims: Omit<AccessClaims, 'exp'>): string {
  return codecOf(services).sign({ ...claims, exp: Math.floor(services.clock().getTime() / 1000) + LIFETIME_SECONDS });
}

/** Null for a token that is forged, malformed or expired. */
export function readAccessToken(services: Services, token: string): AccessClaims | null {
  try {
    const claims = codecOf(services).verify(token) as AccessClaims;
    return claims.exp * 1000 > services.clock().getTime() ? claims : null;
  } catch {
    return null;
  }
}
