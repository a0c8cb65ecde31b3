import type { Remainder } from '@sro/domain/ledger/debtOf';
import { parseAmount } from '@sro/domain/money';
import { and, sum } from 'drizzle-orm';
import { isAnyOf } from '../../platform/database/isAnyOf';
import type { Db } from '../../platform/database/openDatabase';
import { isOpen, ledgerStandings } from '../../schema/ledger';

/** What each of these links owes, summed by due date. */
export async function readRemainders(db: Db, linkIds: string[]): Promise<(linkId: string) => Remainder[]> {
  const { linkId, dueDate, remaining } = ledgerStandings;
  const rows = await db
    .select({ linkId, dueDate, remaining: sum(remaining).mapWith(parseAmount) })
    .from(ledgerStandings)
    .where(and(isAnyOf(linkId, linkIds), isOpen))
    .groupBy(linkId, dueDate);
  const byLink = new Map(linkIds.map((id) => [id, [] as Remainder[]]));
  for (const row of rows) byLink.get(row.linkId)?.push(row);
  return (id) => byLink.get(id) ?? [];
}
