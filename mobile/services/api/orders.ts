import type { NewOrder, Order, OrderCounts, OrderQuery, OrderSummary, StatusChange } from '@sro/domain/orders/schemas';
import { api } from './api';
import { pagedList, type Cursor, type Page } from './pagedList';

/** `status` is one status, or several with commas between. */
export type OrderFilters = Pick<OrderQuery, 'supplierId' | 'outletId' | 'from' | 'to' | 'q'> & { status?: string };

// An order carries both parties' names.
const providesTags = ['order', 'organization'] as const;
const invalidatesTags = ['order'] as const;

const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    orders: build.infiniteQuery<Page<OrderSummary>, OrderFilters, Cursor>({
      ...pagedList<OrderFilters>('/orders'),
      providesTags,
    }),
    order: build.query<Order, string>({ query: (id) => `/orders/${encodeURIComponent(id)}`, providesTags }),
    orderCounts: build.query<OrderCounts, void>({ query: () => '/orders/counts', providesTags: ['order'] }),
    placeOrder: build.mutation<Order, NewOrder>({
      query: (data) => ({ url: '/orders', method: 'POST', data }),
      invalidatesTags,
    }),
    changeOrderStatus: build.mutation<Order, StatusChange & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/orders/${id}/status`, method: 'PATCH', data }),
      invalidatesTags,
    }),
  }),
});

export const {
  useChangeOrderStatusMutation,
  useOrderCountsQuery,
  useOrderQuery,
  useOrdersInfiniteQuery,
  usePlaceOrderMutation,
} = ordersApi;
