import { limits } from '@sro/domain/limits';
import { searchText } from '@sro/domain/search';
import { eq } from 'drizzle-orm';
import { failure } from '../../platform/batchResults';
import type { Context } from '../../platform/context';
import { inParts } from '../../platform/inParts';
import { invalidField } from '../../platform/Refusal';
import type { UpsertResult } from '../../platform/upsertBatch';
import { links } from '../../schema/links';
import { postEntries } from '../ledger/postEntries';
import type { FileRecord } from './readRecords';

type Values = FileRecord['values'];

const KINDS = new Map(
  Object.entries({
    factura: 'invoice',
    'hoa don': 'invoice',
    pago: 'payment',
    'thanh toan': 'payment',
    ajuste: 'adjustment',
    'dieu chinh': 'adjustment',
  }),
);

/** By our id, else the back-office id. Only a row with neither goes by the name, which must then be unique. */
async function linkFinder({ db, caller }: Context): Promise<(values: Values) => string> {
  const { id, name, externalId, supplierId } = links;
  const own = await db.select({ id, name, externalId }).from(links).where(eq(supplierId, caller.orgId));
  const ids = new Set<unknown>(own.map((link) => link.id));
  const byExternalId = new Map<unknown, string>(own.map((link) => [link.externalId, link.id]));
  const byName = new Map<string, string | null>();
  for (const link of own) byName.set(link.name.toLowerCase(), byName.has(link.name.toLowerCase()) ? null : link.id);
  return ({ linkId, linkExternalId, outlet }) => {
    const coded = linkExternalId ? byExternalId.get(linkExternalId) : undefined;
    // A row copied from an export keeps its link id when only the back-office id is changed.
    if (ids.has(linkId) && coded && coded !== linkId) throw invalidField('/linkId', { rule: 'other-outlet' });
    if (ids.has(linkId)) return String(linkId);
    const field = linkExternalId ? 'linkExternalId' : outlet || !linkId ? 'outlet' : 'linkId';
    const found = linkExternalId ? coded : byName.get(String(outlet ?? '').toLowerCase());
    if (found) return found;
    const rule =
      found === null ? 'several-outlets' : (linkExternalId ?? outlet ?? linkId) ? 'unknown-record' : 'required';
    throw invalidField(`/${field}`, { rule });
  };
}

function itemOf({ entryId, outlet: _outlet, linkExternalId: _code, kind, ...values }: Values, linkId: string): object {
  const word = searchText(String(kind));
  return { ...values, id: entryId, linkId, kind: KINDS.get(word) ?? word };
}

/** An outlet's entries are posted together, so that a dry run sees the invoices that its payments name. */
export async function* importEntries(
  ctx: Context,
  records: FileRecord[],
  dryRun?: boolean,
): AsyncGenerator<[FileRecord[], UpsertResult[]]> {
  const findLink = await linkFinder(ctx);
  const ledgers = new Map<string, FileRecord[]>();
  const linkOfExternalId = new Map<unknown, string>();
  for await (const part of inParts(records)) {
    const refused: [FileRecord[], UpsertResult[]] = [[], []];
    for (const record of part) {
      try {
        const linkId = findLink(record.values);
        const { externalId } = record.values;
        if ((linkOfExternalId.get(externalId) ?? linkId) !== linkId)
          throw invalidField('/externalId', { rule: 'repeated-key' });
        if (externalId) linkOfExternalId.set(externalId, linkId);
        if (!ledgers.get(linkId)?.push(record)) ledgers.set(linkId, [record]);
      } catch (error) {
        refused[0].push(record);
        refused[1].push(failure(error));
      }
    }
    if (refused[0].length > 0) yield refused;
  }

  let waiting: { record: FileRecord; item: object }[] = [];
  let left = ledgers.size;
  for (const [linkId, ledger] of ledgers) {
    for (const record of ledger) waiting.push({ record, item: itemOf(record.values, linkId) });
    if (--left > 0 && waiting.length < limits.batchRows / 2) continue;
    const { results } = await postEntries(ctx, { items: waiting.map(({ item }) => item), dryRun });
    yield [waiting.map(({ record }) => record), results];
    waiting = [];
  }
}
