import type { Page, PageQuery } from '@sro/domain/fields';
import { searchText } from '@sro/domain/search';
import { z } from 'zod';
import { readCursor, writeCursor } from '../../platform/database/cursors';

const Key = z.tuple([z.union([z.string(), z.number()]).nullable(), z.string(), z.string()]);
type Key = z.infer<typeof Key>;

interface Order<Row> {
  /** Left out, the rows go by name. A null comes last in either direction. */
  figure?: (row: Row) => Key[0];
  direction: 'asc' | 'desc';
}

const compareValues = (a: string | number, b: string | number): number => Number(a > b) - Number(a < b);

function compareKeys([a, aName, aId]: Key, [b, bName, bId]: Key, direction: 'asc' | 'desc'): number {
  const sign = direction === 'asc' ? 1 : -1;
  const byFigure = a === null || b === null ? Number(a === null) - Number(b === null) : sign * compareValues(a, b);
  return byFigure || compareValues(aName, bName) || compareValues(aId, bId);
}

/**
 * Sorts and pages one row an outlet in memory, since the figures come from the domain's rules and not from a column.
 * The cursor is a key, not an offset, so an outlet that joins or leaves does not shift the next page.
 */
export function pageOfOutlets<Row extends { outletId: string; outletName: string }>(
  rows: Row[],
  { limit, cursor }: PageQuery,
  { figure, direction }: Order<Row>,
): Page<Row> {
  const after = cursor ? readCursor(cursor, Key) : undefined;
  const rest = rows
    .map((row): { row: Row; key: Key } => {
      const name = searchText(row.outletName);
      return { row, key: [figure ? figure(row) : name, name, row.outletId] };
    })
    .filter(({ key }) => !after || compareKeys(key, after, direction) > 0)
    .sort((a, b) => compareKeys(a.key, b.key, direction));
  const last = rest.length > limit ? rest[limit - 1] : undefined;
  return { items: rest.slice(0, limit).map(({ row }) => row), nextCursor: last ? writeCursor(last.key) : null };
}

/** The page with its rows replaced by the full ones, which are read for its outlets alone. */
export async function fillPage<Full extends { outletId: string }>(
  { items, nextCursor }: Page<{ outletId: string }>,
  read: (outletIds: string[]) => Promise<Full[]>,
): Promise<Page<Full>> {
  const full = await read(items.map(({ outletId }) => outletId));
  const byId = new Map(full.map((row) => [row.outletId, row]));
  return { items: items.flatMap(({ outletId }) => byId.get(outletId) ?? []), nextCursor };
}
