import { dateIn } from '@sro/domain/dates';
import type { Page } from '@sro/domain/fields';
import { debtOf } from '@sro/domain/ledger/debtOf';
import type { Balance, BalanceQuery } from '@sro/domain/ledger/schemas';
import { formatAmount } from '@sro/domain/money';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { hasWords } from '../../platform/database/hasWords';
import { paginate } from '../../platform/database/paginate';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { isOwnLink } from '../links/queries';
import { readRemainders } from './readRemainders';
import { supplierTerms } from './supplierTerms';

export async function listBalances({ db, caller, now }: Context, query: BalanceQuery): Promise<Page<Balance>> {
  const { name, searchText } = caller.side === 'supplier' ? links : organizations;
  const { id: linkId, supplierId, outletId } = links;
  const select = db
    .select({ linkId, supplierId, outletId, name, searchText, ...supplierTerms })
    .from(links)
    .innerJoin(organizations, eq(organizations.id, supplierId));
  const { items, nextCursor } = await paginate(select, query, {
    where: and(
      isOwnLink(caller),
      query.outletId ? eq(outletId, query.outletId) : undefined,
      hasWords(searchText, query.q),
    ),
    by: [searchText, linkId],
    key: (row) => [row.searchText, row.linkId],
    direction: 'asc',
    view: ({ searchText: _searchText, ...link }) => link,
  });
  const remaindersOf = await readRemainders(
    db,
    items.map((link) => link.linkId),
  );
  const balances = items.map(({ timeZone, ...link }) => {
    const { balance, overdue } = debtOf(remaindersOf(link.linkId), dateIn(timeZone, now));
    return { ...link, balance: formatAmount(balance, link.currency), overdue: formatAmount(overdue, link.currency) };
  });
  return { items: balances, nextCursor };
}
