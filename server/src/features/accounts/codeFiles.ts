import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export interface StoredCode {
  codeHash: string;
  expiresAt: string;
}

const fileOf = (dataDir: string, identifier: string): string =>
  join(dataDir, `code-${createHash('sha256').update(identifier).digest('hex')}`);

/** Only one process can open the embedded database, so the operator's command leaves a code's hash beside it. */
export function leaveCodeFile(dataDir: string, identifier: string, stored: StoredCode): void {
  const file = fileOf(dataDir, identifier);
  writeFileSync(`${file}.new`, JSON.stringify(stored), { flush: true });
  renameSync(`${file}.new`, file);
}

/** Synchronous, so that of two requests only one gets it. */
export function takeCodeFile(dataDir: string, identifier: string): StoredCode | null {
  const file = fileOf(dataDir, identifier);
  if (!existsSync(file)) return null;
  const text = readFileSync(file, 'utf8');
  rmSync(file);
  return JSON.parse(text) as StoredCode;
}
