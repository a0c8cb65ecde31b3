import type {
  Balance,
  BalanceQuery,
  LedgerEntry,
  LedgerLine,
  LedgerPage,
  NewLedgerEntry,
} from '@sro/domain/ledger/schemas';
import { allPages } from './allPages';
import { api } from './api';
import { pagedList, type Cursor, type Page } from './pagedList';

type BalanceFilters = Pick<BalanceQuery, 'q'>;

// A ledger is seen through its link.
const providesTags = ['ledger', 'link'] as const;

export const {
  useBalancesInfiniteQuery,
  useDebtorsQuery,
  useLedgerInfiniteQuery,
  useOpenInvoicesQuery,
  usePostEntryMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    ledger: build.infiniteQuery<LedgerPage, { linkId: string }, Cursor>({
      ...pagedList<{ linkId: string }>('/ledger'),
      providesTags,
    }),
    balances: build.infiniteQuery<Page<Balance>, BalanceFilters, Cursor>({
      ...pagedList<BalanceFilters>('/ledger/balances'),
      providesTags,
    }),
    debtors: build.query<Balance[], void>({
      queryFn: (_none, _api, _options, fetchPage) =>
        allPages<Balance>(fetchPage, '/ledger/balances', { overdue: true }),
      providesTags,
    }),
    openInvoices: build.query<LedgerLine[], string>({
      queryFn: (linkId, _api, _options, fetchPage) =>
        allPages<LedgerLine>(fetchPage, '/ledger', { linkId, open: true }),
      providesTags,
    }),
    postEntry: build.mutation<LedgerEntry, NewLedgerEntry>({
      query: (data) => ({ url: '/ledger', method: 'POST', data }),
      invalidatesTags: ['ledger'],
    }),
  }),
});
