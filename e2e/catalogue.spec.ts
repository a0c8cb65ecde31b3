import type { Category } from '@sro/domain/categories/schemas';
import type { Order } from '@sro/domain/orders/schemas';
import type { Product } from '@sro/domain/products/schemas';
import type { Program, ProgramRegistration } from '@sro/domain/programs/schemas';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('a supplier publishes a product at a typed price, then edits, archives and restores it', async ({
  given,
  openApp,
}) => {
  const supplier = await given.supplier();
  await given.product(supplier, { sku: '17' });
  const page = await openApp(supplier, '/products');
  const stored = async () => (await supplier.api.list<Product>('/products', { q: 'tea' }))[0];

  await button(page, 'New product').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from gallery').click();
  const photo = sharp({ create: { width: 40, height: 40, channels: 3, background: 'teal' } });
  await (await chooser).setFiles({ name: 'tea.png', mimeType: 'image/png', buffer: await photo.png().toBuffer() });
  await field(page, 'Name').fill('Green tea');
  await field(page, 'Price (GBP)').fill('12.500');
  await button(page, 'Save product').click();
  await expect(page.getByText('This can be read in two ways.')).toBeVisible();
  await expect(page.getByText('This field is required.')).toHaveCount(2);

  await field(page, 'SKU').fill('17');
  await field(page, 'Unit').fill('box');
  await field(page, 'Price (GBP)').fill('1.234,56');
  await button(page, 'Category: No category').click();
  await button(page, 'New category').click();
  await field(page, 'Category name').fill('Hot drinks');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save product').click();
  await expect(page.getByText('Another product has this SKU.')).toBeVisible();
  await field(page, 'SKU').fill('0017');
  await button(page, 'Save product').click();
  await expect(button(page, /Green tea/)).toContainText('£1,234.56 / box · 0017');
  await page.getByRole('radio', { name: 'Hot drinks' }).click();
  await expect(page.getByText('1 product', { exact: true })).toBeVisible();

  await button(page, /Green tea/).click();
  await field(page, 'Price (GBP)').fill('2,4');
  // A colleague saves while this save is on its way.
  const { id } = (await stored())!;
  await page.route(`**/products/${id}`, async (route) => {
    if (route.request().method() === 'PATCH' && (await stored())?.unit !== 'tin') {
      await supplier.api.patch(`/products/${id}`, { unit: 'tin', price: '3.00' });
    }
    await route.fallback();
  });
  await button(page, 'Save product').click();
  await expect(page.getByText('Someone else changed this to “3.00”.')).toBeVisible();
  await expect(field(page, 'Unit')).toHaveValue('tin');
  expect((await stored())?.price).toBe('3.00');
  await button(page, 'Save product').click();
  await expect(button(page, /Green tea/)).toContainText('£2.40 / tin');
  expect((await stored())?.imageUrls).toHaveLength(1);

  await button(page, /Green tea/).click();
  await button(page, 'Archive product').click();
  await button(page, 'Archive').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await button(page, 'On sale').click();
  await page.getByRole('radio', { name: 'Archived' }).click();
  await button(page, /Green tea/).click();
  await button(page, 'Restore').click();
  await expect(button(page, 'Archive product')).toBeVisible();

  await supplier.api.post('/categories', { name: 'Snacks' });
  await page.goto('/app/categories');
  await button(page, 'Move Snacks up').click();
  await expect(button(page, 'Move Hot drinks up')).toBeEnabled();
  await button(page, 'Rename Snacks').click();
  await field(page, 'Category name').fill('Crisps');
  await button(page, 'Save').click();
  await expect(button(page, 'Move Crisps up')).toBeDisabled();
  await button(page, 'Delete Hot drinks').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Rename Hot drinks')).toBeHidden();
  expect(await stored()).toMatchObject({ categoryId: null, archived: false });
});

test('acceptance check 5: an order keeps its price when the supplier changes it', async ({ given, openApp }) => {
  const { supplier, outlet } = await given.linkedPair();
  const dairy = await supplier.api.post<Category>('/categories', { name: 'Dairy' });
  await given.product(supplier, {
    name: 'Sữa tươi',
    unit: 'carton',
    price: '1.25',
    orderMultiple: 24,
    categoryId: dairy.id,
  });
  await given.product(supplier, { name: 'Đường', unit: 'bag', price: '10.00', description: 'Fine cane sugar.' });
  const [shop, desk] = await Promise.all([openApp(outlet, '/catalogue'), openApp(supplier, '/products')]);

  await shop.getByRole('radio', { name: 'Dairy' }).click();
  await expect(button(shop, /^Đường/)).toBeHidden();
  await button(shop, 'Add Sữa tươi to cart').click();
  await button(shop, 'Increase Quantity of Sữa tươi').click();
  await expect(field(shop, 'Quantity of Sữa tươi')).toHaveValue('48');
  await field(shop, 'Quantity of Sữa tươi').fill('50');
  await shop.getByRole('radio', { name: 'All' }).click();
  await expect(field(shop, 'Quantity of Sữa tươi')).toHaveValue('72');

  await shop.getByRole('searchbox').fill('duong');
  await expect(button(shop, /^Sữa/)).toBeHidden();
  await button(shop, /^Đường/).click();
  await expect(shop.getByText('Fine cane sugar.')).toBeVisible();
  await field(shop, 'Quantity of Đường').fill('3');
  await button(shop, 'Add to cart').click();
  await button(shop, 'Open cart: 2 products, £120.00').click();
  await field(shop, 'Note for the supplier').pressSequentially('Back door');
  await button(shop, 'Place order').click();
  await expect(shop).toHaveURL(/\/order\//);

  await button(desk, /Đường/).click();
  await field(desk, 'Price (GBP)').fill('12');
  await button(desk, 'Save product').click();
  await expect(button(desk, /Đường/)).toContainText('£12.00');

  await shop.reload();
  await expect(shop.getByText('Back door')).toBeVisible();
  await expect(shop.getByText('£10.00')).toBeVisible();
  await expect(shop.getByText('£12.00')).toBeHidden();
});

test('each cart outlasts a restart, shows what the supplier changed, and makes one order', async ({
  given,
  openApp,
}) => {
  const { supplier, outlet } = await given.linkedPair();
  const other = await given.supplier({ name: 'Valley Bakery' });
  await given.link(other, outlet);
  await given.product(other, { name: 'Rye loaf', price: '3.00' });
  const water = await given.product(supplier, { name: 'Water', price: '10.00' });
  const cola = await given.product(supplier, { name: 'Cola', price: '5.00' });
  const page = await openApp(outlet, `/catalogue?supplierId=${other.organization.id}`);

  await button(page, 'Add Rye loaf to cart').click();
  await button(page, 'Supplier: Valley Bakery').click();
  await page.getByRole('radio', { name: /Harbour Drinks/ }).click();
  await button(page, 'Add Water to cart').click();
  await button(page, 'Add Cola to cart').click();
  await supplier.api.patch(`/products/${water.id}`, { price: '11.00' });
  await supplier.api.patch(`/products/${cola.id}`, { archived: true });
  await expect(button(page, /^Water/)).toContainText('£11.00');
  await page.reload();

  await button(page, 'Open cart: 2 products, £15.00').click();
  await button(page, 'Requested delivery date: Any day').click();
  await page
    .getByTestId(/^react-native-paper-dates-day-/)
    .and(page.locator(':enabled'))
    .first()
    .click();
  await button(page, 'Place order').click();
  await expect(page.getByText('The total was £15.00 and is now £11.00.')).toBeVisible();
  await expect(page.getByText('Was £10.00', { exact: true })).toBeVisible();
  await expect(page.getByText('No longer sold')).toBeVisible();

  const loseReply: Parameters<Page['route']>[1] = (route) => route.fetch().then(() => route.abort());
  await page.route((url) => url.pathname === '/orders', loseReply, { times: 1 });
  await button(page, 'Accept changes and place order').click();
  await expect(page.getByText(/^Order .+ placed with Harbour Drinks$/)).toBeVisible();
  expect(await outlet.api.list<Order>('/orders')).toMatchObject([
    { total: '11.00', requestedDate: expect.any(String) },
  ]);

  await page.goto(`/app/catalogue?supplierId=${other.organization.id}`);
  await expect(button(page, 'Open cart: 1 product, £3.00')).toBeVisible();
});

test('acceptance check 2: an approved 10% program takes 3.00 off three at 10.00', async ({ given, openApp }) => {
  const { supplier, outlet } = await given.linkedPair();
  const water = await given.product(supplier, { name: 'Water', price: '10.00' });
  await supplier.api.patch(`/organizations/${supplier.organization.id}`, { minOrderTotal: '20.00' });
  const program = await supplier.api.post<Program>('/programs', {
    type: 'promotion',
    title: 'Summer water',
    body: '',
    start: '2020-01-01',
    end: '2099-12-31',
    status: 'active',
    productIds: [water.id],
    discountPct: 10,
  });
  const registration = await outlet.api.post<ProgramRegistration>(`/programs/${program.id}/registrations`, {});
  const page = await openApp(outlet, '/catalogue');

  await expect(button(page, /^Water/)).toContainText('Promo');
  await supplier.api.patch(`/registrations/${registration.id}`, { status: 'approved' });
  await expect(button(page, /^Water/)).toContainText('10% off');
  await button(page, /^Water/).click();
  await expect(button(page, /^Summer water/)).toContainText('You get 10% off');
  await button(page, 'Add to cart').click();
  await button(page, 'Open cart: 1 product, £9.00').click();
  const cart = page.getByRole('dialog');
  await expect(cart).toContainText('Add £11.00 more to reach the minimum order of £20.00.');
  await expect(button(page, 'Place order')).toBeDisabled();
  await cart.getByRole('textbox', { name: 'Quantity of Water' }).fill('3');
  await expect(cart).toContainText(/Subtotal£30\.00Discount£3\.00Total£27\.00/);
  await button(page, 'Place order').click();
  await expect(page).toHaveURL(/\/order\//);
  expect(await outlet.api.list<Order>('/orders')).toMatchObject([
    { status: 'submitted', discount: '3.00', total: '27.00' },
  ]);
});

test('a long catalogue keeps its place, and draws only its rows in view, under an opened product', async ({
  given,
  openApp,
}) => {
  const { supplier, outlet } = await given.linkedPair();
  const product = (n: number) => ({ externalId: `${n}`, sku: `${n}`, name: `Item ${n}`, unit: 'box', price: '1.00' });
  await supplier.api.post('/products/batch', { items: Array.from({ length: 100 }, (_, n) => product(100 + n)) });
  const page = await openApp(outlet, '/catalogue');
  await button(page, /^Item 101/).hover();
  await page.mouse.wheel(0, 3000);
  await button(page, /^Item 128/).click();

  await button(page, 'Increase Quantity of Item 128').click();
  expect(await page.getByLabel(/^Add Item/).count()).toBeLessThan(20);
  await button(page, 'Add to cart').click();
  await expect(button(page, /^Item 128/)).toBeInViewport();
});
