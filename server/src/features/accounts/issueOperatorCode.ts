import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { SetupError, type Config } from '../../platform/config';
import { openDatabase } from '../../platform/database/openDatabase';
import { leaveCodeFile } from './codeFiles';
import { storedIdentifier } from './identifiers';
import { CODE_MINUTES, newCode, storeCode } from './oneTimeCodes';
import { findUser } from './users';

/** The `code` command. Gives the text to show to the operator. */
export async function issueOperatorCode(config: Config, typed: string): Promise<string> {
  const identifier = storedIdentifier({ identifier: typed });
  if (!identifier)
    throw new SetupError('Give an e-mail address, or a phone number with its country code: code +84912345678');
  const { code, stored } = await newCode(new Date());
  const answer = `Code: ${code}\nIt signs ${identifier} in once, within ${CODE_MINUTES} minutes`;

  if (!config.DATABASE_URL) {
    if (!existsSync(join(config.DATA_DIR, 'database'))) {
      throw new SetupError(`${config.DATA_DIR} holds no database. Set DATA_DIR or DATABASE_URL as the server has it.`);
    }
    leaveCodeFile(config.DATA_DIR, identifier, stored);
    return `${answer}, if that account exists.`;
  }

  const { db, close } = await openDatabase(config, console.error);
  try {
    if (!(await findUser(db, identifier))) throw new SetupError(`There is no account for ${identifier}.`);
    await storeCode(db, identifier, stored);
    return `${answer}.`;
  } finally {
    await close();
  }
}
