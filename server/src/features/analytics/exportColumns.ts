import type { AnalyticsRow, NoCoverageReason } from '@sro/domain/analytics/schemas';
import { dateIn } from '@sro/domain/dates';
import type { ComplianceRow, DisplayState } from '@sro/domain/stock/statusSchemas';
import type { Column } from '../../platform/exportTable';

const reasons: Record<NoCoverageReason, string> = {
  'too-few-counts': 'Too few counts',
  'nothing-consumed': 'Nothing consumed',
  'unexplained-stock': 'More stock than deliveries explain',
};

const states: Record<DisplayState, string> = {
  compliant: 'Compliant',
  non_compliant: 'Not compliant',
  waiting: 'Waiting for review',
  silent: 'No report',
};

const outletColumns: Column<Pick<ComplianceRow, 'outletName' | 'externalId'>>[] = [
  { heading: 'Outlet', width: 32, cell: (row) => row.outletName },
  { heading: 'Back-office id', cell: (row) => row.externalId },
];

export const analyticsColumns: Column<AnalyticsRow>[] = [
  ...outletColumns,
  { heading: 'Orders per 30 days', width: 18, cell: (row) => row.ordersPer30Days },
  { heading: 'Units per 30 days', width: 18, cell: (row) => row.unitsPer30Days },
  { heading: 'Sell-in', cell: (row) => row.sellIn },
  { heading: 'Previous stock', cell: (row) => row.previousCount?.qty ?? null },
  { heading: 'Previous count on', width: 18, cell: (row) => row.previousCount?.countedOn ?? null },
  { heading: 'Delivered between', width: 18, cell: (row) => row.deliveredBetween },
  { heading: 'Latest stock', cell: (row) => row.latestStock },
  { heading: 'Latest count on', width: 18, cell: (row) => row.latestCount?.countedOn ?? null },
  { heading: 'Consumption', cell: (row) => row.consumption },
  { heading: 'Coverage days', cell: (row) => row.coverageDays },
  { heading: 'Why no coverage', width: 32, cell: (row) => row.noCoverageReason && reasons[row.noCoverageReason] },
];

export const complianceColumns = (timeZone: string): Column<ComplianceRow>[] => [
  ...outletColumns,
  { heading: 'State', width: 18, cell: (row) => states[row.state] },
  { heading: 'Reason', width: 32, cell: (row) => row.reason },
  { heading: 'Last report on', cell: (row) => row.lastReportAt && dateIn(timeZone, new Date(row.lastReportAt)) },
  { heading: 'Reports', cell: (row) => row.reports },
  { heading: 'Compliant reports', width: 18, cell: (row) => row.compliantReports },
  { heading: 'Not compliant reports', width: 20, cell: (row) => row.nonCompliantReports },
];
