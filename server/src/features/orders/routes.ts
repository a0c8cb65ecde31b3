import { IdParams, pageOf } from '@sro/domain/fields';
import { NewOrder, Order, OrderCounts, OrderQuery, OrderSummary, StatusChange } from '@sro/domain/orders/schemas';
import { member } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { countOrders } from './countOrders';
import { moveOrder } from './moveOrder';
import { placeOrder } from './placeOrder';
import { listOrders, readOrder } from './readOrders';

export const orderRoutes: Route[] = [
  creationRoute({
    url: '/orders',
    summary: 'Place an order with a linked supplier',
    access: member({ side: 'outlet' }),
    body: NewOrder,
    response: Order,
    errors: ['not-found', 'link-inactive', 'price-changed', 'product-archived'],
    handle: (ctx, { body }) => placeOrder(ctx, body),
  }),
  route({
    method: 'GET',
    url: '/orders',
    summary: 'List your orders, newest first',
    access: member(),
    query: OrderQuery,
    response: pageOf(OrderSummary),
    handle: (ctx, { query }) => listOrders(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/orders/counts',
    summary: "Count your open orders by status, and today's",
    access: member(),
    response: OrderCounts,
    handle: countOrders,
  }),
  route({
    method: 'GET',
    url: '/orders/:id',
    summary: 'Read an order with its lines and timeline',
    access: member(),
    params: IdParams,
    response: Order,
    handle: (ctx, { params }) => readOrder(ctx, params.id),
  }),
  route({
    method: 'PATCH',
    url: '/orders/:id/status',
    summary: 'Move an order to one of its next statuses',
    access: member(),
    params: IdParams,
    body: StatusChange,
    response: Order,
    errors: ['forbidden', 'status-conflict'],
    handle: (ctx, { params, body }) => moveOrder(ctx, params.id, body),
  }),
];
