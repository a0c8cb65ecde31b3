import { IdParams, pageOf, PageQuery } from '@sro/domain/fields';
import {
  CountRequest,
  NewCountRequest,
  NewStockReport,
  Review,
  ReviewQueue,
  ReviewQueueQuery,
  StockReport,
  StockReportQuery,
  StockReportSummary,
  StockSettings,
  StockSettingsPatch,
} from '@sro/domain/stock/schemas';
import { CountSheet, CountSheetQuery, StockStatuses } from '@sro/domain/stock/statusSchemas';
import { member } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { stockReports } from '../../schema/stock';
import { listCountRequests, readCountRequest, requestCount } from './countRequests';
import { createReport } from './createReport';
import { listReports, listReviewQueue } from './listReports';
import { listStatuses } from './listStatuses';
import { readCountSheet } from './readCountSheet';
import { readReport } from './readReport';
import { reviewReport } from './reviewReport';
import { readSettings, updateSettings } from './settings';

const eitherSide = member({ area: 'stock' });
const supplier = member({ area: 'stock', side: 'supplier' });
const outlet = member({ side: 'outlet' });

export const stockRoutes: Route[] = [
  creationRoute({
    url: '/stock-reports',
    summary: 'Report your stock, a display, or both',
    access: outlet,
    body: NewStockReport,
    response: StockReport,
    errors: ['not-found', 'link-inactive'],
    handle: (ctx, { body }) => createReport(ctx, body),
  }),
  route({
    method: 'GET',
    url: '/stock-reports',
    summary: 'List stock reports, the latest count first',
    access: eitherSide,
    query: StockReportQuery,
    response: pageOf(StockReportSummary),
    handle: (ctx, { query }) => listReports(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/stock-reports/:id',
    summary: 'Get a stock report, with the counts and photos before it and its verdicts',
    access: eitherSide,
    params: IdParams,
    response: StockReport,
    handle: (ctx, { params }) => readReport(ctx, params.id),
  }),
  route({
    method: 'PATCH',
    url: '/stock-reports/:id/review',
    summary: "Give or change the verdict on a report's photos",
    access: supplier,
    params: IdParams,
    body: Review,
    response: StockReport,
    versioned: stockReports,
    errors: ['nothing-to-review'],
    handle: (ctx, { params, body }) => reviewReport(ctx, params.id, body),
  }),
  route({
    method: 'GET',
    url: '/review-queue',
    summary: 'List the reports whose photos wait for a verdict, oldest first',
    access: supplier,
    query: ReviewQueueQuery,
    response: ReviewQueue,
    handle: (ctx, { query }) => listReviewQueue(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/stock-status',
    summary: 'See which of your suppliers wait for a count or a photo',
    access: outlet,
    response: StockStatuses,
    handle: listStatuses,
  }),
  route({
    method: 'GET',
    url: '/count-sheet',
    summary: 'List the products that you buy from a supplier, each with its last count',
    access: outlet,
    query: CountSheetQuery,
    response: CountSheet,
    errors: ['not-found', 'link-inactive'],
    handle: (ctx, { query }) => readCountSheet(ctx, query.supplierId),
  }),
  creationRoute({
    url: '/count-requests',
    summary: 'Ask one or many outlets for a count',
    access: supplier,
    body: NewCountRequest,
    response: CountRequest,
    handle: (ctx, { body }) => requestCount(ctx, body),
  }),
  route({
    method: 'GET',
    url: '/count-requests',
    summary: 'List requests for a count, newest first',
    access: eitherSide,
    query: PageQuery,
    response: pageOf(CountRequest),
    handle: (ctx, { query }) => listCountRequests(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/count-requests/:id',
    summary: 'Get a request for a count',
    access: eitherSide,
    params: IdParams,
    response: CountRequest,
    handle: (ctx, { params }) => readCountRequest(ctx, params.id),
  }),
  route({
    method: 'GET',
    url: '/stock-settings',
    summary: 'Get how often counts are due and how many days an order should cover',
    access: supplier,
    response: StockSettings,
    handle: readSettings,
  }),
  route({
    method: 'PATCH',
    url: '/stock-settings',
    summary: 'Set how often counts are due and how many days an order should cover',
    access: member({ area: 'stock', side: 'supplier', adminOnly: true, keysToo: true }),
    body: StockSettingsPatch,
    response: StockSettings,
    handle: (ctx, { body }) => updateSettings(ctx, body),
  }),
];
