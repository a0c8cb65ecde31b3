import {
  Analytics,
  AnalyticsExportQuery,
  AnalyticsQuery,
  Cover,
  OutletStatus,
  PairQuery,
  Working,
  WorkingQuery,
} from '@sro/domain/analytics/schemas';
import { IdParams, type Page } from '@sro/domain/fields';
import { limits } from '@sro/domain/limits';
import {
  Compliance,
  ComplianceExportQuery,
  ComplianceQuery,
  Monitor,
  MonitorQuery,
} from '@sro/domain/stock/statusSchemas';
import { exportTable } from '../../platform/exportTable';
import { member } from '../../platform/http/access';
import { route, type Route } from '../../platform/http/route';
import { Refusal } from '../../platform/Refusal';
import { readSchedule } from '../stock/settings';
import { analyticsColumns, complianceColumns } from './exportColumns';
import { readMonitor } from './monitor';
import { readAnalytics } from './readAnalytics';
import { readCompliance } from './readCompliance';
import { readCover } from './readCover';
import { readOutletStatus } from './readOutletStatus';
import { readWorking } from './readWorking';

const eitherSide = member({ area: 'stock' });
const supplier = member({ area: 'stock', side: 'supplier' });

function everyRowOf<Row>({ items, nextCursor }: Page<Row>): Row[] {
  if (nextCursor) throw new Refusal('too-large', { limit: `${limits.exportRows} rows` });
  return items;
}

export const analyticsRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/stock-monitor',
    summary: 'List every linked outlet with its latest report and the state of its stock',
    access: supplier,
    query: MonitorQuery,
    response: Monitor,
    handle: (ctx, { query }) => readMonitor(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/stock-cover',
    summary: "Get an outlet's days of cover and suggested order, by product",
    access: eitherSide,
    query: PairQuery,
    response: Cover,
    errors: ['not-found', 'link-inactive'],
    handle: (ctx, { query }) => readCover(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/stock-cover/working',
    summary: 'Get the two counts behind a coverage figure, and the deliveries between them',
    access: eitherSide,
    query: WorkingQuery,
    response: Working,
    errors: ['not-found', 'link-inactive'],
    handle: (ctx, { query }) => readWorking(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/analytics',
    summary: "Get each outlet's turnover, sell-in, stock, consumption and coverage for a product and a date range",
    access: supplier,
    query: AnalyticsQuery,
    response: Analytics,
    errors: ['not-found'],
    handle: (ctx, { query }) => readAnalytics(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/exports/analytics',
    summary: 'Download the analytics as CSV or XLSX, one row for each outlet',
    access: supplier,
    query: AnalyticsExportQuery,
    file: 'spreadsheet',
    errors: ['not-found', 'too-large'],
    async handle(ctx, { query, reply }) {
      const rows = everyRowOf(await readAnalytics(ctx, { ...query, limit: limits.exportRows }));
      return exportTable(reply, query.format, { name: 'analytics', columns: analyticsColumns, rows });
    },
  }),
  route({
    method: 'GET',
    url: '/analytics/outlets/:id',
    summary: "Get an outlet's business status: sell-in, last order, last count and displays",
    access: supplier,
    params: IdParams,
    response: OutletStatus,
    handle: (ctx, { params }) => readOutletStatus(ctx, params.id),
  }),
  route({
    method: 'GET',
    url: '/programs/:id/compliance',
    summary: "List a display program's outlets as compliant, not compliant, waiting or silent",
    access: supplier,
    params: IdParams,
    query: ComplianceQuery,
    response: Compliance,
    handle: (ctx, { params, query }) => readCompliance(ctx, params.id, query),
  }),
  route({
    method: 'GET',
    url: '/exports/compliance',
    summary: "Download a display program's outlets as CSV or XLSX, for paying rewards",
    access: supplier,
    query: ComplianceExportQuery,
    file: 'spreadsheet',
    errors: ['not-found', 'too-large'],
    async handle(ctx, { query, reply }) {
      const rows = everyRowOf(await readCompliance(ctx, query.programId, { ...query, limit: limits.exportRows }));
      const columns = complianceColumns((await readSchedule(ctx, ctx.caller.orgId)).timeZone);
      return exportTable(reply, query.format, { name: 'compliance', columns, rows });
    },
  }),
];
