import { formatAmount } from '../money';
import { allocate, type Posting } from './allocate';
import { effectOf } from './effectOf';

/** Where an entry stands after all of its ledger. A reversed entry and its reversal have no standing. */
export interface Standing {
  entryId: string;
  dueDate: string | null;
  /** Above zero, what an invoice still owes. Below zero, a payment's unspent credit. */
  remaining: bigint;
  allocations: { invoiceId: string; ref: string; amount: string }[];
}

export type Settled = Posting & Pick<Standing, 'remaining' | 'allocations'>;

export function standingsOf(entries: readonly Posting[], currency: string): Standing[] {
  const { invoices, payments } = allocate(entries);
  return [
    ...[...invoices.values()].map(({ entry, owed }) => ({
      entryId: entry.id,
      dueDate: entry.dueDate,
      remaining: owed,
      allocations: [],
    })),
    ...[...payments.values()].map(({ entry, credit, allocations }) => ({
      entryId: entry.id,
      dueDate: null,
      remaining: -credit,
      allocations: allocations.map(({ invoice: { id, ref }, amount }) => ({
        invoiceId: id,
        ref,
        amount: formatAmount(amount, currency),
      })),
    })),
  ];
}

export const firstDayOf = (entries: readonly Posting[]): string =>
  entries.reduce((first, { postedOn }) => (postedOn < first ? postedOn : first), '9999-12-31');

/** Whether the new entries come after every payment that has been applied, and so move none. */
function comeLast(settled: readonly Settled[], added: readonly Posting[]): boolean {
  if (added.some(({ reversesId }) => reversesId)) return false;
  const invoices = added.filter((entry) => effectOf(entry) > 0n);
  const [firstDay, firstInvoiceDay] = [firstDayOf(added), firstDayOf(invoices)];
  const refs = new Set<string | null>(invoices.map(({ ref }) => ref));
  return settled.every(
    (entry) =>
      entry.remaining === effectOf(entry) ||
      (entry.postedOn <= firstDay && entry.postedOn < firstInvoiceDay && !refs.has(entry.invoiceRef)),
  );
}

/**
 * The standings of the open and the new entries, without the ledger's history, or null where that is needed.
 * `settled` has, in order of arrival, at least the entries that are open, that were posted on or after the first new
 * day, or that name a new entry's ref.
 */
export function standingsAfter(
  settled: readonly Settled[],
  added: readonly Posting[],
  currency: string,
): Standing[] | null {
  if (!comeLast(settled, added)) return null;
  const open = settled.filter(({ remaining }) => remaining !== 0n);
  const earlier = new Map(open.map(({ id, allocations }) => [id, allocations]));
  const rests = open.map((entry): Posting => ({
    ...entry,
    kind: 'adjustment',
    amount: formatAmount(entry.remaining, currency),
  }));
  return standingsOf([...rests, ...added], currency).map((standing) => ({
    ...standing,
    allocations: [...(earlier.get(standing.entryId) ?? []), ...standing.allocations],
  }));
}
