import type { Page } from '@playwright/test';
import type { Product } from '@sro/domain/products/schemas';
import { expect, test } from './support/fixtures';

const PRICE_LIST = 'Spring prices\n\nNr;Name;Price;Margin\n0017;Käse;12.500;4\n17;Oats;3;4\n18;Tea;ask us;4\n';

async function choose(page: Page, field: string, option: string) {
  await page.getByRole('button', { name: new RegExp(`^${field}`) }).click();
  await page.getByRole('radio', { name: option }).click();
}

async function pick(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('a supplier maps and previews a price list, imports it, and imports its export back', async ({
  given,
  openApp,
}) => {
  const supplier = await given.supplier();
  await given.product(supplier, { sku: '17', name: 'Oats', price: '2.50' });
  const prices = async () => (await supplier.api.list<Product>('/products')).map(({ price }) => price);
  const page = await openApp(supplier, '/products');
  await page.getByRole('button', { name: 'Import or export' }).click();
  await pick(page, 'prices.csv', Buffer.from(PRICE_LIST, 'latin1'));

  await expect(page.getByText('Choose the column for: SKU.')).toBeVisible();
  await choose(page, 'SKU', 'Nr');
  await expect(page.getByText('The amount 12.500 in row 4 can be read in two ways.')).toBeVisible();
  await choose(page, 'Decimal separator', 'Point');
  await expect(page.getByText('Row 6')).toBeVisible();
  await expect(page.getByText('Price: ask us cannot be read as an amount')).toBeVisible();
  await page.getByRole('radio', { name: 'Changed' }).click();
  await expect(page.getByText('Price: 2.50 → 3.00')).toBeVisible();
  expect(await prices()).toEqual(['2.50']);

  await page.getByRole('button', { name: 'Import 2 rows' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  expect(await prices()).toEqual(['12.50', '3.00']);

  await page.getByRole('button', { name: 'Export', exact: true }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Excel workbook (XLSX)' }).click();
  await pick(page, 'products.xlsx', Buffer.concat(await (await (await download).createReadStream()).toArray()));
  await expect(page.getByText('This file changes nothing.')).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('Käse')).toBeVisible();
});
