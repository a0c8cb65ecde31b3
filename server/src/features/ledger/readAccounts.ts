import { allocate, type Account, type Posting } from '@sro/domain/ledger/allocate';
import { inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/openDatabase';
import { ledgerEntries } from '../../schema/ledger';

/** What is owed is never stored: an entry may be dated back or reversed, which changes all that follows it. */
export async function readAccounts(db: Db, linkIds: string[]): Promise<(linkId: string) => Account> {
  const { id, linkId, kind, amount, ref, dueDate, postedOn, invoiceRef, reversesId } = ledgerEntries;
  const rows = await db
    .select({ id, linkId, kind, amount, ref, dueDate, postedOn, invoiceRef, reversesId })
    .from(ledgerEntries)
    .where(inArray(linkId, linkIds))
    .orderBy(ledgerEntries.serial);
  const postings = new Map(linkIds.map((key) => [key, [] as Posting[]]));
  for (const row of rows) postings.get(row.linkId)?.push(row);
  const accounts = new Map([...postings].map(([key, entries]) => [key, allocate(entries)]));
  return (key) => accounts.get(key) ?? allocate([]);
}
