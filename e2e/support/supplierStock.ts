import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { NewStockReport, StockReport } from '@sro/domain/stock/schemas';
import type { Member } from '../../tools/support/people';
import type { Given } from './Given';

export function daysBefore(days: number, moment = new Date().toISOString()): string {
  return new Date(Date.parse(moment) - days * 86_400_000).toISOString();
}

export interface Shop extends Member {
  report: (fields: Partial<NewStockReport>) => Promise<StockReport>;
  count: (productId: string, qtyOnHand: number, countedAt?: string) => Promise<StockReport>;
}

/** A linked outlet that reports to this supplier through the API. */
export async function reportingShop(given: Given, supplier: Member, name: string): Promise<Shop> {
  const outlet = await given.outlet({ name });
  await given.link(supplier, outlet);
  const report: Shop['report'] = (fields) =>
    outlet.api.post('/stock-reports', { supplierId: supplier.organization.id, ...fields });
  return {
    ...outlet,
    report,
    count: (productId, qtyOnHand, countedAt) => report({ lines: [{ productId, qtyOnHand }], countedAt }),
  };
}

/** Presses an export button, and gives the file's rows under their headings. No cell may hold a comma. */
export async function exportedRows(page: Page, button: string): Promise<Record<string, string | undefined>[]> {
  await page.getByRole('button', { name: button }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Text file (CSV)' }).click(),
  ]);
  const lines = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  const [headings = [], ...rows] = lines.map((line) => line.split(','));
  return rows.map((cells) => Object.fromEntries(headings.map((heading, index) => [heading, cells[index]])));
}
