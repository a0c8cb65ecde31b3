import { isPastDue } from '@sro/domain/ledger/allocate';
import { effectOf } from '@sro/domain/ledger/effectOf';
import type { LedgerEntry, LedgerLine } from '@sro/domain/ledger/schemas';
import { formatAmount, parseAmount } from '@sro/domain/money';
import { isAnyOf } from '../../platform/database/isAnyOf';
import type { Db } from '../../platform/database/openDatabase';
import { ledgerEntries, ledgerStandings } from '../../schema/ledger';

/** These entries, each with where it stands. `today` is the supplier's. */
export async function readLines(db: Db, entries: LedgerEntry[], today: string): Promise<LedgerLine[]> {
  const ids = entries.map(({ id }) => id);
  const standings = await db.select().from(ledgerStandings).where(isAnyOf(ledgerStandings.entryId, ids));
  const { id, reversesId } = ledgerEntries;
  const reversals = await db.select({ id, reversesId }).from(ledgerEntries).where(isAnyOf(reversesId, ids));
  const standingOf = new Map(standings.map((row) => [row.entryId, row]));
  const reversedBy = new Map(reversals.map((row) => [row.reversesId, row.id]));

  return entries.map((entry) => {
    const standing = standingOf.get(entry.id);
    const remaining = parseAmount(standing?.remaining ?? '0');
    const isInvoice = effectOf(entry) > 0n;
    return {
      ...entry,
      owed: standing && isInvoice ? formatAmount(remaining, entry.currency) : null,
      isOverdue: remaining > 0n && isPastDue(entry, today),
      allocations: standing?.allocations ?? [],
      credit: standing && !isInvoice ? formatAmount(-remaining, entry.currency) : null,
      reversedById: reversedBy.get(entry.id) ?? null,
    };
  });
}
