import { expect, test } from './support/fixtures';
import { answer, cards, move, placedOrder, steps } from './support/orderScreens';

test("acceptance check 3: the outlet cancels a submitted order, and the supplier's list shows it", async ({
  given,
  openApp,
}) => {
  const { supplier, outlet } = await placedOrder(given);
  const [shop, desk] = await Promise.all([openApp(outlet, '/orders'), openApp(supplier, '/orders')]);
  await expect(cards(desk)).toHaveAccessibleName(/Corner Shop, Submitted, £30\.00/);
  await expect(desk.getByRole('radio', { name: 'Submitted (1)' })).toBeVisible();

  await cards(shop).click();
  await move(shop, 'Cancel order', 'Cancel order');
  await expect(steps(shop)).toHaveText([/Submitted/, /Cancelled.*Sam Carter, Corner Shop/]);
  await expect(shop.getByRole('button', { name: 'Cancel order' })).toHaveCount(0);

  await expect(desk.getByText('No open orders')).toBeVisible();
  await desk.getByRole('tab', { name: 'History' }).click();
  await expect(cards(desk)).toHaveAccessibleName(/Corner Shop, Cancelled/);
});

test('acceptance check 4: rejecting needs a reason, which the outlet sees', async ({ given, openApp }) => {
  const { supplier, outlet, order } = await placedOrder(given);
  const [shop, desk] = await Promise.all([openApp(outlet, `/order/${order.id}`), openApp(supplier, '/orders')]);
  await expect(shop.getByText('Use the back door')).toBeVisible();

  await move(desk, 'Reject', 'Reject order');
  await expect(desk.getByText('This field is required.')).toBeVisible();
  expect(await supplier.api.get(`/orders/${order.id}`)).toMatchObject({ status: 'submitted' });

  await desk.getByRole('textbox', { name: 'Reason' }).fill('Out of stock until March');
  await answer(desk, 'Not now');
  await move(desk, 'Reject', 'Reject order');
  await expect(steps(shop)).toHaveText([/Submitted/, /Rejected.*Reason: Out of stock until March/]);
});

test('staff filter by outlet and take an order to delivered, without the actions of an admin', async ({
  given,
  openApp,
}) => {
  const { supplier, order, lines } = await placedOrder(given);
  const kiosk = await given.outlet({ name: 'Station Kiosk' });
  await given.link(supplier, kiosk);
  const desk = await openApp(await given.member(supplier, 'staff', { name: 'Tom Reyes' }), '/orders?status=submitted');
  await desk.setViewportSize({ width: 1280, height: 800 });
  await expect(cards(desk)).toHaveCount(1);
  await given.order(kiosk, supplier, lines);
  await expect(cards(desk)).toHaveCount(2);

  await desk.getByRole('searchbox').fill('kiosk');
  await expect(cards(desk)).toHaveText([/Station Kiosk/]);
  await desk.getByRole('button', { name: 'Filter by outlet' }).click();
  await desk.getByRole('radio', { name: 'Corner Shop' }).click();
  await expect(desk.getByText('Nothing matches')).toBeVisible();
  await desk.getByRole('button', { name: 'Clear search' }).click();
  await expect(cards(desk)).toHaveText([/Corner Shop/]);

  await cards(desk).click();
  await expect(desk.getByText('3 × £10.00 / case')).toBeVisible();
  await move(desk, 'Confirm', 'Confirm order');
  await expect(cards(desk)).toHaveCount(0);
  await expect(steps(desk).nth(1)).toHaveText(/Confirmed.*Tom Reyes/);
  await expect(desk.getByRole('button', { name: 'Call off this order' })).toBeHidden();
  await move(desk, 'Mark as shipping', 'Yes, shipping');
  await move(desk, 'Mark as delivered', 'Yes, delivered');
  await expect(steps(desk).last()).toHaveText(/Delivered.*Tom Reyes, Harbour Drinks/);
  await expect(desk.getByRole('button', { name: 'Correct the delivery time' })).toBeHidden();
  expect(await supplier.api.get(`/orders/${order.id}`)).toMatchObject({ status: 'delivered' });
});

test('a lost connection offers a retry, and a refusal reloads what was out of date', async ({ given, openApp }) => {
  const { supplier, outlet, order } = await placedOrder(given);
  const shop = await openApp(outlet);
  // With no live updates, only the refusal can bring the new status.
  await shop.routeWebSocket(/socket\.io/, () => {});
  await shop.goto(`/app/order/${order.id}`);
  await shop.route('**/orders/*/status', (route) => route.abort(), { times: 1 });
  await shop.getByRole('button', { name: 'Cancel order, order' }).click();
  await supplier.api.patch(`/orders/${order.id}/status`, { status: 'confirmed' });

  await answer(shop, 'Cancel order');
  await shop.getByRole('button', { name: 'Retry' }).click();
  await expect(shop.getByText('This order has moved on')).toBeVisible();
  await expect(steps(shop).nth(1)).toHaveText(/Confirmed.*Priya Nair/);
  await expect(shop.getByRole('button', { name: 'Cancel order' })).toHaveCount(0);

  await shop.getByRole('button', { name: /^Order again/ }).click();
  await expect(shop.getByRole('button', { name: 'Place order' })).toBeEnabled();
  await supplier.api.patch(`/organizations/${supplier.organization.id}`, { minOrderTotal: '50.00' });
  await answer(shop, 'Place order');
  await expect(shop.getByText('Add £20.00 more to reach the minimum order of £50.00.')).toBeVisible();
});

test('a long order draws only the lines in view, and can be searched', async ({ given, openApp }) => {
  const { supplier, outlet } = await given.linkedPair();
  const products = await Promise.all(
    Array.from({ length: 100 }, (_, n) => given.product(supplier, { name: `Tea ${n + 100}`, sku: `T${n + 100}` })),
  );
  const order = await given.order(
    outlet,
    supplier,
    products.map(({ id }) => ({ productId: id, qty: 1 })),
  );
  const desk = await openApp(supplier, `/order/${order.id}`);
  const rows = desk.getByText(/^Tea \d+$/);
  await expect(desk.getByText('£1,000.00')).toBeVisible();
  await expect(rows.first()).toBeAttached();
  expect(await rows.count()).toBeLessThan(40);

  await desk.getByRole('searchbox').fill('t199');
  await expect(rows).toHaveText(['Tea 199']);
});
