import { Batch, BatchResult } from '@sro/domain/batches';
import { IdParams, pageOf } from '@sro/domain/fields';
import {
  BatchStatusChange,
  CallOff,
  NewOrder,
  Order,
  OrderCounts,
  OrderCountsQuery,
  OrderPatch,
  OrderQuery,
  OrderSummary,
  StatusChange,
} from '@sro/domain/orders/schemas';
import { member } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { orders } from '../../schema/orders';
import { countOrders } from './countOrders';
import { listOrders } from './listOrders';
import { callOffOrder, moveOrder, moveOrders, patchOrder } from './moveOrder';
import { placeOrder } from './placeOrder';
import { readOrder } from './readOrders';

export const orderRoutes: Route[] = [
  creationRoute({
    url: '/orders',
    summary: 'Place an order with a linked supplier, or enter one for a linked outlet',
    access: member({ area: 'orders' }),
    body: NewOrder,
    response: Order,
    errors: ['not-found', 'link-inactive', 'price-changed', 'product-archived', 'below-minimum'],
    handle: (ctx, { body }) => placeOrder(ctx, body),
  }),
  route({
    method: 'GET',
    url: '/orders',
    summary: 'List your orders, newest first, or a supplier’s open ones by outlet',
    access: member({ area: 'orders' }),
    query: OrderQuery,
    response: pageOf(OrderSummary),
    handle: (ctx, { query }) => listOrders(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/orders/counts',
    summary: "Count the open orders that the filters match by status, and all of today's",
    access: member({ area: 'orders' }),
    query: OrderCountsQuery,
    response: OrderCounts,
    handle: (ctx, { query }) => countOrders(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/orders/:id',
    summary: 'Read an order with its lines and timeline',
    access: member({ area: 'orders' }),
    params: IdParams,
    response: Order,
    handle: (ctx, { params }) => readOrder(ctx, params.id),
  }),
  route({
    method: 'PATCH',
    url: '/orders/:id/status',
    summary: 'Move an order to one of its next statuses',
    access: member({ area: 'orders' }),
    params: IdParams,
    body: StatusChange,
    response: Order,
    versioned: orders,
    errors: ['forbidden', 'status-conflict'],
    handle: (ctx, { params, body }) => moveOrder(ctx, params.id, body),
  }),
  route({
    method: 'POST',
    url: '/orders/status/batch',
    summary: "Move many orders. Each item is an order's id or externalId beside the fields of a status change",
    access: member({ area: 'orders', side: 'supplier' }),
    body: Batch,
    batchItem: BatchStatusChange,
    response: BatchResult,
    handle: (ctx, { body }) => moveOrders(ctx, body),
  }),
  route({
    method: 'POST',
    url: '/orders/:id/call-off',
    summary: 'Cancel a confirmed or shipping order that will never arrive',
    access: member({ area: 'orders', side: 'supplier', adminOnly: true }),
    params: IdParams,
    body: CallOff,
    response: Order,
    errors: ['status-conflict'],
    handle: (ctx, { params, body }) => callOffOrder(ctx, params.id, body.reason),
  }),
  route({
    method: 'PATCH',
    url: '/orders/:id',
    summary: 'Tag an order with its back-office id, or as an admin correct the time of its delivery',
    access: member({ area: 'orders', side: 'supplier' }),
    conflicts: { orders_external_id: 'external-id-taken' },
    params: IdParams,
    body: OrderPatch,
    response: Order,
    versioned: orders,
    errors: ['status-conflict'],
    handle: (ctx, { params, body }) => patchOrder(ctx, params.id, body),
  }),
];
