import { createHash, randomBytes } from 'node:crypto';

const PREFIX = 'sro_';

export const newKey = (): string => PREFIX + randomBytes(32).toString('hex');

export const isApiKey = (token: string): boolean => token.startsWith(PREFIX);

/** A key is 256 random bits, so a fast hash with no salt leaves nothing to guess. */
export const hashOfKey = (key: string): string => createHash('sha256').update(key).digest('base64url');
