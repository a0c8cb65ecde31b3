import type { ExportFormat } from '@sro/domain/exports/schemas';
import { request } from './request';

const EXPORT_TIMEOUT_MS = 120_000;

export function downloadTable(url: string, params: object | undefined, format: ExportFormat): Promise<ArrayBuffer> {
  return request({ url, params: { ...params, format }, responseType: 'arraybuffer', timeout: EXPORT_TIMEOUT_MS });
}
