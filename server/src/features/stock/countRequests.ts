import type { Page, PageQuery } from '@sro/domain/fields';
import type { CountRequest, NewCountRequest } from '@sro/domain/stock/schemas';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { paginate } from '../../platform/database/paginate';
import { logChange } from '../../platform/logChange';
import { found, invalidField } from '../../platform/Refusal';
import { links } from '../../schema/links';
import { askedOutlets, countRequests } from '../../schema/stock';

export function listCountRequests({ db, caller }: Context, page: PageQuery, where?: SQL): Promise<Page<CountRequest>> {
  const { side, orgId } = caller;
  const askedOfCaller = db
    .select({ id: askedOutlets.requestId })
    .from(askedOutlets)
    .where(eq(askedOutlets.outletId, orgId));
  const allAsked = sql<string[]>`array(
    select asked.outlet_id::text from asked_outlets asked where asked.request_id = count_requests.id order by 1)`;
  const outletIds = side === 'supplier' ? allAsked : sql<string[]>`array[${orgId}::text]`;
  return paginate(db.select({ request: countRequests, outletIds }).from(countRequests), page, {
    where: and(
      side === 'supplier' ? eq(countRequests.supplierId, orgId) : inArray(countRequests.id, askedOfCaller),
      where,
    ),
    by: [countRequests.createdAt, countRequests.id],
    key: ({ request }) => [request.createdAt, request.id],
    direction: 'desc',
    view: (row) => ({ ...row.request, outletIds: row.outletIds }),
  });
}

export async function readCountRequests(ctx: Context, ids: string[]): Promise<CountRequest[]> {
  return (await listCountRequests(ctx, { limit: ids.length }, inArray(countRequests.id, ids))).items;
}

export async function readCountRequest(ctx: Context, id: string): Promise<CountRequest> {
  return found(await readCountRequests(ctx, [id]));
}

async function storeRequest(ctx: Context, id: string, { outletIds, note }: NewCountRequest): Promise<void> {
  const { db, caller, now } = ctx;
  const supplierId = caller.orgId;
  const isAsked = and(eq(links.supplierId, supplierId), eq(links.status, 'active'), inArray(links.outletId, outletIds));
  const linked = new Set((await db.select({ id: links.outletId }).from(links).where(isAsked)).map((row) => row.id));
  const foreign = outletIds.findIndex((outletId) => !linked.has(outletId));
  if (foreign >= 0) throw invalidField(`/outletIds/${foreign}`, { rule: 'unknown-record' });

  const askedAt = now.toISOString();
  const asked = [...new Set(outletIds)];
  await db.insert(countRequests).values({ id, supplierId, note, byName: caller.name, createdAt: askedAt });
  await db.insert(askedOutlets).values(asked.map((outletId) => ({ requestId: id, supplierId, outletId, askedAt })));
  // The supplier hears of it once, however many outlets it asks.
  const change = { kind: 'countRequest', action: 'created', recordId: id } as const;
  const notice = { supplierId, supplierName: caller.organization.name };
  await logChange(ctx, [{ ...change, supplierId }, ...asked.map((outletId) => ({ ...change, outletId, notice }))]);
}

export function requestCount(outer: Context, input: NewCountRequest): Promise<Creation<CountRequest>> {
  return createOnce(outer, {
    scope: `count request ${outer.caller.orgId}`,
    input,
    create: (ctx, id) => storeRequest(ctx, id, input),
    read: readCountRequest,
  });
}
