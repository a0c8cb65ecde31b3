import { router } from 'expo-router';

export type ReportView = 'quantities' | 'display';

/** `view` is the part to show first, of a report that has both. */
export function openReport(id: string, view?: ReportView): void {
  router.push({ pathname: '/monitor-report/[id]', params: { id, view } });
}

/** An outlet that has sent nothing opens on its business status, where a count can be asked for. */
export function openLatestReport(
  { outletId, lastReportId }: { outletId: string; lastReportId: string | null },
  view?: ReportView,
): void {
  if (lastReportId) openReport(lastReportId, view);
  else router.push(`/outlet-status/${outletId}`);
}
