import { router } from 'expo-router';

/** An outlet that has sent nothing opens on its business status, where a count can be asked for. */
export function openLatestReport({ outletId, lastReportId }: { outletId: string; lastReportId: string | null }): void {
  router.push(lastReportId ? `/monitor-report/${lastReportId}` : `/outlet-status/${outletId}`);
}
