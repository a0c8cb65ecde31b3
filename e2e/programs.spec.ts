import type { Order } from '@sro/domain/orders/schemas';
import type { Program } from '@sro/domain/programs/schemas';
import { expect, test } from './support/fixtures';

test('a supplier runs an accumulation program, and both sides follow the progress', async ({ given, openApp }) => {
  const { supplier, outlet } = await given.linkedPair();
  const product = await given.product(supplier);
  const [desk, shop] = await Promise.all([openApp(supplier, '/programs'), openApp(outlet, '/programs')]);

  await desk.getByRole('button', { name: 'Create a program' }).click();
  await desk.getByRole('textbox', { name: 'Title' }).fill('Summer water');
  await desk.getByText('Promotion', { exact: true }).click();
  await desk.getByRole('radio', { name: 'Accumulation' }).click();
  await desk.getByRole('textbox', { name: 'Discount (%)' }).fill('12,5');
  await desk.getByRole('textbox', { name: 'Target (units)' }).fill('100');
  await desk.getByRole('textbox', { name: 'Reward' }).fill('A counter fridge');
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByRole('alert').filter({ hasText: /product/ })).toBeVisible();
  await desk.getByRole('button', { name: 'Choose products' }).click();
  await desk.getByRole('checkbox', { name: /^Sparkling water/ }).click();
  await desk.getByRole('button', { name: 'Done (1 chosen)' }).click();
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByText('No registrations yet')).toBeVisible();

  await shop.getByRole('button', { name: /Summer water/ }).click();
  await expect(shop.getByText('A counter fridge')).toBeVisible();
  await shop.getByRole('button', { name: 'Register' }).click();
  await desk.getByRole('button', { name: 'Reject Corner Shop' }).click();
  await expect(shop.getByText('Harbour Drinks did not accept your registration.')).toBeVisible();
  await desk.getByRole('button', { name: 'Approve Corner Shop' }).click();
  await expect(shop.getByText('You are in this program.')).toBeVisible();

  const order = await given.order(outlet, supplier, [{ productId: product.id, qty: 40 }]);
  expect(order.discount).toBe('50.00');
  for (const status of ['confirmed', 'shipping', 'delivered']) {
    await supplier.api.patch<Order>(`/orders/${order.id}/status`, { status });
  }
  await expect(shop.getByText('40 of 100 delivered')).toBeVisible();
  await expect(desk.getByText('40 of 100 delivered')).toBeVisible();

  await desk.getByRole('button', { name: 'Edit program' }).click();
  await desk.getByRole('textbox', { name: 'Target (units)' }).fill('80');
  const [program] = await supplier.api.list<Program>('/programs');
  await supplier.api.patch(`/programs/${program!.id}`, { rewardText: 'A parasol' });
  await expect(desk.getByRole('textbox', { name: 'Reward' })).toHaveValue('A parasol');
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByText('40 of 80 delivered')).toBeVisible();
  await expect(shop.getByText('40 of 80 delivered')).toBeVisible();
});

test('acceptance check 6: Register is disabled for a program whose end date has passed', async ({ given, openApp }) => {
  const { supplier, outlet } = await given.linkedPair();
  const terms = { type: 'reward', title: 'Last winter', body: '', status: 'active', productIds: [] };
  await supplier.api.post('/programs', { ...terms, title: 'This year', start: '2020-01-01', end: '2999-12-31' });
  await supplier.api.post('/programs', { ...terms, start: '2020-01-01', end: '2020-01-31' });
  const shop = await openApp(outlet, '/programs');
  await expect(shop.getByRole('button', { name: /This year|Last winter/ })).toHaveText([/This year/, /Last winter/]);

  await shop.getByRole('button', { name: /Last winter/ }).click();
  await expect(shop.getByRole('button', { name: 'Register' })).toBeDisabled();
  await expect(shop.getByText('This program has ended, so registration is closed.')).toBeVisible();
});
