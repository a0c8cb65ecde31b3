import { REFRESH_COOKIE_HEADER } from '@sro/domain/accounts/schemas';
import type * as native from './tokenVault';

// A browser has no store that scripts cannot read. So the page saves no token: the server keeps the
// refresh token in an HttpOnly cookie, and each page load trades it for a new access token.
export const vaultHeaders: typeof native.vaultHeaders = { [REFRESH_COOKIE_HEADER]: '1' };

export const readTokens: typeof native.readTokens = () => Promise.resolve({});

export const writeTokens: typeof native.writeTokens = () => Promise.resolve();

export const eraseTokens: typeof native.eraseTokens = () => Promise.resolve();
