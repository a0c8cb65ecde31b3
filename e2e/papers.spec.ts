import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const NAME = '<b>Tea</b> & "biscuits"';
const paper = (page: Page) => page.frameLocator('iframe');

async function print(page: Page, name: string) {
  await page.getByRole('button', { name: 'Pick list and delivery notes' }).click();
  await page.getByRole('button', { name: `Print: ${name}` }).click();
}

test('the desk exports the filtered orders, and prints papers in which names stay text', async ({ given, openApp }) => {
  const { supplier, outlet } = await given.linkedPair();
  const tea = await given.product(supplier, { sku: '0017', name: NAME, price: '2.50' });
  const water = await given.product(supplier, { sku: 'W-1' });
  const lines = [
    { productId: tea.id, qty: 4 },
    { productId: water.id, qty: 1 },
  ];
  const order = await given.order(outlet, supplier, lines, { note: 'Use the back door' });
  const cancelled = await given.order(outlet, supplier, lines);
  await outlet.api.patch(`/orders/${cancelled.id}/status`, { status: 'cancelled' });
  await supplier.api.patch(`/orders/${order.id}/status`, {
    status: 'confirmed',
    lines: [{ productId: tea.id, qty: 3 }],
    reason: 'Short',
  });

  const desk = await openApp(supplier, '/orders');
  await desk.getByRole('button', { name: 'Export orders' }).click();
  const tooLarge = { status: 413, code: 'export-too-large', title: '', params: { limit: 50000 } };
  await desk.route(
    '**/exports/orders*',
    (route) => route.fulfill({ status: 413, contentType: 'application/problem+json', json: tooLarge }),
    { times: 1 },
  );
  await desk.getByRole('button', { name: 'Text file (CSV)' }).click();
  await expect(desk.getByText('An export holds at most 50,000 rows')).toBeVisible();

  const [download] = await Promise.all([
    desk.waitForEvent('download'),
    desk.getByRole('button', { name: 'Text file (CSV)' }).click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^orders-[\d-]+\.csv$/);
  const [, ...rows] = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(rows.map((row) => row.split(',')[0])).toEqual([order.number, order.number]);

  const second = await given.order(outlet, supplier, lines);
  await desk.getByRole('button', { name: 'Select orders' }).click();
  await desk.getByRole('button', { name: 'Select all' }).click();
  await print(desk, 'Pick list');
  await expect(paper(desk).locator('tbody tr').first().locator('td')).toHaveText(['0017', NAME, 'case', '7', '☐']);
  await expect(paper(desk).locator('tbody tr').nth(1)).toContainText(
    `${order.number}:\u00a03 · ${second.number}:\u00a04`,
  );
  await print(desk, 'Delivery notes');
  await expect(paper(desk).locator('tbody tr').first().locator('td')).toHaveText([
    '0017',
    NAME,
    'case',
    '4',
    '3',
    '£2.50',
    '£7.50',
  ]);
  await expect(paper(desk).locator('section')).toContainText([
    /12 Mill Lane.*Use the back door.*Total £17\.50/s,
    /Total £20\.00/,
  ]);
});
