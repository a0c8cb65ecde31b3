import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createTestDatabase } from './createTestDatabase';

/** An empty folder that lasts until the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'sro-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The address of an empty database that lasts until the test ends, or nothing without TEST_DATABASE_URL. */
export async function scratchDatabase() {
  const database = await createTestDatabase();
  if (database) onTestFinished(database.drop);
  return database?.url;
}
