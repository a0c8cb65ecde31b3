import { expect, test } from './support/fixtures';
import { answer, cards, move, placedOrder, steps } from './support/orderScreens';

test('100 orders are confirmed in 4 taps, with a result for each', async ({ given, openApp }) => {
  const { supplier, outlet, order, lines } = await placedOrder(given);
  await Promise.all(Array.from({ length: 99 }, () => given.order(outlet, supplier, lines)));
  const desk = await openApp(supplier, '/orders');

  await desk.getByRole('button', { name: 'Select orders' }).click();
  await desk.getByRole('button', { name: 'Select all' }).click();
  await desk.getByRole('button', { name: 'Confirm 100' }).click();
  await outlet.api.patch(`/orders/${order.id}/status`, { status: 'cancelled' });
  await answer(desk, 'Confirm 100');

  const results = desk.getByRole('dialog', { name: '99 of 100 orders done' });
  await expect(results).toContainText(`No. ${order.number} · Corner ShopThis order has moved on`);
  expect(await supplier.api.get('/orders/counts')).toMatchObject({ submitted: 0, confirmed: 99 });
  await answer(desk, 'Done');
  await expect(desk.getByRole('button', { name: 'Ship 99' })).toBeVisible();
});

test('the outlet sees a short confirmation and a short delivery on the line', async ({ given, openApp }) => {
  const { supplier, outlet, order } = await placedOrder(given);
  const route = `/order/${order.id}`;
  const [shop, desk] = await Promise.all([openApp(outlet, route), openApp(supplier, route)]);

  await move(desk, 'Confirm', 'Lower quantities');
  await answer(desk, 'Decrease Quantity of Sparkling water');
  await answer(desk, 'Close');
  await answer(desk, 'Confirm order');
  await expect(desk.getByText('New total: £20.00')).toBeVisible();
  await answer(desk, 'Confirm order');
  await expect(desk.getByText('This field is required.')).toBeVisible();
  await desk.getByRole('textbox', { name: 'Reason' }).fill('Low stock');
  await answer(desk, 'Confirm order');
  await expect(shop.getByText('2 of 3 confirmed: Low stock')).toBeVisible();

  await move(desk, 'Mark as shipping', 'Yes, shipping');
  await move(desk, 'Mark as delivered', 'Lower quantities');
  await desk.getByRole('textbox', { name: 'Quantity of Sparkling water' }).fill('0');
  await desk.getByRole('textbox', { name: 'Reason' }).fill('Broken');
  await answer(desk, 'Yes, delivered');
  await expect(desk.getByText('At least one line must keep a quantity.')).toBeVisible();
  await answer(desk, 'Increase Quantity of Sparkling water');
  await answer(desk, 'Yes, delivered');
  await expect(shop.getByText('1 of 2 delivered: Broken')).toBeVisible();
  expect(await outlet.api.get(`/orders/${order.id}`)).toMatchObject({ total: '10.00', orderedTotal: '30.00' });

  await desk.getByRole('button', { name: 'Correct the delivery time' }).click();
  await expect(desk.getByText('Time of delivery')).toBeVisible();
  await answer(desk, 'Clear Day of delivery');
  await expect(desk.getByText('Time of delivery')).toBeHidden();
  await answer(desk, 'Save');
  await expect(desk.getByText('This field is required.')).toBeVisible();
});

test('a desk works by keyboard, calls an order off and filters by date', async ({ given, openApp }) => {
  const { supplier, order } = await placedOrder(given);
  const desk = await openApp(supplier, '/orders');
  await desk.setViewportSize({ width: 1280, height: 800 });
  await expect(desk.getByText('Choose an order')).toBeVisible();
  await expect(cards(desk)).toHaveCount(1);

  await desk.keyboard.press('j');
  await expect(steps(desk).first()).toBeVisible();
  await desk.keyboard.press('n');
  await expect(desk.getByRole('dialog', { name: `Confirm order ${order.number}?` })).toBeFocused();
  await desk.keyboard.press('Enter');

  await desk.getByRole('button', { name: 'Call off this order' }).click();
  await desk.getByRole('textbox', { name: 'Reason' }).pressSequentially('Van broken');
  await answer(desk, 'Call off');
  await expect(steps(desk).last()).toHaveText(/Cancelled.*Harbour Drinks.*Van broken/);

  await desk.goto('/app/orders?to=2020-01-31');
  await expect(desk.getByText('Nothing matches')).toBeVisible();
  await desk.goto('/app/orders?from=2020-01-31');
  await expect(cards(desk)).toHaveAccessibleName(/Cancelled/);
});
