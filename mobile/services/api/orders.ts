import type { BatchResult } from '@sro/domain/batches';
import { limits } from '@sro/domain/limits';
import type {
  BatchStatusChange,
  CallOff,
  OrderPatch,
  NewOrder,
  Order,
  OrderCounts,
  OrderCountsQuery,
  OrderQuery,
  OrderSummary,
  StatusChange,
} from '@sro/domain/orders/schemas';
import { api } from './api';
import { pagedList, type Cursor, type Page } from './pagedList';

/** `status` is one status, or several with commas between. */
export type OrderFilters = Pick<OrderQuery, 'supplierId' | 'outletId' | 'from' | 'to' | 'q'> & { status?: string };
type SortedFilters = OrderFilters & Pick<OrderQuery, 'sort'>;

// An order carries both parties' names.
const providesTags = ['order', 'organization'] as const;
const invalidatesTags = ['order'] as const;

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    orders: build.infiniteQuery<Page<OrderSummary>, SortedFilters, Cursor>({
      ...pagedList<SortedFilters>('/orders'),
      providesTags,
    }),
    /** As many as one page can hold, for "Select all". */
    newestOrders: build.query<Page<OrderSummary>, OrderFilters>({
      query: (filters) => ({ url: '/orders', params: { ...filters, limit: limits.pageRows } }),
    }),
    order: build.query<Order, string>({ query: (id) => `/orders/${encodeURIComponent(id)}`, providesTags }),
    orderCounts: build.query<OrderCounts, OrderCountsQuery>({
      query: (params) => ({ url: '/orders/counts', params }),
      providesTags: ['order'],
    }),
    placeOrder: build.mutation<Order, NewOrder>({
      query: (data) => ({ url: '/orders', method: 'POST', data }),
      invalidatesTags,
    }),
    changeOrderStatuses: build.mutation<BatchResult, BatchStatusChange[]>({
      query: (items) => ({ url: '/orders/status/batch', method: 'POST', data: { items } }),
      invalidatesTags,
    }),
    callOffOrder: build.mutation<Order, CallOff & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/orders/${id}/call-off`, method: 'POST', data }),
      invalidatesTags,
    }),
    correctDeliveryTime: build.mutation<Order, OrderPatch & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/orders/${id}`, method: 'PATCH', data }),
      invalidatesTags,
    }),
    changeOrderStatus: build.mutation<Order, StatusChange & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/orders/${id}/status`, method: 'PATCH', data }),
      invalidatesTags,
    }),
  }),
});

export const {
  useCallOffOrderMutation,
  useChangeOrderStatusesMutation,
  useChangeOrderStatusMutation,
  useCorrectDeliveryTimeMutation,
  useLazyNewestOrdersQuery,
  useOrderCountsQuery,
  useOrderQuery,
  useOrdersInfiniteQuery,
  usePlaceOrderMutation,
} = ordersApi;
