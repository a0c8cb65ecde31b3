import { id } from '@sro/domain/fields';
import type { CatalogueChanges, CatalogueChangesQuery } from '@sro/domain/products/schemas';
import { and, eq, gt, max, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { invalidField } from '../../platform/Refusal';
import { changes } from '../../schema/changes';
import { products } from '../../schema/products';
import { numberChanges } from '../changes/followChanges';
import { markAt } from '../changes/markAt';
import { assertMayBrowse } from '../links/assertMayBrowse';
import { readProducts } from './queries';

/** A position in the change log, its mark and, while the first download lasts, the last product sent. */
const Place = z.tuple([z.coerce.number().int().min(0), z.string(), id.optional()]);

interface Step {
  ids: string[];
  position: number;
  after?: string;
  more: boolean;
}

type Scope = Pick<CatalogueChangesQuery, 'supplierId' | 'limit'>;

const productChangesOf = (supplierId: string): SQL | undefined =>
  and(eq(changes.supplierId, supplierId), sql`${changes.kind} = 'product'`);

/** Goes by id, which no edit moves. What changes meanwhile lies after `position`, and is sent afterwards. */
async function download(
  { db }: Context,
  { supplierId, limit }: Scope,
  position: number,
  after?: string,
): Promise<Step> {
  const rows = await db
    .select({ id: products.id })
    .from(products)
    .where(and(eq(products.supplierId, supplierId), after ? gt(products.id, after) : undefined))
    .orderBy(products.id)
    .limit(limit + 1);
  const ids = rows.slice(0, limit).map((row) => row.id);
  const more = rows.length > limit;
  return { ids, more, position, after: more ? ids.at(-1) : undefined };
}

async function follow({ db }: Context, { supplierId, limit }: Scope, position: number): Promise<Step> {
  const rows = await db
    .select({ id: changes.recordId, position: changes.position })
    .from(changes)
    .where(and(productChangesOf(supplierId), gt(changes.position, position)))
    .orderBy(changes.position)
    .limit(limit + 1);
  const sent = rows.slice(0, limit);
  return {
    ids: sent.map((row) => row.id),
    more: rows.length > limit,
    position: sent.at(-1)?.position ?? position,
  };
}

async function placeOf({ db }: Context, supplierId: string, cursor: string): Promise<Pick<Step, 'position' | 'after'>> {
  const { data } = Place.safeParse(cursor.split('.'));
  // Another mark comes from before a backup was restored. The app then downloads the catalogue again.
  if (!data || data[1] !== (await markAt(db, supplierId, data[0]))) throw invalidField('/cursor', { rule: 'cursor' });
  return { position: data[0], after: data[2] };
}

export async function listCatalogueChanges(ctx: Context, query: CatalogueChangesQuery): Promise<CatalogueChanges> {
  const { supplierId, cursor } = query;
  await assertMayBrowse(ctx, supplierId);
  await numberChanges(ctx.db);
  const [last] = await ctx.db
    .select({ position: max(changes.position) })
    .from(changes)
    .where(productChangesOf(supplierId));
  const latest = last?.position ?? 0;

  const { position, after } = cursor ? await placeOf(ctx, supplierId, cursor) : { position: latest };
  const isDownloading = !cursor || after !== undefined;
  const { ids, more, ...next } = await (isDownloading
    ? download(ctx, query, position, after)
    : follow(ctx, query, position));
  return {
    items: await readProducts(ctx, supplierId, ids),
    nextCursor: [next.position, await markAt(ctx.db, supplierId, next.position), next.after ?? []].flat().join('.'),
    more: more || (isDownloading && position < latest),
  };
}
