import type { Order } from '@sro/domain/orders/schemas';
import { expect, test } from './support/fixtures';
import { answer, cards, move, placedOrder, steps } from './support/orderScreens';
import { pickDay } from './support/pickDay';

test('100 orders are confirmed in 4 taps, with a result for each, then shipped and delivered', async ({
  given,
  openApp,
}) => {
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

  for (const step of ['Ship 99', 'Deliver 99']) {
    await desk.getByRole('button', { name: step }).click();
    await answer(desk, step);
    await desk.getByRole('dialog', { name: '99 of 99 orders done' }).getByRole('button', { name: 'Done' }).click();
  }
  await expect(desk.getByText('No open orders')).toBeVisible();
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
  const before = await supplier.api.get<Order>(`/orders/${order.id}`);
  await pickDay(desk, 'Day of delivery', before.orderDate);
  await answer(desk, 'Save');
  await expect(desk.getByRole('dialog')).toBeHidden();
  expect((await supplier.api.get<Order>(`/orders/${order.id}`)).deliveredAt).not.toBe(before.deliveredAt);
});

test('Tab walks a long list in order, and a batch needs no mouse', async ({ given, openApp }) => {
  const { supplier, outlet, order, lines } = await placedOrder(given);
  const other = await given.outlet({ name: 'Alder Stores' });
  const { id: linkId } = await given.link(supplier, other);
  await supplier.api.post('/ledger', { linkId, kind: 'invoice', amount: '80', ref: 'A', dueDate: '2020-01-01' });
  await Promise.all(Array.from({ length: 14 }, () => given.order(outlet, supplier, lines)));
  await given.order(other, supplier, lines);
  const desk = await openApp(supplier, '/orders');
  await desk.setViewportSize({ width: 1280, height: 800 });
  const button = (name: string) => desk.getByRole('button', { name });
  const card = (index: number) => button(`Order ${Number(order.number) + index},`);

  await button('Newest first').press('Enter');
  await expect(desk.getByRole('heading', { level: 2 })).toContainText(['Alder Stores', 'Corner Shop']);
  await expect(card(15)).toContainText('£80.00 overdue');
  await card(15).focus();
  for (let index = 0; index < 12; index++) {
    await expect(card(index)).toBeAttached();
    await desk.keyboard.press('Tab');
    await expect(card(index)).toBeFocused();
  }

  await desk.getByRole('searchbox').fill('alder');
  await desk.getByRole('radio', { name: 'Submitted (1)' }).press('Space');
  await expect(desk.getByRole('radio', { name: 'Submitted (1)' })).toBeChecked();
  await button('Select orders').press('Enter');
  await expect(desk.getByText('0 selected')).toBeVisible();
  for (const key of ['Tab', 'Enter']) await desk.keyboard.press(key);
  await button('Confirm 1').press('Enter');
  await expect(desk.getByRole('dialog')).toContainText('Orders from outlets with overdue debt: 1.');
  await desk.keyboard.press('Enter');
  await expect(desk.getByRole('dialog', { name: '1 of 1 order done' })).toBeFocused();
  await desk.keyboard.press('Enter');
  await expect(button('Ship 1')).toBeFocused();

  await desk.getByRole('tab', { name: 'Home' }).press('Enter');
  await button('To ship: 1').press('Enter');
  await expect(desk.getByRole('searchbox')).toHaveValue('');
});

test('a desk works by keyboard, calls an order off and filters by date', async ({ given, openApp }) => {
  const { supplier, outlet, order: older, lines } = await placedOrder(given);
  const order = await given.order(outlet, supplier, lines);
  const desk = await openApp(supplier, '/orders');
  await desk.setViewportSize({ width: 1280, height: 800 });
  await expect(desk.getByText('Choose an order')).toBeVisible();
  await expect(cards(desk)).toHaveCount(2);

  for (const key of 'jjr') await desk.keyboard.press(key);
  await expect(desk.getByRole('dialog', { name: `Reject order ${older.number}?` })).toBeVisible();
  await desk.keyboard.press('Escape');
  await expect(desk.getByRole('dialog')).toBeHidden();
  for (const key of 'kx') await desk.keyboard.press(key);
  await expect(desk.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    new RegExp(`^Order ${order.number},`),
  );
  await desk.keyboard.press('n');
  await expect(desk.getByRole('dialog', { name: `Confirm order ${order.number}?` })).toBeFocused();
  await desk.keyboard.press('Enter');

  await expect(desk.getByRole('button', { name: 'Ship 1' })).toBeVisible();
  await desk.getByRole('button', { name: 'Call off this order' }).click();
  await desk.getByRole('textbox', { name: 'Reason' }).pressSequentially('Van broken');
  await answer(desk, 'Call off');
  await expect(steps(desk).last()).toHaveText(/Cancelled.*Harbour Drinks.*Van broken/);

  await desk.getByRole('button', { name: 'Stop selecting' }).click();
  await desk.getByRole('button', { name: 'Filter by date' }).click();
  await pickDay(desk, 'To', '2020-01-31');
  await expect(desk.getByText('Nothing matches')).toBeVisible();
  await answer(desk, 'Clear To');
  await pickDay(desk, 'From', '2020-01-31');
  await answer(desk, 'Done');
  await expect(cards(desk)).toHaveText([/Cancelled/, /Submitted/]);
});
