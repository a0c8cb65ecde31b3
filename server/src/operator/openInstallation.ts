import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { checkDatabase } from '../platform/checkSetup';
import { SetupError, type Config } from '../platform/config';
import { openDatabase, type Database } from '../platform/database/openDatabase';

const noDatabase = (place: string): SetupError =>
  new SetupError(`${place} holds no database of this server. Set DATA_DIR or DATABASE_URL as the server has it.`);

export function assertEmbeddedExists({ DATA_DIR }: Config): void {
  if (!existsSync(join(DATA_DIR, 'database'))) throw noDatabase(DATA_DIR);
}

/** Opens a database that a server has made, and leaves its tables as they are, since an older release may be using them. */
export async function openInstallation(config: Config): Promise<Database> {
  if (config.DATABASE_URL) await checkDatabase(config.DATABASE_URL);
  else assertEmbeddedExists(config);
  const database = await openDatabase(config, console.error, { migrate: false });
  const { rowCount } = await database.pool.query("select where to_regclass('installation') is not null");
  if (rowCount) return database;
  await database.close();
  throw noDatabase(config.DATABASE_URL ? 'DATABASE_URL' : config.DATA_DIR);
}
