import type { Page } from '@playwright/test';
import type { Order } from '@sro/domain/orders/schemas';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });

/** Cuts the API and the socket but not the page itself, which a phone has installed. */
async function signalSwitch(page: Page) {
  const signal = { isOn: true };
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => (signal.isOn ? route.fallback() : route.abort()),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => (signal.isOn ? socket.connectToServer() : socket.close()));
  return signal;
}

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
  const page = await openApp(outlet, '/orders');
  const signal = await signalSwitch(page);
  await expect(text(page, '£70.00')).toBeVisible();
  await page.getByRole('tab', { name: 'Catalogue' }).click();
  await expect(button(page, 'Add Tea to cart')).toBeVisible();
  await page.getByRole('tab', { name: 'Orders' }).click();

  signal.isOn = false;
  await page.reload();
  await expect(text(page, '£70.00')).toBeVisible();
  await expect(text(page, /^Last updated/)).toBeVisible();
  await expect(text(page, /^No connection/)).toBeVisible();
  await page.getByRole('tab', { name: 'Catalogue' }).click();
  await page.getByRole('searchbox', { name: /SKU/ }).fill('coffee');
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await page.getByRole('searchbox', { name: /SKU/ }).clear();
  for (const product of ['Salt', 'Tea', 'Rice', 'Salt']) await order(page, product);

  await page.reload();
  await button(page, '4 waiting to send').click();
  await button(page, 'Withdraw').first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(button(page, '3 waiting to send')).toBeVisible();

  await supplier.api.patch(`/products/${rice!.id}`, { price: '12.00' });
  signal.isOn = true;
  await expect(text(page, 'The total was £10.00 and is now £12.00.')).toBeVisible({ timeout: 30_000 });
  await expect(button(page, /waiting to send/)).toBeHidden();
  await expect(page.getByText('Order for Harbour Drinks')).toHaveCount(1);

  await button(page, 'Review in cart').click();
  await expect(page.getByText('Was £10.00', { exact: true })).toBeVisible();
  await button(page, 'Accept changes and place order').click();
  await expect(page).toHaveURL(/\/order\//);
  const totals = (await outlet.api.list<Order>('/orders')).map(({ total }) => total);
  expect(totals).toEqual(['12.00', '10.00', '10.00', earlier.total]);
});
