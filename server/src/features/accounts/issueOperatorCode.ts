import { SetupError } from '../../platform/config';
import type { Db } from '../../platform/database/openDatabase';
import { storedIdentifier } from './identifiers';
import { CODE_MINUTES, newCode, storeCode } from './oneTimeCodes';
import { findUser } from './users';

/** The `code` command. Gives the text to show to the operator. */
export async function issueOperatorCode(db: Db, typed: string): Promise<string> {
  const identifier = storedIdentifier({ identifier: typed });
  if (!identifier)
    throw new SetupError('Give an e-mail address, or a phone number with its country code: code +84912345678');
  if (!(await findUser(db, identifier))) throw new SetupError(`There is no account for ${identifier}.`);
  const { code, stored } = await newCode(new Date());
  await storeCode(db, identifier, stored);
  return `Code: ${code}\nIt signs ${identifier} in once, within ${CODE_MINUTES} minutes.`;
}
