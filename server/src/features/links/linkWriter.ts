import type { LinkItem } from '@sro/domain/links/schemas';
import { searchText } from '@sro/domain/search';
import { and, or } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { z } from 'zod';
import { changesBetween } from '../../platform/changesBetween';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { upsertRows } from '../../platform/database/upsertRows';
import { logChange } from '../../platform/logChange';
import { invalidField, Refusal } from '../../platform/Refusal';
import { upsertBatch } from '../../platform/upsertBatch';
import type { BatchWriter, Decision, UpsertPlan } from '../../platform/upsertBatch';
import { links } from '../../schema/links';
import { freshCode } from './inviteCodes';
import { isOwnLink, type LinkRow } from './queries';

const FIELDS = ['name', 'externalId'] as const;

/** By our id, else by the back-office id. Only an item with neither goes by its name, which must then be unique. */
function matcher(stored: LinkRow[], isFree: (row: LinkRow) => boolean): (item: LinkItem) => LinkRow | undefined {
  const byId = new Map(stored.map((row) => [row.id, row]));
  const byExternalId = new Map(stored.map((row) => [row.externalId, row]));
  const byName = new Map<string, LinkRow | 'several'>();
  for (const row of stored) byName.set(row.name, byName.has(row.name) ? 'several' : row);
  return ({ id, externalId, name }) => {
    const known = id ? byId.get(id) : undefined;
    const holder = externalId ? byExternalId.get(externalId) : undefined;
    if (known && holder && holder !== known && isFree(holder)) throw new Refusal('external-id-taken');
    if (known || externalId) return known ?? (holder && isFree(holder) ? holder : undefined);
    const namesake = byName.get(name);
    if (namesake === 'several') throw invalidField('/name', { rule: 'several-outlets' });
    return namesake;
  };
}

function planner(): (
  ctx: Context,
  items: LinkItem[],
  isFree: (row: LinkRow) => boolean,
) => Promise<UpsertPlan<LinkItem, LinkRow>> {
  const takenNames = new Set<string>();
  return async (ctx, items, isFree) => {
    const supplierId = ctx.caller.orgId;
    const isNamed = or(
      isAnyOf(
        links.id,
        items.map(({ id }) => id),
      ),
      isAnyOf(
        links.externalId,
        items.map(({ externalId }) => externalId),
      ),
      isAnyOf(
        links.name,
        items.map(({ externalId, name }) => (externalId ? null : name)),
      ),
    );
    const stored = await ctx.db
      .select()
      .from(links)
      .where(and(isOwnLink(ctx.caller), isNamed))
      .for('no key update');
    const match = matcher(stored, isFree);
    const blank = { supplierId, outletId: null, status: 'pending', externalId: null, version: 1 } as const;

    function decide(item: LinkItem): Decision<LinkRow> {
      const before = match(item);
      const goesByName = !item.externalId && (!before || before.id !== item.id);
      if (goesByName && (takenNames.has(item.name) || (before && !isFree(before)))) {
        throw invalidField('/name', { rule: 'repeated-key' });
      }
      takenNames.add(item.name);
      const base = before ?? { ...blank, ...freshCode(ctx.now), id: newId(), createdAt: ctx.now.toISOString() };
      const { name, externalId = base.externalId } = item;
      const row = { ...base, name, externalId, searchText: searchText(name, externalId) };
      return { row, changes: before && changesBetween(before, row, FIELDS) };
    }

    async function write(decisions: Decision<LinkRow>[]): Promise<void> {
      const rows = decisions.map(({ row }) => row);
      await upsertRows(ctx.db, links, rows, [...FIELDS, 'searchText']);
      await logChange(
        ctx,
        decisions.map(({ row: { id: recordId, outletId }, changes: edits }) => {
          return {
            kind: 'link',
            action: edits ? 'updated' : 'created',
            recordId,
            supplierId,
            outletId,
            edits,
          } as const;
        }),
      );
    }
    return { decide, write };
  };
}

/** A new link is pending, with a fresh invite code. One that exists keeps its code, its outlet and its status. */
export function linkWriter(ctx: Context, schema: z.ZodType<LinkItem>, dryRun?: boolean): BatchWriter {
  return upsertBatch(ctx, dryRun, { schema, keys: ['externalId', 'id'], plan: planner() });
}
