import { useAppSelector } from '@/store/hooks';
import type { OutboxItem, ReportWork } from '@/store/outbox/outboxSlice';

export function useQueuedReports(): OutboxItem<ReportWork>[] {
  return useAppSelector((state) => state.outbox).filter((item) => item.kind === 'stockReport');
}

/** A count that the server has not heard of yet, so that what it says is due is out of date. */
export function useWaitingCount(supplierId: string): OutboxItem<ReportWork> | undefined {
  return useQueuedReports().find(
    ({ state, body }) => state !== 'refused' && body.supplierId === supplierId && body.lines.length > 0,
  );
}
