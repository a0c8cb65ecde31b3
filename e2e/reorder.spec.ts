import { expect, test } from './support/fixtures';

test("two taps from Home place the last order again, at today's prices and without what is gone", async ({
  given,
  openApp,
}) => {
  const { supplier, outlet } = await given.linkedPair();
  const water = await given.product(supplier);
  const cider = await given.product(supplier, { name: 'Winter cider' });
  const first = await given.order(outlet, supplier, [
    { productId: water.id, qty: 3 },
    { productId: cider.id, qty: 1 },
  ]);
  await supplier.api.patch(`/products/${water.id}`, { price: '11.00' });
  await supplier.api.patch(`/products/${cider.id}`, { archived: true });
  const page = await openApp(outlet);

  await page.getByRole('button', { name: 'Order again from Harbour Drinks' }).click();
  const cart = page.getByRole('dialog');
  await expect(cart.getByText('No longer sold', { exact: true })).toBeVisible();
  await expect(cart.getByText('Was £10.00')).toBeVisible();
  await cart.getByRole('button', { name: 'Place order' }).click();

  await expect
    .poll(() => outlet.api.list('/orders'))
    .toMatchObject([{ total: '33.00', lineCount: 1 }, { total: '40.00' }]);
  await expect(cart).toBeHidden();

  await page.goto(`/app/order/${first.id}`);
  await page.getByRole('button', { name: 'Order again from Harbour Drinks' }).click();
  await expect(cart.getByRole('textbox', { name: 'Quantity of Sparkling water' })).toHaveValue('3');
});

test('usual items go into the cart at their usual quantity', async ({ given, openApp }) => {
  const { supplier, outlet } = await given.linkedPair();
  const water = await given.product(supplier);
  const juice = await given.product(supplier, { name: 'Apple juice' });
  await given.product(supplier, { name: 'Never ordered' });
  for (const qty of [2, 4, 30])
    await given.order(outlet, supplier, [
      { productId: water.id, qty },
      { productId: juice.id, qty: 6 },
    ]);
  const page = await openApp(outlet);

  await page.getByRole('button', { name: 'Usual items from Harbour Drinks' }).click();
  await expect(page.getByText('Usually 4')).toBeVisible();
  await expect(page.getByText('Never ordered')).toBeHidden();
  await page.getByRole('button', { name: 'Add Apple juice to cart' }).click();
  await page.getByRole('button', { name: 'Increase Quantity of Apple juice' }).click();
  await page.getByRole('button', { name: 'Add all at the usual quantity' }).click();

  const cart = page.getByRole('dialog');
  await expect(cart.getByRole('textbox', { name: 'Quantity of Sparkling water' })).toHaveValue('4');
  await expect(cart.getByRole('textbox', { name: 'Quantity of Apple juice' })).toHaveValue('7');
  await cart.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Open cart: 2 products, £110.00' })).toBeVisible();
});

test("a supplier enters a phoned-in order at the outlet's discount, and is told of a price that rose meanwhile", async ({
  given,
  openApp,
}) => {
  const { supplier, outlet } = await given.linkedPair();
  const water = await given.product(supplier);
  await given.discount(supplier, outlet, { productIds: [water.id], discountPct: 10 });
  const page = await openApp(supplier);

  await page.getByRole('button', { name: 'Enter an order' }).click();
  await page.getByRole('button', { name: /Corner Shop/ }).click();
  await page.getByRole('textbox', { name: 'Quantity of Sparkling water' }).fill('5');
  await page.getByRole('button', { name: 'Review 1 product, £45.00' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Back door');
  await supplier.api.patch(`/products/${water.id}`, { price: '12.00' });
  await page.getByRole('button', { name: 'Place order' }).click();
  await expect(page.getByText('The total was £45.00 and is now £54.00.')).toBeVisible();
  await page.getByRole('button', { name: 'Accept changes and place order' }).click();

  await expect(page.getByRole('heading', { name: /^Order \S*\d/ })).toBeVisible();
  await expect(page.getByText('Back door')).toBeVisible();
  expect(await outlet.api.list('/orders')).toMatchObject([{ total: '54.00', status: 'submitted' }]);
});
