import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Batch, BatchResult } from '@sro/domain/batches';
import { NewLedgerEntry, type LedgerEntry } from '@sro/domain/ledger/schemas';
import { limits } from '@sro/domain/limits';
import { eq } from 'drizzle-orm';
import { failure, tally, type ItemResult } from '../../platform/batchResults';
import { inTransaction, type Context } from '../../platform/context';
import type { Creation } from '../../platform/createOnce';
import { lockOrganization } from '../../platform/database/lockOrganization';
import { upsertRows } from '../../platform/database/upsertRows';
import { logChange } from '../../platform/logChange';
import { found, readInput } from '../../platform/Refusal';
import { ledgerEntries } from '../../schema/ledger';
import { organizations } from '../../schema/organizations';
import { KnownEntries, type EntryRow } from './KnownEntries';
import { planEntry, type Books } from './planEntry';
import { readEntry } from './readEntries';
import { settleEntries } from './settleEntries';
import { supplierTerms } from './supplierTerms';

/** A supplier's postings take turns, so that what one has looked up, the currency too, holds until it commits. */
async function openBooks({ db, caller, now }: Context, matchesByRef: boolean): Promise<Books> {
  await lockOrganization(db, caller.orgId);
  const terms = found(await db.select(supplierTerms).from(organizations).where(eq(organizations.id, caller.orgId)));
  return { ...terms, supplierId: caller.orgId, now, known: new KnownEntries(), matchesByRef };
}

async function store(ctx: Context, rows: EntryRow[], { known }: Books): Promise<void> {
  await upsertRows(ctx.db, ledgerEntries, rows);
  await logChange(
    ctx,
    rows.map(({ id, supplierId, linkId }) => {
      const outletId = known.linkOf({ linkId })?.outletId ?? null;
      return { kind: 'ledger', action: 'created', recordId: id, supplierId, outletId };
    }),
  );
}

export function postEntry(outer: Context, input: NewLedgerEntry): Promise<Creation<LedgerEntry>> {
  return inTransaction(outer, async (ctx) => {
    const books = await openBooks(ctx, false);
    await books.known.load(ctx, [input]);
    const { row, isNew } = planEntry(input, books);
    if (isNew) {
      await store(ctx, [row], books);
      await settleEntries(ctx.db, [row], books.currency);
    }
    return { created: isNew, record: await readEntry(ctx, row.id) };
  });
}

interface Item {
  index: number;
  input: NewLedgerEntry;
}

async function readItems(items: unknown[], results: ItemResult[]): Promise<Item[]> {
  const readable: Item[] = [];
  for (const [index, item] of items.entries()) {
    if (index % limits.batchRows === 0) await letOthersRun();
    try {
      readable.push({ index, input: readInput(NewLedgerEntry, item) });
    } catch (error) {
      results[index] = failure(error);
    }
  }
  return readable;
}

/** Takes any number of unchecked items. Invoices go first, so that a payment may come before the one that it names. */
export async function postEntries(outer: Context, { items, dryRun }: Batch): Promise<BatchResult> {
  const results = new Array<ItemResult>(items.length);
  const rank = ({ input }: Item): number => Number(input.kind !== 'invoice');
  const ordered = (await readItems(items, results)).sort((a, b) => rank(a) - rank(b));

  await inTransaction(outer, async (ctx) => {
    const books = await openBooks(ctx, true);
    const stored: EntryRow[] = [];
    for (let start = 0; start < ordered.length; start += limits.batchRows) {
      const chunk = ordered.slice(start, start + limits.batchRows);
      await books.known.load(
        ctx,
        chunk.map(({ input }) => input),
      );
      const rows: EntryRow[] = [];
      for (const { index, input } of chunk) {
        try {
          const { row, isNew } = planEntry(input, books);
          if (isNew) rows.push(row);
          results[index] = { outcome: isNew ? 'created' : 'unchanged', id: row.id };
        } catch (error) {
          results[index] = failure(error);
        }
      }
      if (dryRun) continue;
      await store(ctx, rows, books);
      stored.push(...rows);
    }
    await settleEntries(ctx.db, stored, books.currency);
  });
  return tally(results);
}
