import type { Page, PageQuery } from '@sro/domain/fields';
import type { LedgerEntry } from '@sro/domain/ledger/schemas';
import { respellAmount } from '@sro/domain/money';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { paginate } from '../../platform/database/paginate';
import { found } from '../../platform/Refusal';
import { ledgerEntries } from '../../schema/ledger';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { supplierTerms } from './supplierTerms';

export function pageOfEntries(
  { db, caller }: Context,
  page: PageQuery,
  where: SQL | undefined,
): Promise<Page<LedgerEntry>> {
  const isSupplier = caller.side === 'supplier';
  const select = db
    .select({ entry: ledgerEntries, outletId: links.outletId, currency: supplierTerms.currency })
    .from(ledgerEntries)
    .innerJoin(links, eq(links.id, ledgerEntries.linkId))
    .innerJoin(organizations, eq(organizations.id, ledgerEntries.supplierId));
  return paginate(select, page, {
    where: and(eq(isSupplier ? ledgerEntries.supplierId : links.outletId, caller.orgId), where),
    by: [ledgerEntries.postedOn, ledgerEntries.serial],
    key: ({ entry }) => [entry.postedOn, entry.serial],
    direction: 'desc',
    view: ({ entry: { serial: _serial, fingerprint: _fingerprint, ...entry }, outletId, currency }) => ({
      ...entry,
      outletId,
      currency,
      amount: respellAmount(entry.amount, currency),
      externalId: isSupplier ? entry.externalId : null,
    }),
  });
}

export async function readEntries(ctx: Context, ids: string[]): Promise<LedgerEntry[]> {
  return (await pageOfEntries(ctx, { limit: ids.length }, inArray(ledgerEntries.id, ids))).items;
}

export const readEntry = async (ctx: Context, id: string): Promise<LedgerEntry> => found(await readEntries(ctx, [id]));
