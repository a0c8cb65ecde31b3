import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { savedOnDevice } from './support/savedOnDevice';
import { signalSwitch } from './support/signalSwitch';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const figure = (page: Page, name: string) => page.getByRole('group', { name });

// West of Greenwich, a due date that was read as a UTC time would show a day early.
test.use({ timezoneId: 'America/Sao_Paulo' });

test('acceptance check 9: debt shows a balance of 400 with 200 overdue, offline too', async ({ given, openApp }) => {
  const { supplier, outlet } = await given.linkedPair();
  const [link] = await supplier.api.list<{ id: string }>('/links');
  for (const entry of [
    { kind: 'invoice', amount: '500', ref: 'INV-1', dueDate: '2999-01-01' },
    { kind: 'invoice', amount: '200', ref: 'INV-2', dueDate: '2020-11-20' },
    { kind: 'payment', amount: '300', ref: 'PAY-1' },
  ]) {
    await supplier.api.post('/ledger', { ...entry, linkId: link?.id });
  }
  const page = await openApp(outlet);
  await page.getByRole('tab', { name: 'Menu' }).click();
  await button(page, 'Debt').click();
  await expect(figure(page, 'Balance: £400.00')).toBeVisible();
  await expect(figure(page, 'Overdue: £200.00')).toBeVisible();
  await expect(page.getByText('£300.00 to INV-1')).toBeVisible();
  await expect(page.getByText(/Due (20 Nov|Nov 20,) 2020/)).toBeVisible();

  await savedOnDevice(page, 'allLinks(undefined)/time', `ledger({"linkId":"${link?.id}"})/time`);
  (await signalSwitch(page)).isOn = false;
  await page.reload();
  await expect(figure(page, 'Balance: £400.00')).toBeVisible();
  await expect(page.getByText('Still owes £200.00')).toHaveCount(2);
  await expect(page.getByText(/^Last updated/).filter({ visible: true })).toBeVisible();
});

test("an admin goes from an order's overdue warning to the ledger, posts and reverses", async ({ given, openApp }) => {
  const { supplier, outlet } = await given.linkedPair();
  const [link] = await supplier.api.list<{ id: string }>('/links');
  const invoice = { linkId: link?.id, kind: 'invoice', amount: '80' };
  await supplier.api.post('/ledger', { ...invoice, ref: 'INV-1', dueDate: '2020-01-01' });
  await supplier.api.post('/ledger', { ...invoice, ref: 'INV-2' });
  const order = await given.order(outlet, supplier, [{ productId: (await given.product(supplier)).id, qty: 1 }]);
  const page = await openApp(supplier, `/order/${order.id}`);
  await expect(page.getByText('This outlet has £80.00 overdue.')).toBeVisible();
  await button(page, 'Open ledger').click();

  await button(page, 'Post an entry').click();
  await page.getByRole('radio', { name: 'Payment' }).click();
  await button(page, 'Post').click();
  await expect(page.getByText('This field is required.')).toHaveCount(2);
  await page.getByRole('textbox', { name: 'Amount (GBP)' }).fill('30,5');
  await page.getByRole('textbox', { name: 'Reference' }).fill('Cash');
  await button(page, /^Invoice to settle/).click();
  await page.getByRole('radio', { name: /INV-2.*Still owes £80\.00/ }).click();
  await button(page, 'Post').click();
  await expect(page.getByText('£30.50 to INV-2')).toBeVisible();

  await button(page, 'Reverse INV-1').click();
  await button(page, 'Reverse').click();
  await expect(figure(page, 'Balance: £49.50')).toBeVisible();
  await expect(figure(page, 'Overdue: £0.00')).toBeVisible();
  await page.goto('/app/ledger');
  await expect(button(page, /Balance.*£49\.50/)).toBeVisible();
});
