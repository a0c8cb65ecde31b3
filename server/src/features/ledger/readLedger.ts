import { dateIn } from '@sro/domain/dates';
import { isPastDue, type Account } from '@sro/domain/ledger/allocate';
import { debtOf } from '@sro/domain/ledger/debtOf';
import type { LedgerEntry, LedgerLine, LedgerPage, LedgerQuery } from '@sro/domain/ledger/schemas';
import { formatAmount } from '@sro/domain/money';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found, invalidField } from '../../platform/Refusal';
import { ledgerEntries } from '../../schema/ledger';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { isOwnLink } from '../links/queries';
import { readAccounts } from './readAccounts';
import { pageOfEntries } from './readEntries';
import { supplierTerms } from './supplierTerms';

function lineOf(entry: LedgerEntry, { invoices, payments, reversedBy }: Account, today: string): LedgerLine {
  const money = (amount: bigint): string => formatAmount(amount, entry.currency);
  const invoice = invoices.get(entry.id);
  const payment = payments.get(entry.id);
  return {
    ...entry,
    owed: invoice ? money(invoice.owed) : null,
    isOverdue: Boolean(invoice?.owed) && isPastDue(entry, today),
    allocations: (payment?.allocations ?? []).map(({ invoice: { id, ref }, amount }) => ({
      invoiceId: id,
      ref,
      amount: money(amount),
    })),
    credit: payment ? money(payment.credit) : null,
    reversedById: reversedBy.get(entry.id) ?? null,
  };
}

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
  const account = (await readAccounts(ctx.db, [id]))(id);
  const openIds = [...account.invoices].flatMap(([invoiceId, { owed }]) => (owed > 0n ? [invoiceId] : []));
  const where = and(
    eq(ledgerEntries.linkId, id),
    query.externalId ? eq(ledgerEntries.externalId, query.externalId) : undefined,
    query.open ? sql`${ledgerEntries.id} = any(${sql.param(openIds)}::uuid[])` : undefined,
  );
  const { items, nextCursor } = await pageOfEntries(ctx, query, where);
  const { balance, overdue } = debtOf(account, today);
  return {
    items: items.map((entry) => lineOf(entry, account, today)),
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
  const accountOf = await readAccounts(ctx.db, [...new Set(items.map(({ linkId }) => linkId))]);
  const lines = items.map((entry) => lineOf(entry, accountOf(entry.linkId), today));
  return { items: lines, nextCursor, balance: null, overdue: null, currency };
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
