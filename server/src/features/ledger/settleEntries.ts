import type { Posting } from '@sro/domain/ledger/allocate';
import { firstDayOf, standingsAfter, standingsOf, type Settled, type Standing } from '@sro/domain/ledger/standings';
import { formatAmount, parseAmount } from '@sro/domain/money';
import { eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../../platform/database/isAnyOf';
import type { Db } from '../../platform/database/openDatabase';
import { upsertRows } from '../../platform/database/upsertRows';
import { inParts } from '../../platform/inParts';
import { ledgerEntries, ledgerStandings } from '../../schema/ledger';

type Linked<Row> = Row & { linkId: string };
type Stored = Pick<Settled, 'id' | 'allocations'> & { remaining: bigint | null };

const { id, linkId, kind, amount, ref, dueDate, postedOn, invoiceRef, reversesId, serial } = ledgerEntries;
const columns = {
  ...{ id, linkId, kind, amount, ref, dueDate, postedOn, invoiceRef, reversesId },
  remaining: sql`${ledgerStandings.remaining}`.mapWith(parseAmount),
  allocations: sql<Standing['allocations']>`${ledgerStandings.allocations}`,
};
const isItsStanding = eq(ledgerStandings.entryId, id);

function byLink<Row>(rows: Linked<Row>[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.linkId) ?? [];
    group.push(row);
    groups.set(row.linkId, group);
  }
  return groups;
}

/** The stored entries that `standingsAfter` needs. New ones have no standing yet, which leaves them out. */
async function readNear(db: Db, added: Map<string, Posting[]>): Promise<Map<string, Settled[]>> {
  const asked = [...added].map(([link, rows]) => ({ link, day: firstDayOf(rows), refs: rows.map((row) => row.ref) }));
  const near = sql`
    select near.id from json_to_recordset(${JSON.stringify(asked)}) as asked (link uuid, day date, refs text[]), lateral (
      select entry_id as id from ledger_standings where link_id = asked.link and remaining <> 0
      union select id from ledger_entries where link_id = asked.link and posted_on >= asked.day
      union select id from ledger_entries where link_id = asked.link and invoice_ref = any(asked.refs)
    ) near`;
  const select = db.select(columns).from(ledgerEntries).innerJoin(ledgerStandings, isItsStanding);
  return byLink<Settled>(await select.where(sql`${id} = any(array(${near}))`).orderBy(serial));
}

const readWhole = (db: Db, link: string): Promise<(Posting & Stored)[]> =>
  db
    .select(columns)
    .from(ledgerEntries)
    .leftJoin(ledgerStandings, isItsStanding)
    .where(eq(linkId, link))
    .orderBy(serial);

/** The database gives an allocation's fields in an order of its own. */
const gistOf = ({ remaining, allocations }: Omit<Stored, 'id'>): string =>
  [remaining, ...allocations.map((part) => `${part.invoiceId} ${part.amount}`)].join();

/**
 * Brings the standings up to date with entries that have just been stored. Most are settled against what is open. One
 * that is dated back or reverses another may move every later payment, so its link's whole ledger is worked through.
 */
export async function settleEntries(db: Db, entries: Linked<Posting>[], currency: string): Promise<void> {
  if (entries.length === 0) return;
  const added = byLink<Posting>(entries);
  const near = await readNear(db, added);
  const [staleIds, fresh]: [string[], Linked<Standing>[]] = [[], []];
  for await (const part of inParts([...added])) {
    for (const [link, rows] of part) {
      const quick = standingsAfter(near.get(link) ?? [], rows, currency);
      const stored = quick ? (near.get(link) ?? []).filter((row) => row.remaining) : await readWhole(db, link);
      const stale = new Map(stored.flatMap((row) => (row.remaining === null ? [] : [[row.id, gistOf(row)] as const])));
      for (const standing of quick ?? standingsOf(stored, currency)) {
        if (stale.get(standing.entryId) === gistOf(standing)) stale.delete(standing.entryId);
        else fresh.push({ linkId: link, ...standing });
      }
      for (const entryId of stale.keys()) staleIds.push(entryId);
    }
  }
  if (staleIds.length > 0) await db.delete(ledgerStandings).where(isAnyOf(ledgerStandings.entryId, staleIds));
  for await (const part of inParts(fresh)) {
    const rows = part.map((row) => ({ ...row, remaining: formatAmount(row.remaining, currency) }));
    await upsertRows(db, ledgerStandings, rows);
  }
}
