import { skipToken } from '@reduxjs/toolkit/query';
import type { StockReportSummary } from '@sro/domain/stock/schemas';
import { itemsOf } from '@/services/api/pagedList';
import { useStockReportsInfiniteQuery } from '@/services/api/stockReports';

/** The newest of an outlet's recent reports that has quantities. */
export function useLastCount(outletId: string | undefined): StockReportSummary | undefined {
  const { currentData } = useStockReportsInfiniteQuery(outletId ? { outletId } : skipToken);
  return itemsOf(currentData).find(({ lineCount }) => lineCount > 0);
}
