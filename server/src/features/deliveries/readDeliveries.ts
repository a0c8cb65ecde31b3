import type { Delivery, DeliveryQuery } from '@sro/domain/deliveries/schemas';
import type { Page, PageQuery } from '@sro/domain/fields';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { paginate } from '../../platform/database/paginate';
import { found, invalidField } from '../../platform/Refusal';
import { deliveries } from '../../schema/deliveries';
import { links } from '../../schema/links';

/** An outlet sees a link's deliveries for as long as it holds the link. */
function pageOfDeliveries({ db, caller }: Context, page: PageQuery, where?: SQL): Promise<Page<Delivery>> {
  const isSupplier = caller.side === 'supplier';
  const select = db
    .select({ delivery: deliveries, outletId: links.outletId })
    .from(deliveries)
    .innerJoin(links, eq(links.id, deliveries.linkId));
  return paginate(select, page, {
    where: and(eq(isSupplier ? deliveries.supplierId : links.outletId, caller.orgId), where),
    by: [deliveries.deliveredAt, deliveries.id],
    key: ({ delivery }) => [delivery.deliveredAt, delivery.id],
    direction: 'desc',
    view: ({ delivery, outletId }) => ({ ...delivery, outletId, externalId: isSupplier ? delivery.externalId : null }),
  });
}

export async function readDeliveries(ctx: Context, ids: string[]): Promise<Delivery[]> {
  return (await pageOfDeliveries(ctx, { limit: ids.length }, inArray(deliveries.id, ids))).items;
}

export async function readDelivery(ctx: Context, id: string): Promise<Delivery> {
  return found(await readDeliveries(ctx, [id]));
}

export function listDeliveries(ctx: Context, query: DeliveryQuery): Promise<Page<Delivery>> {
  const { supplierId, outletId, linkId, externalId } = query;
  if (externalId && ctx.caller.side !== 'supplier') throw invalidField('/externalId', { rule: 'not-allowed' });
  const where = and(
    supplierId ? eq(deliveries.supplierId, supplierId) : undefined,
    outletId ? eq(links.outletId, outletId) : undefined,
    linkId ? eq(deliveries.linkId, linkId) : undefined,
    externalId ? eq(deliveries.externalId, externalId) : undefined,
  );
  return pageOfDeliveries(ctx, query, where);
}
