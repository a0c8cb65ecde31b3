import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError, type Config } from '../platform/config';
import { FolderInUse, lockFolder } from '../platform/database/lockFolder';
import { errands, type Errand } from './errands';
import { leaveLetter, LETTER_PAUSE_MS, letterbox, takeLetter, type Answer } from './letterbox';
import { assertEmbeddedExists, openInstallation } from './openInstallation';

function isHeld({ DATA_DIR }: Config): boolean {
  try {
    lockFolder(DATA_DIR)();
    return false;
  } catch (error) {
    if (error instanceof FolderInUse) return true;
    throw error;
  }
}

/** Gives nothing if no server holds the embedded database, or if it ends before it answers. */
async function askServer(config: Config, errand: Errand): Promise<Answer | undefined> {
  assertEmbeddedExists(config);
  if (!isHeld(config)) return undefined;
  const path = join(letterbox(config), randomUUID());
  await leaveLetter(`${path}.errand`, errand);
  try {
    while (!existsSync(`${path}.answer`)) {
      if (!isHeld(config)) return undefined;
      await sleep(LETTER_PAUSE_MS);
    }
    return await takeLetter<Answer>(`${path}.answer`);
  } finally {
    await rm(`${path}.errand`, { force: true });
  }
}

/** Runs an errand in this process if it can open the database, and otherwise in the server that holds it. */
export async function runErrand(config: Config, errand: Errand): Promise<string> {
  const answer = config.DATABASE_URL ? undefined : await askServer(config, errand);
  if (answer && 'failure' in answer) throw new SetupError(answer.failure);
  if (answer) return answer.result;
  const { close, ...database } = await openInstallation(config);
  return errands[errand.name]({ config, ...database }, errand.argument).finally(close);
}
