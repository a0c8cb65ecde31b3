import type { Page } from '@playwright/test';
import type { Program, ProgramRegistration } from '@sro/domain/programs/schemas';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { daysBefore, exportedRows, reportingShop, type Shop } from './support/supplierStock';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const text = (page: Page, words: string) => page.getByText(words).filter({ visible: true });
const open = (page: Page, outlet: string) => page.getByRole('heading', { name: outlet });

async function press(page: Page, key: string) {
  await expect(button(page, 'Compliant')).toBeEnabled();
  await page.keyboard.press(key);
}

test('displays are judged by tap and key, no verdict replaces a colleague’s unseen, and compliance follows', async ({
  given,
  openApp,
}) => {
  const supplier = await given.supplier();
  const colleague = await given.member(supplier, 'staff', { name: 'Tom Reed' });
  const program = await supplier.api.post<Program>('/programs', {
    ...{ type: 'display', title: 'Tea corner', body: 'Three facings at eye level.', status: 'active', productIds: [] },
    ...{ start: daysBefore(30).slice(0, 10), end: daysBefore(-30).slice(0, 10) },
  });
  const [alder, birch, cedar, dale] = await Promise.all(
    ['Alder', 'Birch', 'Cedar', 'Dale', 'Elm'].map(async (name) => {
      const shop = await reportingShop(given, supplier, name);
      const { id } = await shop.api.post<ProgramRegistration>(`/programs/${program.id}/registrations`, {});
      await supplier.api.patch(`/registrations/${id}`, { status: 'approved' });
      return shop;
    }),
  );
  async function sendPhoto(shop: Shop, background: string, countedAt?: string) {
    const photo = await sharp({ create: { width: 80, height: 60, channels: 3, background } })
      .jpeg()
      .toBuffer();
    return shop.report({ programId: program.id, photoUrls: [await shop.api.upload('shelf', photo)], countedAt });
  }
  await sendPhoto(alder, 'red', daysBefore(3));
  await sendPhoto(birch, 'red');
  const contested = await sendPhoto(cedar, 'green');
  await sendPhoto(dale, 'blue');

  const desk = await openApp(supplier, '/stock');
  await desk.getByRole('button', { name: /^Review displays.*4 waiting/ }).click();
  await expect(open(desk, 'Alder')).toBeVisible();
  await expect(text(desk, 'Three facings at eye level.')).toBeVisible();
  await expect(text(desk, 'over a day later')).toBeVisible();
  await button(desk, 'Compliant').click();
  await expect(text(desk, 'Last verdict: Compliant · Alder')).toBeVisible();
  await expect(text(desk, 'Photo 1 was sent before, by Alder')).toBeVisible();
  await button(desk, 'Not compliant: Photo is not new').click();

  await expect(open(desk, 'Cedar')).toBeVisible();
  await button(desk, 'Other reason').click();
  await button(desk, 'Not compliant').click();
  await expect(desk.getByRole('dialog').getByRole('alert')).toBeVisible();
  await desk.getByRole('textbox', { name: 'Reason' }).fill('Too dark');
  await colleague.api.patch(`/stock-reports/${contested.id}/review`, { displayStatus: 'compliant' });
  await expect(text(desk, 'Tom Reed marked this “Compliant”')).toBeVisible();
  await button(desk, 'Not compliant').click();
  await expect(text(desk, 'Someone else gave a verdict first')).toBeVisible();
  expect(await supplier.api.get(`/stock-reports/${contested.id}`)).toMatchObject({
    verdicts: [{ byName: 'Tom Reed' }],
  });

  await desk.setViewportSize({ width: 1280, height: 800 });
  await button(desk, 'Change verdict').click();
  await press(desk, '2');
  await expect(open(desk, 'Dale')).toBeVisible();
  await expect(desk.getByRole('radio', { name: /^Dale/ })).toBeChecked();
  await press(desk, 'c');
  await expect(text(desk, 'Nothing is waiting for review')).toBeVisible();

  await button(desk, 'Back').click();
  await button(desk, 'Compliance').click();
  expect(await exportedRows(desk, 'Export compliance')).toMatchObject([
    { Outlet: 'Alder', 'Compliant reports': '1' },
    { Outlet: 'Birch', Reason: 'Photo is not new' },
    { Outlet: 'Cedar', Reason: 'Wrong position' },
    { Outlet: 'Dale', 'Compliant reports': '1' },
    { Outlet: 'Elm', Reports: '0' },
  ]);
  await desk.getByRole('radio', { name: 'Not compliant 2' }).click();
  await desk.getByRole('button', { name: /^Cedar/ }).click();
  await expect(desk.getByRole('list', { name: 'Verdict history' }).getByRole('listitem')).toHaveText([
    /^Priya Nair.+Wrong position/,
    /^Tom Reed.+Compliant$/,
  ]);
});
