import { skipToken } from '@reduxjs/toolkit/query';
import type { StockReportSummary } from '@sro/domain/stock/schemas';
import { useEffect, useState } from 'react';
import type { ListQuery } from '@/components/ui/List';
import { itemsOf } from '@/services/api/pagedList';
import { useReviewQueueInfiniteQuery } from '@/services/api/stockMonitor';
import { useStockReportQuery } from '@/services/api/stockReports';

/** The next page is read while this many reports still lie ahead. */
const READ_AHEAD = 5;

export interface Queue {
  query: ListQuery;
  reports: StockReportSummary[];
  total?: number;
  openId?: string;
  nextPhotoUrl?: string;
  open: (id: string) => void;
  step: (by: 1 | -1) => void;
  /** Leaves a report that has its verdict. */
  finish: (id: string) => void;
}

/** The open report stays open until the reviewer moves on, so that no key falls on a report that slid into its place. */
export function useReviewQueue(programId?: string): Queue {
  const query = useReviewQueueInfiniteQuery({ programId });
  const [finished, setFinished] = useState<ReadonlySet<string>>(new Set());
  const [place, setPlace] = useState<{ id: string; index: number }>();
  const loaded = itemsOf(query.currentData);
  const reports = loaded.filter(({ id }) => !finished.has(id));
  const total = query.currentData?.pages[0]?.total;

  const placeAt = (index: number): typeof place => reports[index] && { id: reports[index].id, index };
  const found = reports.findIndex(({ id }) => id === place?.id);
  // Once the open report has left the list, the next is the one that took its index.
  const index = found >= 0 ? found : Math.min(place?.index ?? 0, reports.length);
  // The first report is not picked from a saved queue that is still being refreshed.
  if (place ? finished.has(place.id) : !query.isFetching) {
    const next = placeAt(index) ?? placeAt(0);
    if (next ?? place) setPlace(next);
  }
  const ahead = found >= 0 ? index + 1 : index;

  // Having the next report at hand makes moving on instant.
  useStockReportQuery(reports[ahead]?.id ?? skipToken);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const needsMore = hasNextPage && !isFetching && !isError && reports.length - index <= READ_AHEAD;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage]);

  return {
    query,
    reports,
    total: total === undefined ? undefined : total - (loaded.length - reports.length),
    openId: place?.id,
    nextPhotoUrl: reports[ahead]?.photoUrls[0],
    open: (id) => setPlace(placeAt(reports.findIndex((report) => report.id === id))),
    step: (by) => setPlace((by === 1 ? placeAt(ahead) : placeAt(index - 1)) ?? placeAt(0)),
    finish: (id) => setFinished((before) => new Set(before).add(id)),
  };
}
