import { checkSetup } from './platform/checkSetup';
import type { Config } from './platform/config';
import type { Clock, Services } from './platform/context';
import { openDatabase } from './platform/database/openDatabase';
import { openLog } from './platform/openLog';
import { loadSigningKey } from './platform/signingKey';

export async function openServices(
  config: Config,
  clock: Clock = () => new Date(),
): Promise<{ services: Services; close: () => Promise<void> }> {
  const log = openLog(config);
  await checkSetup(config);
  const { db, pool, close } = await openDatabase(config, (error) => log.error(`database: ${String(error)}`));
  return { services: { config, db, pool, clock, log, signingKey: await loadSigningKey(db) }, close };
}
