import { z } from 'zod';
import { OrderFilter } from '../orders/schemas';

export const exportFormats = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof exportFormats)[number];

export const mediaTypes: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export const OrderExportQuery = OrderFilter.extend({
  format: z.enum(exportFormats).default('csv'),
});
export type OrderExportQuery = z.infer<typeof OrderExportQuery>;
