import type { Cover, PairQuery } from '@sro/domain/analytics/schemas';
import type { StockReport, StockReportQuery, StockReportSummary } from '@sro/domain/stock/schemas';
import type { CountSheet, StockStatuses } from '@sro/domain/stock/statusSchemas';
import { api } from './api';
import { pagedList, type Cursor, type Page } from './pagedList';

type Filters = Omit<StockReportQuery, 'limit' | 'cursor'>;

const stockTags = ['stockReport', 'order', 'delivery', 'product', 'link'] as const;

export const {
  useCountSheetQuery,
  useStockCoverQuery,
  useStockReportQuery,
  useStockReportsInfiniteQuery,
  useStockStatusQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    stockReports: build.infiniteQuery<Page<StockReportSummary>, Filters, Cursor>({
      ...pagedList<Filters>('/stock-reports'),
      providesTags: ['stockReport'],
    }),
    stockReport: build.query<StockReport, string>({
      query: (id) => `/stock-reports/${encodeURIComponent(id)}`,
      providesTags: ['stockReport'],
    }),
    stockCover: build.query<Cover, PairQuery>({
      query: (params) => ({ url: '/stock-cover', params }),
      providesTags: [...stockTags, 'stockSettings'],
    }),
    stockStatus: build.query<StockStatuses, void>({
      query: () => '/stock-status',
      providesTags: ['stockReport', 'countRequest', 'stockSettings', 'program', 'registration', 'link', 'organization'],
    }),
    countSheet: build.query<CountSheet, string>({
      query: (supplierId) => ({ url: '/count-sheet', params: { supplierId } }),
      providesTags: stockTags,
    }),
  }),
});
