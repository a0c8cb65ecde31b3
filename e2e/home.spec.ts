import { expect, test } from './support/fixtures';

test('acceptance check 1: an outlet with no links is asked to link a supplier', async ({ given, openApp }) => {
  const [supplier, outlet] = await Promise.all([given.supplier(), given.outlet()]);
  const page = await openApp(outlet);
  const prompt = page.getByRole('heading', { name: 'Link a supplier to see news' });
  await expect(prompt).toBeVisible();

  await page.getByRole('button', { name: 'Enter an invite code' }).click();
  await expect(page.getByRole('textbox', { name: /invite code/i })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();

  await given.link(supplier, outlet);
  await expect(prompt).toBeHidden();
  await page.getByRole('button', { name: 'Order from Harbour Drinks' }).click();
  await expect(page.getByRole('tab', { name: 'Catalogue' })).toHaveAttribute('aria-selected', 'true');
});

test("a supplier's Home goes from first steps to figures that open their orders", async ({ given, openApp }) => {
  const [supplier, outlet] = await Promise.all([given.supplier(), given.outlet()]);
  const page = await openApp(supplier);
  const steps = page.getByRole('heading', { name: 'Get ready for orders' });
  await expect(steps).toBeVisible();

  await given.link(supplier, outlet);
  const lines = [{ productId: (await given.product(supplier)).id, qty: 3 }];
  const waiting = await given.order(outlet, supplier, lines);
  const confirmed = await given.order(outlet, supplier, lines);
  await supplier.api.patch(`/orders/${confirmed.id}/status`, { status: 'confirmed' });
  await expect(steps).toBeHidden();

  const card = (order: { number: string }) =>
    page.getByRole('button', { name: new RegExp(`${order.number}.*30\\.00`) });
  await page.getByRole('button', { name: 'To ship: 1' }).click();
  await expect(card(confirmed)).toBeVisible();
  await expect(card(waiting)).toBeHidden();

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'New orders today: 2' }).click();
  await expect(card(confirmed)).toBeVisible();
  await expect(card(waiting)).toBeVisible();
});

test("the other side's screens lead Home, and signing out leads to Sign-in", async ({ given, openApp }) => {
  const page = await openApp(await given.outlet(), '/staff');
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await page.goto('/app/products');
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Products' })).toBeHidden();

  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/sign-in$/);
  await page.goto('/app/orders');
  await expect(page).toHaveURL(/sign-in$/);
});

test("a supplier's Home counts registrations, stock reports and issues, and opens each", async ({ given, openApp }) => {
  const { supplier, outlet } = await given.linkedPair();
  const supplierId = supplier.organization.id;
  const productId = (await given.product(supplier)).id;
  const terms = { type: 'reward', title: 'Hamper', body: '', start: '2020-01-01', end: '2999-01-01', productIds: [] };
  const program = await supplier.api.post<{ id: string }>('/programs', { ...terms, status: 'active' });
  await outlet.api.post(`/programs/${program.id}/registrations`, {});
  await outlet.api.post('/stock-reports', { supplierId, lines: [{ productId, qtyOnHand: 4 }] });
  await outlet.api.post('/issues', { supplierId, subject: 'Dented cans' });
  const page = await openApp(supplier);
  const button = (name: string | RegExp) => page.getByRole('button', { name });

  await button('Pending registrations: 1').click();
  await button(/^Approve.*Corner Shop/).click();
  await expect(page.getByText('No registrations are waiting')).toBeVisible();
  await page.goBack();
  await expect(button('Pending registrations: 0')).toBeVisible();
  await button('Stock reports, last 7 days: 1').click();
  await expect(button(/^Corner Shop/)).toBeVisible();
  await page.goBack();
  await button('Open issues: 1').click();
  await expect(button(/Dented cans/)).toBeVisible();
});
