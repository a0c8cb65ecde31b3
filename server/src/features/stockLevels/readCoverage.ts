import { coverageOf } from '@sro/domain/analytics/coverage';
import type { Coverage } from '@sro/domain/analytics/schemas';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/openDatabase';
import { stockLevels } from '../../schema/stock';
import { lastCountSql, packCount, unpackCount, type PackedCount } from './lastCountSql';

export interface Pair {
  linkId: string;
  supplierId: string;
  outletId: string;
}

/** One product at one outlet. */
export interface Shelf {
  linkId: string;
  outletId: string;
  productId: string;
}

const uuids = (ids: string[]): SQL => sql`${sql.param(ids)}::uuid[]`;

/** Each shelf with its coverage on the day `to`, or now. It takes three index steps a shelf, however long the history. */
export async function readCoverage<S extends Shelf>(
  db: Db,
  shelves: S[],
  to = 'infinity',
): Promise<{ shelf: S; coverage: Coverage }[]> {
  if (shelves.length === 0) return [];
  const column = (key: keyof Shelf): SQL => uuids(shelves.map((shelf) => shelf[key]));
  const { rows } = await db.execute<{ latest: PackedCount; previous: PackedCount; delivered: number | null }>(sql`
    select ${packCount('latest')} as latest, ${packCount('previous')} as previous, (
      select sum(s.qty)::float8 from sell_in s
      where s.product_id = shelf.product_id and s.receiver_id in (shelf.outlet_id, shelf.link_id)
        and s.delivered_at > previous.counted_at and s.delivered_at <= latest.counted_at
    ) as delivered
    from unnest(${column('linkId')}, ${column('outletId')}, ${column('productId')})
      with ordinality as shelf (link_id, outlet_id, product_id, place)
    left join ${lastCountSql(sql`c.counted_on <= ${to}`)} latest on true
    left join ${lastCountSql(sql`c.counted_on < latest.counted_on`)} previous on true
    order by shelf.place`);
  return shelves.map((shelf, place) => {
    const { previous = null, latest = null, delivered } = rows[place] ?? {};
    return { shelf, coverage: coverageOf(unpackCount(previous), unpackCount(latest), delivered ?? 0) };
  });
}

export const isLevelOf = ({ supplierId, outletId }: Omit<Pair, 'linkId'>): SQL | undefined =>
  and(eq(stockLevels.supplierId, supplierId), eq(stockLevels.outletId, outletId));

/** Of the given products, or else of all that the outlet has ever counted. */
export async function shelvesOf(db: Db, pair: Pair, productIds?: string[]): Promise<Shelf[]> {
  const counted =
    productIds?.map((productId) => ({ productId })) ??
    (await db.select({ productId: stockLevels.productId }).from(stockLevels).where(isLevelOf(pair)));
  return counted.map(({ productId }) => ({ productId, ...pair }));
}

export async function readPairCoverage(db: Db, pair: Pair): Promise<Map<string, Coverage>> {
  const covered = await readCoverage(db, await shelvesOf(db, pair));
  return new Map(covered.map(({ shelf, coverage }) => [shelf.productId, coverage]));
}
