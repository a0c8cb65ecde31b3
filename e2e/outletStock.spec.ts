import type { Page } from '@playwright/test';
import { addDays } from '@sro/domain/dates';
import type { Program, ProgramRegistration } from '@sro/domain/programs/schemas';
import type { StockReport, StockReportSummary } from '@sro/domain/stock/schemas';
import sharp from 'sharp';
import type { Member } from '../tools/support/people';
import { expect, test } from './support/fixtures';
import { savedOnDevice } from './support/savedOnDevice';
import { signalSwitch } from './support/signalSwitch';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });
const onHand = (page: Page, name: string) => page.getByRole('textbox', { name: `On hand: ${name}` });
const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();

/** Noise, which compresses worse than any shelf. */
function grainyPhoto(width: number, height: number) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } })
    .jpeg()
    .toBuffer();
}

async function pick(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from gallery').click();
  await (await chooser).setFiles({ name: 'shelf.jpg', mimeType: 'image/jpeg', buffer });
}

function count(outlet: Member, supplier: Member, productId: string, qtyOnHand: number, countedAt: string) {
  const lines = [{ productId, qtyOnHand }];
  return outlet.api.post('/stock-reports', { supplierId: supplier.organization.id, lines, countedAt });
}

test('acceptance check 8: a display report needs a photo, and a refused one is answered with a new one', async ({
  given,
  openApp,
}) => {
  const { supplier, outlet } = await given.linkedPair();
  const today = daysAgo(0).slice(0, 10);
  const terms = { type: 'display', title: 'Tea corner', body: 'Three facings at eye level.', productIds: [] };
  const dates = { status: 'active', start: addDays(today, -5), end: addDays(today, 30) };
  const program = await supplier.api.post<Program>('/programs', { ...terms, ...dates });
  const registration = await outlet.api.post<ProgramRegistration>(`/programs/${program.id}/registrations`, {});
  await supplier.api.patch(`/registrations/${registration.id}`, { status: 'approved' });

  const page = await openApp(outlet, '/stock');
  await expect(text(page, 'Needs a photo')).toBeVisible();
  await button(page, 'Send a photo: Tea corner').click();
  await expect(text(page, terms.body)).toBeVisible();
  await button(page, 'Send report').click();
  await expect(text(page, 'A display report needs at least one photo.')).toBeVisible();
  await pick(page, Buffer.from('not a picture'));
  await expect(text(page, /could not be read as a photo/)).toBeVisible();
  expect(await supplier.api.list('/stock-reports')).toEqual([]);

  await pick(page, await grainyPhoto(200, 150));
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Send report').click();
  await expect(text(page, 'Waiting for review')).toHaveCount(2);
  const [report] = await supplier.api.list<StockReportSummary>('/stock-reports');
  const reason = 'The bottom shelf is empty.';
  await supplier.api.patch(`/stock-reports/${report!.id}/review`, { displayStatus: 'non_compliant', reason });

  await button(page, /^Tea corner.*Not compliant.*bottom shelf/).click();
  await button(page, 'Enlarge photo 1').click();
  const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo 1 of 1' });
  await expect(photo).toHaveJSProperty('naturalWidth', 200);
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(600);
  await button(page, 'Close').click();
  await button(page, 'Send a new photo').click();
  await expect(text(page, `Your last photo was not compliant: ${reason}`)).toBeVisible();
});

test('acceptance check 10: a count with a photo is queued offline, outlasts a restart and reaches the monitor', async ({
  given,
  openApp,
}) => {
  const { supplier, outlet } = await given.linkedPair();
  const [tea, , salt] = await Promise.all(['Tea', 'Rice', 'Salt'].map((name) => given.product(supplier, { name })));
  await count(outlet, supplier, tea!.id, 50, daysAgo(10));
  const page = await openApp(outlet, '/stock');
  const signal = await signalSwitch(page);
  await button(page, 'Count stock for Harbour Drinks').click();
  await savedOnDevice(page, 'stockStatus', 'countSheet', 'savedCatalogue');

  signal.isOn = false;
  await page.reload();
  await expect(text(page, 'Last: 50')).toBeVisible();
  await onHand(page, 'Tea').fill('30');
  await page.getByRole('searchbox').fill('salt');
  await onHand(page, 'Salt').fill('0');
  await button(page, 'Photos').click();
  await pick(page, await grainyPhoto(2400, 1800));
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Done').click();
  await savedOnDevice(page, '"photoUrls":["/uploads/');

  await page.reload();
  await expect(onHand(page, 'Tea')).toHaveValue('30');
  await button(page, 'Send count (2)').click();
  await expect(text(page, 'Count queued')).toBeVisible();
  await page.reload();
  await expect(text(page, /^Waiting to send$/)).toBeVisible();
  await expect(text(page, /^2 products · 1 photo$/)).toBeVisible();
  expect(await supplier.api.list('/stock-reports')).toHaveLength(1);

  const upload = page.waitForResponse(/\/uploads\?/, { timeout: 30_000 });
  signal.isOn = true;
  expect(Number(await (await upload).request().headerValue('content-length'))).toBeLessThan(335_000);
  await expect(text(page, 'Up to date')).toBeVisible();
  const reports = await supplier.api.list<StockReportSummary>('/stock-reports');
  expect(reports.map(({ photoUrls }) => photoUrls.length)).toEqual([1, 0]);
  const { lines } = await supplier.api.get<StockReport>(`/stock-reports/${reports[0]!.id}`);
  expect(lines).toMatchObject([
    { productId: salt!.id, qtyOnHand: 0 },
    { productId: tea!.id, qtyOnHand: 30 },
  ]);

  const desk = await openApp(supplier, '/stock');
  await expect(button(desk, /^Corner Shop.*Up to date.*1 out of stock.*1 to review/)).toBeVisible();
});

test('a requested count moves down its list by key, and its suggested order goes into the cart', async ({
  given,
  openApp,
}) => {
  const { supplier, outlet } = await given.linkedPair();
  const tea = await given.product(supplier, { name: 'Tea', orderMultiple: 12 });
  const rice = await given.product(supplier, { name: 'Rice' });
  for (const { id } of [tea, rice]) await count(outlet, supplier, id, 90, daysAgo(10));
  await supplier.api.post('/count-requests', { outletIds: [outlet.organization.id], note: 'Before Friday, please.' });

  const page = await openApp(outlet);
  await expect(text(page, 'Before Friday, please.')).toBeVisible();
  await button(page, 'Count stock for Harbour Drinks').click();
  await onHand(page, 'Rice').fill('95');
  await page.keyboard.press('Enter');
  await expect(onHand(page, 'Tea')).toBeFocused();
  await page.keyboard.type('30');
  await button(page, 'Send count (2)').click();

  await expect(text(page, /days of cover/)).toBeVisible();
  await expect(text(page, /more stock than the deliveries explain/)).toBeVisible();
  await expect(text(page, /^Order 60$/)).toBeVisible();
  await button(page, 'Add 1 product to cart').click();
  await expect(page.getByRole('dialog').getByRole('textbox', { name: /Tea/ })).toHaveValue('60');
});
