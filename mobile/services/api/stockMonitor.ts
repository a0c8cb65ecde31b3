import type {
  CountRequest,
  NewCountRequest,
  Review,
  ReviewQueue,
  ReviewQueueQuery,
  StockReport,
  StockSettings,
  StockSettingsPatch,
} from '@sro/domain/stock/schemas';
import type { Compliance, ComplianceFilter, Monitor, MonitorQuery, MonitorRow } from '@sro/domain/stock/statusSchemas';
import { allPages } from './allPages';
import { api } from './api';
import { byCursor, pagedList, type Cursor } from './pagedList';

export type MonitorFilters = Omit<MonitorQuery, 'limit' | 'cursor'>;
type QueueFilters = Pick<ReviewQueueQuery, 'programId'>;

/** All that can move a figure of stock or cover. */
export const coverTags = ['stockReport', 'stockSettings', 'delivery', 'order', 'product', 'link'] as const;
const monitorTags = [...coverTags, 'countRequest', 'organization'] as const;

export const {
  useAskForCountMutation,
  useComplianceInfiniteQuery,
  useLazyWholeMonitorQuery,
  useMonitorInfiniteQuery,
  useReviewMutation,
  useReviewQueueInfiniteQuery,
  useStockSettingsQuery,
  useUpdateStockSettingsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    monitor: build.infiniteQuery<Monitor, MonitorFilters, Cursor>({
      ...pagedList<MonitorFilters>('/stock-monitor'),
      providesTags: monitorTags,
    }),
    wholeMonitor: build.query<MonitorRow[], MonitorFilters>({
      queryFn: (filters, _api, _options, fetchPage) => allPages<MonitorRow>(fetchPage, '/stock-monitor', filters),
    }),
    askForCount: build.mutation<CountRequest, NewCountRequest>({
      query: (data) => ({ url: '/count-requests', method: 'POST', data }),
      invalidatesTags: ['countRequest'],
    }),
    stockSettings: build.query<StockSettings, void>({
      query: () => '/stock-settings',
      providesTags: ['stockSettings'],
    }),
    updateStockSettings: build.mutation<StockSettings, StockSettingsPatch>({
      query: (data) => ({ url: '/stock-settings', method: 'PATCH', data }),
      invalidatesTags: ['stockSettings'],
    }),
    reviewQueue: build.infiniteQuery<ReviewQueue, QueueFilters, Cursor>({
      ...pagedList<QueueFilters>('/review-queue'),
      providesTags: ['stockReport', 'link'],
    }),
    review: build.mutation<StockReport, Review & Pick<StockReport, 'id' | 'version'>>({
      query: ({ id, version, ...data }) => ({
        url: `/stock-reports/${id}/review`,
        method: 'PATCH',
        data,
        ifMatch: version,
      }),
      invalidatesTags: ['stockReport'],
    }),
    compliance: build.infiniteQuery<Compliance, ComplianceFilter & { programId: string }, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: { programId, ...filters }, pageParam }) => ({
        url: `/programs/${programId}/compliance`,
        params: { ...filters, cursor: pageParam },
      }),
      providesTags: ['stockReport', 'registration', 'link'],
    }),
  }),
});
