import { REFRESH_COOKIE_HEADER, type RefreshRequest, type Tokens } from '@sro/domain/accounts/schemas';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { IDLE_DAYS, type IssuedTokens } from './sessions';

const COOKIE = 'sro_refresh';

/** Another site's page cannot send this header, so it cannot make use of the cookie. */
const wantsCookie = (request: FastifyRequest): boolean => REFRESH_COOKIE_HEADER in request.headers;

function setCookie(reply: FastifyReply, value: string, maxAge: number): void {
  const secure = reply.request.protocol === 'https';
  const options = { httpOnly: true, sameSite: 'strict', path: '/auth', secure, maxAge } as const;
  void reply.header('set-cookie', reply.server.serializeCookie(COOKIE, value, options));
}

/** The tokens for the reply's body. A browser gets its refresh token where scripts cannot read it. */
export function handOver(reply: FastifyReply, tokens: IssuedTokens): Tokens {
  if (!wantsCookie(reply.request)) return tokens;
  setCookie(reply, tokens.refreshToken, IDLE_DAYS * 24 * 60 * 60);
  return { accessToken: tokens.accessToken };
}

export function presentedToken(request: FastifyRequest, body: RefreshRequest): string | undefined {
  if (body.refreshToken || !wantsCookie(request)) return body.refreshToken;
  return request.server.parseCookie(request.headers.cookie ?? '')[COOKIE];
}

export function clearCookie(reply: FastifyReply): void {
  if (wantsCookie(reply.request)) setCookie(reply, '', 0);
}
