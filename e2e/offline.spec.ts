import type { Page } from '@playwright/test';
import type { Order } from '@sro/domain/orders/schemas';
import { expect, test } from './support/fixtures';
import { cards } from './support/orderScreens';
import { savedOnDevice } from './support/savedOnDevice';
import { signalSwitch } from './support/signalSwitch';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });

async function order(page: Page, product: string) {
  await button(page, `Add ${product} to cart`).click();
  await button(page, /^Open cart/).click();
  await button(page, 'Place order').click();
  await expect(button(page, 'Place order')).toBeHidden();
}

test('orders placed with no signal outlast a restart, arrive once, and a refused one stays', async ({
  given,
  openApp,
}) => {
  const { supplier, outlet } = await given.linkedPair();
  const [tea, rice] = await Promise.all(['Tea', 'Rice', 'Salt'].map((name) => given.product(supplier, { name })));
  const earlier = await given.order(outlet, supplier, [{ productId: tea!.id, qty: 7 }]);
  await outlet.api.patch(`/orders/${earlier.id}/status`, { status: 'cancelled' });
  await given.order(outlet, supplier, [{ productId: tea!.id, qty: 2 }]);
  const page = await openApp(outlet);
  const signal = await signalSwitch(page);
  await savedOnDevice(page, `order("${earlier.id}")/time`);
  await page.getByRole('tab', { name: 'Catalogue' }).click();
  await expect(text(page, /^Last updated/)).toBeVisible();

  // Neither the list, nor that filter, nor the order has been opened before.
  signal.isOn = false;
  await page.goto('/app/orders?status=cancelled');
  await expect(text(page, /^Last updated/)).toBeVisible();
  await expect(text(page, /^No connection/)).toBeVisible();
  await cards(page).click();
  await expect(text(page, '7 × £10.00 / case')).toBeVisible();
  await button(page, /^Order again/).click();
  await button(page, 'Place order').click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('tab', { name: 'Open' }).click();
  await expect(text(page, '7 × Tea')).toBeVisible();
  await button(page, 'Edit').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Decrease Quantity of Tea' }).click();
  await button(page, 'Place order').click();
  await expect(button(page, 'Place order')).toBeHidden();

  await page.getByRole('searchbox', { name: /SKU/ }).fill('coffee');
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await page.getByRole('searchbox', { name: /SKU/ }).clear();
  for (const product of ['Rice', 'Salt', 'Salt']) await order(page, product);

  await page.reload();
  await button(page, '4 waiting to send').click();
  await button(page, 'Withdraw').last().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(button(page, '3 waiting to send')).toBeVisible();

  await supplier.api.patch(`/products/${rice!.id}`, { price: '12.00' });
  signal.isOn = true;
  await expect(text(page, 'The total was £10.00 and is now £12.00.')).toBeVisible({ timeout: 30_000 });
  await expect(button(page, /waiting to send/)).toBeHidden();
  await expect(text(page, 'Order for Harbour Drinks')).toHaveCount(1);

  await button(page, 'Review in cart').click();
  await expect(page.getByText('Was £10.00', { exact: true })).toBeVisible();
  await button(page, 'Accept changes and place order').click();
  await expect(page).toHaveURL(/\/order\//);
  const totals = (await outlet.api.list<Order>('/orders')).map(({ total }) => total);
  expect(totals).toEqual(['12.00', '10.00', '60.00', '20.00', earlier.total]);
});

test('two tabs of one browser fill the same cart', async ({ given, openApp }) => {
  const { supplier, outlet } = await given.linkedPair();
  await Promise.all(['Tea', 'Rice'].map((name) => given.product(supplier, { name })));
  const first = await openApp(outlet, '/catalogue');
  await expect(button(first, 'Add Tea to cart')).toBeVisible();
  const second = await first.context().newPage();
  await second.goto('/app/catalogue');
  await button(second, 'Add Rice to cart').click();
  await expect(button(first, 'Increase Quantity of Rice')).toBeVisible();
  await button(first, 'Add Tea to cart').click();
  for (const name of ['Tea', 'Rice']) await expect(button(second, `Increase Quantity of ${name}`)).toBeVisible();
});
