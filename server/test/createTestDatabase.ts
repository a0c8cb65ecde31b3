import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement);
  await client.end();
}

/** An empty database on the PostgreSQL server at TEST_DATABASE_URL. Null without one, which means the embedded database. */
export async function createTestDatabase() {
  if (!process.env.TEST_DATABASE_URL) return null;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return { url: new URL(name, process.env.TEST_DATABASE_URL).href, drop: () => administer(`drop database ${name}`) };
}
