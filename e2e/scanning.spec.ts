import type { Page } from '@playwright/test';
import type { Product } from '@sro/domain/products/schemas';
import { expect, test } from './support/fixtures';

const barcode = '96385074';
/** That number as an EAN-8: guard, four digits, centre, four digits, guard. */
const bars = ['101', '0001011010111101111010110111', '01010', '1001110111001010001001011100', '101'].join('');

/** Stands in for the camera with a drawing of the barcode, which the real decoder has to read. */
async function holdBarcodeToCamera(page: Page): Promise<void> {
  await page.evaluate(`navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const pen = canvas.getContext('2d');
    setInterval(() => {
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, 640, 480);
      pen.fillStyle = 'black';
      [...'${bars}'].forEach((bar, at) => bar === '1' && pen.fillRect(120 + at * 6, 120, 6, 240));
    }, 100);
    return canvas.captureStream();
  }; undefined`);
}

test('a scanned-in barcode reaches the outlet as the only change, and scanning and search work with no signal', async ({
  given,
  openApp,
}) => {
  const { supplier, outlet } = await given.linkedPair();
  const { id } = await given.product(supplier);
  await given.product(supplier, { name: 'Đường', description: 'Fine cane sugar.' });
  const [desk, shop] = await Promise.all([
    openApp(supplier, `/product-editor?id=${id}`),
    openApp(outlet, '/catalogue'),
  ]);

  await expect(shop.getByText('2 products')).toBeVisible();
  const sent: string[] = [];
  shop.on('response', async (response) => {
    if (response.url().includes('/catalogue/changes')) sent.push(await response.text().catch(() => ''));
  });
  const decoder = shop.waitForResponse(/\.wasm$/);
  await holdBarcodeToCamera(desk);
  await desk.getByRole('button', { name: 'Scan a barcode' }).click();
  await expect(desk.getByRole('textbox', { name: /^Barcode/ })).toHaveValue(barcode);
  await desk.getByRole('button', { name: /^Save/ }).click();
  await expect.poll(async () => (await supplier.api.get<Product>(`/products/${id}`)).barcode).toBe(barcode);

  await expect.poll(() => sent.join()).toContain(barcode);
  expect(sent.join()).not.toContain('Đường');
  await (await decoder).finished();
  await shop.context().setOffline(true);
  await shop.getByRole('button', { name: 'Scan a barcode' }).click();
  await expect(shop.getByText(/type the number under the barcode/i)).toBeVisible();
  await shop.getByRole('button', { name: 'Close' }).click();

  await holdBarcodeToCamera(shop);
  await shop.getByRole('button', { name: 'Scan a barcode' }).click();
  await expect(shop.getByText('Đường')).toBeHidden();
  await expect(shop.getByText('Sparkling water')).toBeVisible();

  await shop.getByRole('searchbox').fill('duong');
  await shop.getByRole('button', { name: /^Đường/ }).click();
  await expect(shop.getByText('Fine cane sugar.')).toBeVisible();
});
