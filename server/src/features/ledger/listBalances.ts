import { dateIn } from '@sro/domain/dates';
import type { Page } from '@sro/domain/fields';
import { debtOf } from '@sro/domain/ledger/debtOf';
import type { Balance, BalanceQuery } from '@sro/domain/ledger/schemas';
import { formatAmount } from '@sro/domain/money';
import { and, eq, exists, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { hasWords } from '../../platform/database/hasWords';
import type { Db } from '../../platform/database/openDatabase';
import { paginate } from '../../platform/database/paginate';
import { isOpen, ledgerStandings } from '../../schema/ledger';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';
import { isOwnLink } from '../links/queries';
import { readRemainders } from './readRemainders';
import { supplierTerms } from './supplierTerms';

/** Holds for every link with something overdue, in any time zone. */
function mayBeOverdue(db: Db, now: Date): SQL {
  const { linkId, dueDate } = ledgerStandings;
  const isDue = and(eq(linkId, links.id), isOpen, lte(dueDate, dateIn('UTC', now)));
  return exists(db.select({ linkId }).from(ledgerStandings).where(isDue));
}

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
      query.overdue ? mayBeOverdue(db, now) : undefined,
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
  return { items: balances.filter(({ overdue }) => !query.overdue || Number(overdue) > 0), nextCursor };
}
