import type { BatchDelivery } from '@sro/domain/deliveries/schemas';
import { and, eq, or } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/isAnyOf';
import { deliveries } from '../../schema/deliveries';
import { links } from '../../schema/links';
import { orders } from '../../schema/orders';
import { products } from '../../schema/products';

export type Row = typeof deliveries.$inferSelect;

/** Products go by SKU, and orders and stored deliveries by back-office id. */
export interface Named {
  links: Pick<typeof links.$inferSelect, 'id' | 'externalId' | 'outletId'>[];
  products: Map<string, { productId: string; sku: string; name: string }>;
  orderNumbers: Map<string | null, number>;
  stored: Map<string, Row>;
}

/** All of the supplier's records that a batch of deliveries names. */
export async function readNamed({ db, caller: { orgId } }: Context, items: BatchDelivery[]): Promise<Named> {
  const given = (field: 'externalId' | 'linkId' | 'linkExternalId'): (string | undefined)[] =>
    items.map((item) => item[field]);
  const skus = [...new Set(items.flatMap(({ lines }) => lines.map(({ sku }) => sku)))];
  const isNamedLink = or(isAnyOf(links.id, given('linkId')), isAnyOf(links.externalId, given('linkExternalId')));
  const known = await db
    .select({ productId: products.id, sku: products.sku, name: products.name })
    .from(products)
    .where(and(eq(products.supplierId, orgId), isAnyOf(products.sku, skus)));
  const twins = await db
    .select({ externalId: orders.externalId, number: orders.number })
    .from(orders)
    .where(and(eq(orders.supplierId, orgId), isAnyOf(orders.externalId, given('externalId'))));
  const stored = await db
    .select()
    .from(deliveries)
    .where(and(eq(deliveries.supplierId, orgId), isAnyOf(deliveries.externalId, given('externalId'))));
  return {
    links: await db
      .select({ id: links.id, externalId: links.externalId, outletId: links.outletId })
      .from(links)
      .where(and(eq(links.supplierId, orgId), isNamedLink)),
    products: new Map(known.map((product) => [product.sku, product])),
    orderNumbers: new Map(twins.map(({ externalId, number }) => [externalId, number])),
    stored: new Map(stored.map((row) => [row.externalId, row])),
  };
}
