import { Batch, BatchResult } from '@sro/domain/batches';
import { BatchDelivery, Delivery, DeliveryQuery } from '@sro/domain/deliveries/schemas';
import { IdParams, pageOf } from '@sro/domain/fields';
import { member } from '../../platform/http/access';
import { route, type Route } from '../../platform/http/route';
import { listDeliveries, readDelivery } from './readDeliveries';
import { saveDeliveries } from './saveDeliveries';

export const deliveryRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/deliveries/batch',
    summary: 'Record sales made outside the app, and returns, matched by their back-office ids',
    access: member({ area: 'stock', side: 'supplier' }),
    body: Batch,
    batchItem: BatchDelivery,
    response: BatchResult,
    handle: (ctx, { body }) => saveDeliveries(ctx, body),
  }),
  route({
    method: 'GET',
    url: '/deliveries',
    summary: 'List sales made outside the app, and returns, the latest first',
    access: member({ area: 'stock' }),
    query: DeliveryQuery,
    response: pageOf(Delivery),
    handle: (ctx, { query }) => listDeliveries(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/deliveries/:id',
    summary: 'Get a sale made outside the app, or a return',
    access: member({ area: 'stock' }),
    params: IdParams,
    response: Delivery,
    handle: (ctx, { params }) => readDelivery(ctx, params.id),
  }),
];
