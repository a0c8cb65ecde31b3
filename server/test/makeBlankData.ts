import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../src/platform/config';
import { openDatabase } from '../src/platform/database/openDatabase';

/** Creating an embedded database takes seconds, so one is made for all the test files to copy. */
export default async function makeBlankData(project) {
  const folder = mkdtempSync(join(tmpdir(), 'sro-blank-'));
  if (!process.env.TEST_DATABASE_URL)
    await (await openDatabase(readConfig({ DATA_DIR: folder }), console.error)).close();
  project.provide('blankData', folder);
  return () => rmSync(folder, { recursive: true });
}
