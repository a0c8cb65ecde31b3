import { hash, verify } from '@node-rs/argon2';

/** OWASP's setting for Argon2id, which is the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they compose an accented letter, so the text is normalised first. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'), COST);
}

/** Takes as long with no stored hash as with one, so that the time does not tell who has an account. */
export async function matchesSecret(stored: string | undefined, typed: string): Promise<boolean> {
  if (stored) return verify(stored, typed.normalize('NFKC'));
  await hashSecret(typed);
  return false;
}
