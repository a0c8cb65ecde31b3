import { dateIn, middayIn } from '@sro/domain/dates';
import { effectOf } from '@sro/domain/ledger/effectOf';
import type { NewLedgerEntry } from '@sro/domain/ledger/schemas';
import { checkDecimals, formatAmount } from '@sro/domain/money';
import { v7 as newId } from 'uuid';
import { fingerprintOf } from '../../platform/createOnce';
import { invalidField, Refusal } from '../../platform/Refusal';
import type { EntryRow, KnownEntries } from './KnownEntries';

export interface Books {
  supplierId: string;
  currency: string;
  timeZone: string;
  now: Date;
  known: KnownEntries;
  /** Whether an entry with no id of either kind repeats one of the same link, kind and ref. */
  matchesByRef: boolean;
}

const isDay = (postedAt: string): boolean => postedAt.length === 10;

function rowOf(input: NewLedgerEntry, fingerprint: string | null, books: Books): EntryRow {
  const { supplierId, currency, timeZone, now, known } = books;
  const link = known.linkOf(input);
  if (!link) throw invalidField(input.linkExternalId ? '/linkExternalId' : '/linkId', { rule: 'unknown-record' });
  const breach = checkDecimals(input.amount, currency);
  if (breach) throw invalidField('/amount', breach);
  const { postedAt } = input;
  const moment = postedAt && isDay(postedAt) ? middayIn(timeZone, postedAt) : new Date(postedAt ?? now);
  return {
    id: input.id ?? newId(),
    supplierId,
    linkId: link.id,
    kind: input.kind,
    amount: input.amount,
    ref: input.ref,
    dueDate: input.dueDate ?? null,
    postedAt: moment.toISOString(),
    postedOn: dateIn(timeZone, moment),
    invoiceRef: input.invoiceRef ?? null,
    reversesId: input.reversesId ?? null,
    externalId: input.externalId ?? null,
    fingerprint,
    createdAt: now.toISOString(),
  };
}

/** A posting time or a back-office id that is left out is not compared, and a posting day is compared as a day. */
function isRepeat(stored: EntryRow, row: EntryRow, { postedAt, externalId }: NewLedgerEntry): boolean {
  const fields: (keyof EntryRow)[] = ['linkId', 'kind', 'ref', 'dueDate', 'invoiceRef', 'reversesId'];
  if (postedAt) fields.push(isDay(postedAt) ? 'postedOn' : 'postedAt');
  if (externalId) fields.push('externalId');
  return fields.every((field) => stored[field] === row[field]) && effectOf(stored) === effectOf(row);
}

function findRepeated(input: NewLedgerEntry, row: EntryRow, { known, matchesByRef }: Books): EntryRow | undefined {
  const byId = known.byId.get(row.id);
  const stored = byId ?? (row.externalId && known.byExternalId.get(`${row.supplierId} ${row.externalId}`));
  if (stored) {
    if (isRepeat(stored, row, input)) return stored;
    throw byId ? new Refusal('id-reused') : new Refusal('entry-differs', { ref: stored.ref });
  }
  if (!matchesByRef || input.id || input.externalId) return undefined;
  const namesakes = known.withRef(row.linkId, row.ref).filter(({ kind }) => kind === row.kind);
  const repeated = namesakes.find((namesake) => isRepeat(namesake, row, input));
  // A reversed entry gives up its ref, so that the corrected one can have it.
  if (repeated || namesakes.every(({ id }) => known.reversedIds.has(id))) return repeated;
  throw new Refusal('entry-differs', { ref: row.ref });
}

function checkReferences(row: EntryRow, { known, currency }: Books): void {
  const isStandingInvoice = (entry: EntryRow): boolean =>
    effectOf(entry) > 0n && !entry.reversesId && !known.reversedIds.has(entry.id);
  if (row.invoiceRef && !known.withRef(row.linkId, row.invoiceRef).some(isStandingInvoice)) {
    throw invalidField('/invoiceRef', { rule: 'unknown-invoice' });
  }
  if (!row.reversesId) return;
  const mistaken = known.byId.get(row.reversesId);
  if (mistaken?.linkId !== row.linkId) throw invalidField('/reversesId', { rule: 'unknown-record' });
  if (mistaken.reversesId || known.reversedIds.has(mistaken.id)) throw new Refusal('already-reversed');
  if (effectOf(row) !== -effectOf(mistaken)) {
    const amount = formatAmount(-effectOf(mistaken), currency);
    throw invalidField('/amount', { rule: 'reversal-amount', params: { amount } });
  }
}

/** Gives the row to store, or the stored row that the input repeats. Throws a refusal. */
export function planEntry(input: NewLedgerEntry, books: Books): { row: EntryRow; isNew: boolean } {
  const fingerprint = input.id ? fingerprintOf(`ledger ${books.supplierId}`, input) : null;
  const retried = input.id ? books.known.byId.get(input.id) : undefined;
  if (retried?.fingerprint === fingerprint) return { row: retried, isNew: false };
  const row = rowOf(input, fingerprint, books);
  const repeated = findRepeated(input, row, books);
  if (repeated) return { row: repeated, isNew: false };
  checkReferences(row, books);
  books.known.add(row);
  return { row, isNew: true };
}
