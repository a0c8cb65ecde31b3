import { dateIn } from '@sro/domain/dates';
import type { NewOrder, Order } from '@sro/domain/orders/schemas';
import { v7 as newId } from 'uuid';
import type { Context } from '../../platform/context';
import { assertRetry, fingerprintOf, type Creation } from '../../platform/createOnce';
import { brokenUnique } from '../../platform/database/failures';
import { Refusal } from '../../platform/Refusal';
import { orderEvent } from './orderEvent';
import { orderView } from './orderViews';
import { quoteOrder } from './quoteOrder';
import { readOrder } from './readOrders';
import { termsReader } from './readTerms';
import { orderWriter, type OrderDraft } from './writeOrders';

async function tryToPlace(ctx: Context, input: NewOrder): Promise<Creation<Order>> {
  const { services, caller, now } = ctx;
  const { id = newId(), supplierId } = input;
  const parties = { supplierId, outletId: caller.orgId };
  const fingerprint = input.id && fingerprintOf(`order ${caller.orgId}`, input);
  const productIds = input.lines.map(({ productId }) => productId);

  const { link, ...terms } = await termsReader(services)({ id: input.id, ...parties, productIds });
  if (fingerprint && terms.fingerprint) {
    assertRetry(terms.fingerprint, fingerprint);
    return { created: false, record: await readOrder(ctx, id) };
  }
  if (!link) throw new Refusal('not-found');
  if (link.status !== 'active') throw new Refusal('link-inactive');

  const { supplierName, currency, timeZone } = link;
  const quote = quoteOrder(input, terms.products ?? [], currency);
  const event = orderEvent(ctx, 'submitted');
  const draft: OrderDraft = {
    id,
    ...parties,
    ...quote,
    status: event.status,
    orderedTotal: quote.total,
    lineCount: quote.lines.length,
    orderDate: dateIn(timeZone, now),
    requestedDate: input.requestedDate ?? null,
    createdAt: event.at,
    updatedAt: event.at,
    note: input.note ?? '',
    events: [event],
    byUser: caller.userId,
    fingerprint,
  };
  const number = await orderWriter(services)(draft);
  const { name: outletName, address: outletAddress } = caller.organization;
  const row = { ...draft, number, supplierName, currency, outletName, outletAddress };
  return { created: true, record: orderView(row, caller.side) };
}

/** One read and one write, with no transaction round them: this is the busiest path. */
export function placeOrder(ctx: Context, input: NewOrder): Promise<Creation<Order>> {
  return tryToPlace(ctx, input).catch((error: unknown) => {
    // A twin request committed between the read and the write. A second read finds its receipt.
    if (input.id && brokenUnique(error)) return tryToPlace(ctx, input);
    throw error;
  });
}
