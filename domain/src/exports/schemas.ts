import { z } from 'zod';
import { OrderQuery } from '../orders/schemas';

export const exportFormats = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof exportFormats)[number];

export const mediaTypes: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export const OrderExportQuery = OrderQuery.omit({ limit: true, cursor: true }).extend({
  format: z.enum(exportFormats).default('csv'),
});
export type OrderExportQuery = z.infer<typeof OrderExportQuery>;
