import type { NewLedgerEntry } from '@sro/domain/ledger/schemas';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { ledgerEntries } from '../../schema/ledger';
import { links } from '../../schema/links';

export type EntryRow = Omit<typeof ledgerEntries.$inferSelect, 'serial'>;
type LinkKeys = Pick<typeof links.$inferSelect, 'id' | 'outletId' | 'externalId'>;

/** The links and the stored entries that some new entries could refer to or repeat, and then those entries too. */
export class KnownEntries {
  readonly byId = new Map<string, EntryRow>();
  readonly byExternalId = new Map<string, EntryRow>();
  readonly reversedIds = new Set<string>();
  private readonly byRef = new Map<string, EntryRow[]>();
  private readonly linksById = new Map<string, LinkKeys>();
  private readonly linksByExternalId = new Map<string | null, LinkKeys>();

  /** A few statements, however many the inputs. */
  async load({ db, caller }: Context, inputs: NewLedgerEntry[]): Promise<void> {
    const all = (field: keyof NewLedgerEntry): (string | null | undefined)[] => inputs.map((input) => input[field]);
    const isNamed = sql`(${isAnyOf(links.id, all('linkId'))} or ${isAnyOf(links.externalId, all('linkExternalId'))})`;
    const named = await db
      .select({ id: links.id, outletId: links.outletId, externalId: links.externalId })
      .from(links)
      .where(and(eq(links.supplierId, caller.orgId), isNamed));
    for (const link of named) {
      this.linksById.set(link.id, link);
      this.linksByExternalId.set(link.externalId, link);
    }

    const loadedIds: string[] = [];
    const loadWhere = async (condition: SQL | undefined): Promise<void> => {
      for (const row of await db.select().from(ledgerEntries).where(condition)) {
        if (!this.byId.has(row.id)) loadedIds.push(row.id);
        this.add(row);
      }
    };
    const { id, supplierId, externalId, linkId, ref, reversesId } = ledgerEntries;
    await loadWhere(and(eq(supplierId, caller.orgId), isAnyOf(externalId, all('externalId'))));
    await loadWhere(isAnyOf(id, [...all('id'), ...all('reversesId')]));
    const refs = inputs.flatMap((input) => {
      const link = this.linkOf(input);
      return link ? [input.ref, input.invoiceRef].flatMap((text) => (text ? [{ link: link.id, text }] : [])) : [];
    });
    const pairs = sql`select link, text from json_to_recordset(${JSON.stringify(refs)}) as r (link uuid, text text)`;
    await loadWhere(sql`(${linkId}, ${ref}) in (${pairs})`);
    await loadWhere(isAnyOf(reversesId, loadedIds));
  }

  add(row: EntryRow): void {
    if (this.byId.has(row.id)) return;
    this.byId.set(row.id, row);
    if (row.externalId) this.byExternalId.set(`${row.supplierId} ${row.externalId}`, row);
    if (row.reversesId) this.reversedIds.add(row.reversesId);
    const same = this.withRef(row.linkId, row.ref);
    same.push(row);
    this.byRef.set(`${row.linkId} ${row.ref}`, same);
  }

  withRef(linkId: string, ref: string): EntryRow[] {
    return this.byRef.get(`${linkId} ${ref}`) ?? [];
  }

  /** Where both keys are given, they must name one link. */
  linkOf({ linkId, linkExternalId }: Pick<NewLedgerEntry, 'linkId' | 'linkExternalId'>): LinkKeys | undefined {
    const link = linkId ? this.linksById.get(linkId) : this.linksByExternalId.get(linkExternalId ?? '');
    return !linkExternalId || link?.externalId === linkExternalId ? link : undefined;
  }
}
