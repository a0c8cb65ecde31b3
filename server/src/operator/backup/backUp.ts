import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError, type Config } from '../../platform/config';
import { lockFolder } from '../../platform/database/lockFolder';
import { openFileStore } from '../../platform/fileStore';
import { assertEmbeddedExists, openInstallation } from '../openInstallation';
import { runErrand } from '../runErrand';
import { writeArchive, type Part } from './archive';
import { describe } from './layout';
import { noFindings, readSnapshot, type Findings } from './readSnapshot';

/** Reads the images where `config` keeps them, and the records from `source`. */
async function* readFrom(source: Config, config: Config, findings: Findings): AsyncGenerator<Part> {
  const { pool, close } = await openInstallation(source);
  try {
    const client = await pool.connect();
    try {
      yield* readSnapshot(client, openFileStore(config), findings);
    } finally {
      client.release();
    }
  } finally {
    await close();
  }
}

/** The embedded database has one connection, so the server lends it only for as long as its files take to copy. */
async function* readFromCopy(config: Config, findings: Findings): AsyncGenerator<Part> {
  assertEmbeddedExists(config);
  const folder = join(config.DATA_DIR, 'backup');
  const unlock = lockFolder(folder);
  const copy = join(folder, 'copy');
  const removeCopy = (): Promise<void> => rm(copy, { recursive: true, force: true });
  try {
    await removeCopy();
    await runErrand(config, { name: 'copy', argument: copy });
    yield* readFrom({ ...config, DATA_DIR: copy }, config, findings);
  } finally {
    await removeCopy().finally(unlock);
  }
}

/** The `backup` command. Gives the text to show to the operator. */
export async function backUp(config: Config, path: string): Promise<string> {
  const findings = noFindings();
  await writeArchive(path, config.DATABASE_URL ? readFrom(config, config, findings) : readFromCopy(config, findings));
  const saved = `Saved ${describe(findings.summary)} in ${path}.`;
  if (findings.missing === 0) return saved;
  throw new SetupError(
    `${saved}\nIt lacks ${findings.missing} image files that are not in ${config.S3_URL ?? config.DATA_DIR}. ` +
      'Set DATA_DIR or the S3_ settings as the server has them.',
  );
}
