import { OrderExportQuery } from '@sro/domain/exports/schemas';
import { exportTable } from '../../platform/exportTable';
import { member } from '../../platform/http/access';
import { route, type Route } from '../../platform/http/route';
import { orderColumns, orderRows } from './orderRows';

export const exportRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/exports/orders',
    summary: 'Download your orders as CSV or XLSX, one row for each order line',
    access: member({ area: 'orders' }),
    query: OrderExportQuery,
    file: 'spreadsheet',
    errors: ['export-too-large'],
    handle: async (ctx, { query, reply }) =>
      exportTable(reply, query.format, { name: 'orders', columns: orderColumns, rows: await orderRows(ctx, query) }),
  }),
];
