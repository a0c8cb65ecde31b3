import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { pickDay } from './support/pickDay';
import { daysBefore, exportedRows, reportingShop } from './support/supplierStock';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const text = (page: Page, words: string) => page.getByText(words).filter({ visible: true });
const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

test('acceptance check 7: 50 counted, 40 delivered and 30 counted ten days later is consumption 60 and coverage 5 days', async ({
  given,
  openApp,
}) => {
  const supplier = await given.supplier({ timeZone: 'UTC' });
  const water = await given.product(supplier);
  const [corner, kiosk] = await Promise.all(
    ['Corner Shop', 'Kiosk'].map((name) => reportingShop(given, supplier, name)),
  );
  const order = await given.order(corner, supplier, [{ productId: water.id, qty: 40 }]);
  for (const status of ['confirmed', 'shipping', 'delivered'])
    await supplier.api.patch(`/orders/${order.id}/status`, { status });
  const { countedAt } = await corner.count(water.id, 30);
  await corner.count(water.id, 50, daysBefore(10, countedAt));
  await kiosk.count(water.id, 2, daysBefore(3));
  await kiosk.count(water.id, 19);

  const desk = await openApp(supplier, '/menu');
  await button(desk, 'Analytics').click();
  await expect(figure(desk, 'Consumption: 60')).toBeVisible();
  await button(desk, 'Coverage, Corner Shop: 5 days').click();
  await expect(desk.getByRole('dialog').getByRole('listitem')).toHaveText([
    /^Previous count.+50$/,
    'Delivered between40',
    new RegExp(`^Order ${order.number}.+40$`),
    /^Latest count.+30$/,
    'Consumption50 + 40 − 3060',
    'Consumed a day60 ÷ 10 days6',
    'Coverage30 ÷ 6 a day5 days',
  ]);
  await button(desk, 'Close').click();

  await expect(figure(desk, 'Consumption: -17')).toBeVisible();
  await button(desk, 'Coverage, Kiosk: Unexplained stock').click();
  await expect(desk.getByRole('dialog')).toContainText('more stock than the deliveries explain');
  await button(desk, 'Close').click();

  const reading = desk.getByRole('status').filter({ hasText: 'per 30 days' });
  await expect(reading).toContainText('40 delivered');
  await desk.getByRole('img', { name: /^Units per 30 days/ }).tap({ position: { x: 40, y: 100 } });
  await expect(reading).toHaveText(/^0 per 30 days/);

  await button(desk, 'Sort: Outlet').click();
  await desk.getByRole('radio', { name: 'Latest stock' }).click();
  expect(await exportedRows(desk, 'Export analytics')).toMatchObject([
    { Outlet: 'Kiosk', 'Coverage days': '' },
    { Outlet: 'Corner Shop', Consumption: '60', 'Coverage days': '5' },
  ]);

  await button(desk, 'Date range:').click();
  await pickDay(desk, 'To', daysBefore(5).slice(0, 10));
  await button(desk, 'Done').click();
  await expect(figure(desk, 'Latest stock: 50')).toBeVisible();
  await expect(button(desk, 'Coverage, Corner Shop: Too few counts')).toBeVisible();
});

test('the monitor finds overdue outlets, asks them for a count and opens what they send', async ({
  given,
  openApp,
}) => {
  const supplier = await given.supplier();
  const water = await given.product(supplier);
  const [corner, kiosk] = await Promise.all(
    ['Corner Shop', 'Kiosk', 'Quiet Store'].map((name) => reportingShop(given, supplier, name)),
  );
  await corner.count(water.id, 24, daysBefore(12));
  await kiosk.count(water.id, 9, daysBefore(4));

  const desk = await openApp(supplier, '/stock');
  await desk.getByRole('radio', { name: 'Overdue 2' }).click();
  await expect(button(desk, /^Quiet Store/)).toContainText('Never counted');
  await expect(button(desk, /^Kiosk/)).toBeHidden();
  await button(desk, 'Ask outlets for a count').click();
  await button(desk, 'Select all').click();
  await expect(text(desk, '2 selected')).toBeVisible();
  await button(desk, 'Ask for a count').click();
  await desk.getByRole('textbox', { name: 'Note' }).fill('Before Friday');
  await button(desk, 'Send request').click();
  await expect(text(desk, 'Count requested')).toHaveCount(2);
  expect(await corner.api.get('/stock-status')).toMatchObject({ items: [{ request: { note: 'Before Friday' } }] });
  expect(await kiosk.api.get('/stock-status')).toMatchObject({ items: [{ request: null }] });

  await button(desk, 'Count settings').click();
  await desk.getByRole('textbox', { name: 'Days between counts' }).fill('0');
  await button(desk, 'Save').click();
  await expect(desk.getByRole('dialog').getByRole('alert')).toContainText('1');
  await desk.getByRole('textbox', { name: 'Days between counts' }).fill('2');
  await supplier.api.patch('/stock-settings', { coverDays: 21 });
  await expect(desk.getByRole('textbox', { name: 'Days that an order should cover' })).toHaveValue('21');
  await button(desk, 'Save').click();
  await expect(button(desk, /^Kiosk/)).toContainText('Overdue');

  await corner.count(water.id, 0);
  await desk.getByRole('radio', { name: 'Out of stock 1' }).click();
  await button(desk, /^Corner Shop/).click();
  await expect(text(desk, 'was 24')).toBeVisible();
  await button(desk, 'All reports').click();
  await button(desk, /1 product/)
    .last()
    .click();
  await expect(text(desk, 'First count')).toBeVisible();
  await button(desk, 'Business status').click();
  await expect(text(desk, 'No order yet')).toBeVisible();
  await expect(button(desk, 'Coverage, Sparkling water: 0 days')).toBeVisible();
});
