import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';

export async function queryOnce(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

/** An empty folder that lasts until the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'sro-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The address of an empty database that lasts until the test ends, or nothing without TEST_DATABASE_URL. */
export async function scratchDatabase() {
  const { TEST_DATABASE_URL } = process.env;
  if (!TEST_DATABASE_URL) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryOnce(TEST_DATABASE_URL, `create database ${name}`);
  onTestFinished(() => queryOnce(TEST_DATABASE_URL, `drop database ${name} with (force)`));
  return new URL(name, TEST_DATABASE_URL).href;
}
