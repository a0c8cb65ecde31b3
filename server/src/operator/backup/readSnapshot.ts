import { getTableName } from 'drizzle-orm';
import pg from 'pg';
import { fileNameOf, imageSizes } from '../../features/uploads/addresses';
import type { FileStore } from '../../platform/files/FileStore';
import { release } from '../../platform/release';
import { oneTimeCodes } from '../../schema/accounts';
import type { Part } from './archive';
import { listMigrations, listSequences, listTables, readColumn, type Reader } from './catalog';
import { imagePart, rowsPart, SUMMARY, type Summary } from './layout';

const ROWS_AT_ONCE = 250;
const UPLOADS_AT_ONCE = 8;
/** Six digits are soon guessed from their hash, and a restore would make a used code good again. */
const LEFT_OUT = getTableName(oneTimeCodes);

export interface Findings {
  summary: Summary;
  /** How many image files have a record, but are not in the store. */
  missing: number;
}

export const noFindings = (): Findings => ({
  summary: { release: release(), madeAt: new Date().toISOString(), migrations: [], rows: {}, images: 0, sequences: {} },
  missing: 0,
});

const jsonPart = (name: string, value: unknown): Part => ({ name, bytes: Buffer.from(JSON.stringify(value)) });

async function* inBatches(client: Reader, query: string, size: number): AsyncGenerator<string[]> {
  await client.query(`declare batches no scroll cursor for ${query}`);
  for (;;) {
    const values = await readColumn(client, `fetch ${size} from batches`);
    if (values.length === 0) break;
    yield values;
  }
  await client.query('close batches');
}

async function* readTable(client: Reader, table: string, { rows }: Summary): AsyncGenerator<Part> {
  let count = 0;
  const query = `select whole::text from ${pg.escapeIdentifier(table)} as whole`;
  for await (const batch of inBatches(client, query, ROWS_AT_ONCE)) {
    yield jsonPart(rowsPart(table, count), batch);
    count += batch.length;
  }
  rows[table] = count;
}

/** An upload's files are stored before its row commits, and never change, so they match the snapshot. */
async function* readImages(client: Reader, store: FileStore, findings: Findings): AsyncGenerator<Part> {
  async function read(file: string): Promise<Part[]> {
    try {
      return [{ name: imagePart(file), bytes: await store.get(file) }];
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      findings.missing++;
      return [];
    }
  }
  for await (const ids of inBatches(client, 'select id from uploads', UPLOADS_AT_ONCE)) {
    const files = ids.flatMap((id) => imageSizes.map((size) => fileNameOf(id, size)));
    const parts = (await Promise.all(files.map(read))).flat();
    findings.summary.images += parts.length;
    yield* parts;
  }
}

/** The parts of a backup, all from one moment of the database. Fills in `findings` as it goes. */
export async function* readSnapshot(client: Reader, store: FileStore, findings: Findings): AsyncGenerator<Part> {
  const { summary } = findings;
  await client.query(`begin isolation level repeatable read, read only;
    set local datestyle = iso; set local extra_float_digits = 3; set local idle_in_transaction_session_timeout = 0`);
  summary.migrations = await listMigrations(client);
  const sequences = await listSequences(client);
  for (const table of await listTables(client)) if (table !== LEFT_OUT) yield* readTable(client, table, summary);
  yield* readImages(client, store, findings);
  await client.query('commit');

  // Sequences only move forward, so a later value is safe. In the transaction, each would hold one of a few locks.
  for (const name of sequences) {
    const [next = ''] = await readColumn(
      client,
      `select last_value + is_called::int from ${pg.escapeIdentifier(name)}`,
    );
    summary.sequences[name] = String(next);
  }
  yield jsonPart(SUMMARY, summary);
}
