import { dateIn, earliestToday } from '@sro/domain/dates';
import type { NewOrder, Order } from '@sro/domain/orders/schemas';
import { discountFinder } from '@sro/domain/programs/discounts';
import { v7 as newId } from 'uuid';
import type { Context } from '../../platform/context';
import { assertRetry, fingerprintOf, type Creation } from '../../platform/createOnce';
import { brokenUnique } from '../../platform/database/failures';
import { invalidField, Refusal } from '../../platform/Refusal';
import { orderEvent } from './orderEvent';
import { orderView } from './orderViews';
import { quoteOrder } from './quoteOrder';
import { readOrder } from './readOrders';
import { termsReader } from './readTerms';
import { orderWriter, type OrderDraft } from './writeOrders';

function partiesOf({ caller }: Context, input: NewOrder): Pick<Order, 'supplierId' | 'outletId'> {
  const [own, other] =
    caller.side === 'outlet' ? (['outletId', 'supplierId'] as const) : (['supplierId', 'outletId'] as const);
  const otherId = input[other];
  if (!otherId) throw invalidField(`/${other}`, { rule: 'required' });
  if (input[own] && input[own] !== caller.orgId) throw new Refusal('not-found');
  return { supplierId: otherId, outletId: otherId, [own]: caller.orgId };
}

async function tryToPlace(ctx: Context, input: NewOrder): Promise<Creation<Order>> {
  const { services, caller, now } = ctx;
  const id = input.id ?? newId();
  const parties = partiesOf(ctx, input);
  const fingerprint = input.id && fingerprintOf(`order ${caller.orgId}`, input);
  const productIds = input.lines.map(({ productId }) => productId);

  const { link, ...terms } = await termsReader(services)({
    id: input.id,
    ...parties,
    productIds,
    since: earliestToday(now),
  });
  if (fingerprint && terms.fingerprint) {
    assertRetry(terms.fingerprint, fingerprint);
    return { created: false, record: await readOrder(ctx, id) };
  }
  if (!link) throw new Refusal('not-found');
  if (link.status !== 'active') throw new Refusal('link-inactive');

  const orderDate = dateIn(link.timeZone, now);
  const discountOf = discountFinder(terms.offers ?? [], orderDate);
  const quote = quoteOrder(input, { ...link, products: terms.products ?? [], discountOf });
  const event = orderEvent(ctx, 'submitted');
  const draft: OrderDraft = {
    id,
    version: 1,
    ...parties,
    ...quote,
    status: event.status,
    orderedTotal: quote.total,
    lineCount: quote.lines.length,
    orderDate,
    enteredBySupplier: caller.side === 'supplier',
    deliveredAt: null,
    externalId: null,
    requestedDate: input.requestedDate ?? null,
    createdAt: event.at,
    updatedAt: event.at,
    note: input.note ?? '',
    events: [event],
    byUser: caller.userId,
    byOrgId: caller.orgId,
    fingerprint,
  };
  const number = await orderWriter(services)(draft);
  return { created: true, record: orderView({ ...link, ...draft, number }, caller.side) };
}

/** One read and one write, with no transaction round them: this is the busiest path. */
export function placeOrder(ctx: Context, input: NewOrder): Promise<Creation<Order>> {
  return tryToPlace(ctx, input).catch((error: unknown) => {
    // A twin request committed between the read and the write. A second read finds its receipt.
    if (input.id && brokenUnique(error)) return tryToPlace(ctx, input);
    throw error;
  });
}
