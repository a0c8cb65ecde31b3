import { router } from 'expo-router';
import type { ReportSubject } from '@/store/reportDrafts';

export function openReportForm({ supplierId, form, programId }: ReportSubject): void {
  const pathname = form === 'count' ? '/stock-count' : '/display-report';
  router.push({ pathname, params: programId ? { supplierId, programId } : { supplierId } });
}
