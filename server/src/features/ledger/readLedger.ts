import { dateIn } from '@sro/domain/dates';
import { debtOf } from '@sro/domain/ledger/debtOf';
import type { LedgerPage, LedgerQuery } from '@sro/domain/ledger/schemas';
import { formatAmount } from '@sro/domain/money';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found, invalidField } from '../../platform/Refusal';
import { isOpen, ledgerEntries, ledgerStandings } from '../../schema/ledger';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { isOwnLink } from '../links/queries';
import { pageOfEntries } from './readEntries';
import { readLines } from './readLines';
import { readRemainders } from './readRemainders';
import { supplierTerms } from './supplierTerms';

async function findLink(
  { db, caller }: Context,
  { linkId, supplierId, outletId }: LedgerQuery,
): Promise<{ id: string; currency: string; timeZone: string }> {
  const isNamed = and(
    linkId ? eq(links.id, linkId) : undefined,
    supplierId ? eq(links.supplierId, supplierId) : undefined,
    outletId ? eq(links.outletId, outletId) : undefined,
  );
  return found(
    await db
      .select({ id: links.id, ...supplierTerms })
      .from(links)
      .innerJoin(organizations, eq(organizations.id, links.supplierId))
      .where(and(isOwnLink(caller), isNamed)),
  );
}

async function readOneLedger(ctx: Context, query: LedgerQuery): Promise<LedgerPage> {
  const { id, currency, timeZone } = await findLink(ctx, query);
  const today = dateIn(timeZone, ctx.now);
  const owing = ctx.db
    .select({ id: ledgerStandings.entryId })
    .from(ledgerStandings)
    .where(and(eq(ledgerStandings.linkId, id), isOpen, gt(ledgerStandings.remaining, '0')));
  const where = and(
    eq(ledgerEntries.linkId, id),
    query.externalId ? eq(ledgerEntries.externalId, query.externalId) : undefined,
    query.open ? inArray(ledgerEntries.id, owing) : undefined,
  );
  const { items, nextCursor } = await pageOfEntries(ctx, query, where);
  const { balance, overdue } = debtOf((await readRemainders(ctx.db, [id]))(id), today);
  return {
    items: await readLines(ctx.db, items, today),
    nextCursor,
    balance: formatAmount(balance, currency),
    overdue: formatAmount(overdue, currency),
    currency,
  };
}

async function readAllLedgers(ctx: Context, query: LedgerQuery): Promise<LedgerPage> {
  const { externalId, supplierId } = query;
  const terms = await ctx.db.select(supplierTerms).from(organizations).where(eq(organizations.id, ctx.caller.orgId));
  const { currency, timeZone } = found(terms);
  const today = dateIn(timeZone, ctx.now);
  const where = and(
    supplierId ? eq(ledgerEntries.supplierId, supplierId) : undefined,
    externalId ? eq(ledgerEntries.externalId, externalId) : undefined,
  );
  const { items, nextCursor } = await pageOfEntries(ctx, query, where);
  return { items: await readLines(ctx.db, items, today), nextCursor, balance: null, overdue: null, currency };
}

/** The entries and the sums are read from one snapshot, so that they agree while someone posts. */
export function readLedger(outer: Context, query: LedgerQuery): Promise<LedgerPage> {
  const isSupplier = outer.caller.side === 'supplier';
  const namesLink = Boolean(query.linkId ?? (isSupplier ? query.outletId : query.supplierId));
  if (!isSupplier && query.externalId) throw invalidField('/externalId', { rule: 'not-allowed' });
  if (!namesLink && (!isSupplier || query.open)) {
    throw invalidField(isSupplier ? '/linkId' : '/supplierId', { rule: 'required' });
  }
  return outer.db.transaction((db) => (namesLink ? readOneLedger : readAllLedgers)({ ...outer, db }, query), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
