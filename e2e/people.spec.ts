import type { Locator, Page } from '@playwright/test';
import type { Me } from '@sro/domain/accounts/schemas';
import type { Link } from '@sro/domain/links/schemas';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { cards } from './support/orderScreens';

const button = (within: Page | Locator, name: string): Locator => within.getByRole('button', { name, exact: true });
const field = (page: Page, name: string): Locator => page.getByRole('textbox', { name, exact: true });
const confirm = (page: Page, name: string): Promise<void> => button(page.getByRole('dialog'), name).click();
const shown = (page: Page, text: string): Locator => page.getByText(text, { exact: true }).filter({ visible: true });

test('a new supplier and a new outlet set up, link by code, end the link and revive it', async ({ given, openApp }) => {
  const [seller, buyer] = await Promise.all([given.person(), given.person()]);
  const [desk, shop] = await Promise.all([openApp(seller), openApp(buyer)]);
  const code = desk.getByTestId('invite-code');

  await test.step("the supplier is offered the device's currency and time zone", async () => {
    await desk.getByRole('button', { name: /^Supplier/ }).click();
    await button(desk, 'Create business').click();
    await expect(desk.getByText('This field is required.')).toBeVisible();
    await field(desk, 'Business name').fill('Harbour Drinks');
    const chooser = desk.waitForEvent('filechooser');
    await button(desk, 'Choose from gallery').click();
    const logo = sharp({ create: { width: 40, height: 40, channels: 3, background: 'navy' } }).png();
    await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: await logo.toBuffer() });
    await expect(button(desk, 'Remove photo 1')).toBeVisible();
    await desk.getByText('Pound Sterling (GBP)').click();
    await desk.getByRole('searchbox').fill('eur');
    await desk.getByRole('radio', { name: 'Euro (EUR)', exact: true }).click();
    await button(desk, 'Create business').click();
    await desk.waitForURL(/\/app\/?$/);
    const { organization } = await seller.api.get<Me>('/me');
    expect(organization).toMatchObject({ kind: 'supplier', currency: 'EUR', timeZone: 'Europe/London' });
    expect(organization?.logoUrl).toMatch(/^\/uploads\//);
  });

  await test.step('a renewed code replaces the first', async () => {
    await desk.goto('/app/outlets');
    await button(desk, 'Add your first outlet').click();
    await field(desk, 'Customer name').fill('Mill Lane');
    await field(desk, 'Back-office id').fill('0017');
    await confirm(desk, 'Get code');
    const first = await code.innerText();
    await button(desk, 'Make a new code').click();
    await expect(code).not.toHaveText(first);

    await shop.getByRole('button', { name: /^Outlet/ }).click();
    await field(shop, 'Business name').fill('Corner Shop');
    await field(shop, 'Address').fill('12 Mill Lane');
    await field(shop, 'Latitude').fill('151');
    await button(shop, 'Create business').click();
    await expect(shop.getByText('The highest allowed is 90.')).toBeVisible();
    await field(shop, 'Latitude').fill('51,5');
    await field(shop, 'Longitude').fill('-0.12');
    await button(shop, 'Create business').click();
    await field(shop, 'Invite code').fill(first);
    await button(shop, 'Link supplier').click();
    await expect(shop.getByText(/wrong, used or expired/)).toBeVisible();
    await field(shop, 'Invite code').fill((await code.innerText()).toLowerCase());
    await button(shop, 'Link supplier').click();
    await shop.waitForURL(/\/app\/?$/);
    await expect(shown(desk, 'Linked')).toBeVisible();
    expect((await buyer.api.get<Me>('/me')).organization).toMatchObject({ lat: 51.5, lng: -0.12 });
  });

  await test.step('the outlet ends the link, and a fresh code revives it', async () => {
    await shop.goto('/app/suppliers');
    await button(shop, 'End link with Harbour Drinks').click();
    await confirm(shop, 'End link');
    await expect(shown(desk, 'Ended')).toBeVisible();
    await button(desk, 'Make a new code').click();
    await button(shop, 'Link a supplier').click();
    await field(shop, 'Invite code').fill(await code.innerText());
    await confirm(shop, 'Link supplier');
    await expect(shown(shop, 'Linked')).toBeVisible();
  });

  await test.step('the supplier releases the link, and finds it by search', async () => {
    await seller.api.post<Link>('/links', { name: 'Station Kiosk' });
    await desk.getByRole('button', { name: /^Release link/ }).click();
    await confirm(desk, 'Release');
    await expect(code).toBeVisible();
    await expect(shop.getByText('No suppliers yet')).toBeVisible();
    await button(desk, 'Back').click();
    await expect(shown(desk, 'Station Kiosk')).toBeVisible();
    await desk.getByRole('searchbox').fill('mill');
    await expect(shown(desk, 'Station Kiosk')).toBeHidden();
    await expect(shown(desk, 'Mill Lane')).toBeVisible();
  });
});

test('an owner invites, promotes and removes staff, and changes their settings', async ({ given, openApp }) => {
  const owner = await given.supplier();
  await given.member(owner, 'staff', { name: 'Tom Reed' });
  const page = await openApp(owner, '/staff');

  await test.step('an invitation gives a link to copy, and can be withdrawn', async () => {
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await button(page, 'Invite someone').click();
    await field(page, 'E-mail or phone').fill('ana@example.com');
    await confirm(page, 'Create invitation');
    await confirm(page, 'Copy');
    await expect(page.getByText('Copied')).toBeVisible();
    expect(await page.evaluate('navigator.clipboard.readText()')).toContain('/app/invite?token=');
    await confirm(page, 'Close');
    await button(page, 'Withdraw the invitation for ana@example.com').click();
    await confirm(page, 'Withdraw');
    await expect(shown(page, 'ana@example.com')).toBeHidden();
  });

  await test.step('roles change, but the last owner stays', async () => {
    await button(page, 'Manage Priya Nair').click();
    await page.getByRole('radio', { name: /^Staff/ }).click();
    await confirm(page, 'Save');
    await expect(page.getByText('A business needs at least one owner.')).toBeVisible();
    await confirm(page, 'Close');
    await button(page, 'Manage Tom Reed').click();
    await page.getByRole('radio', { name: /^Admin/ }).click();
    await confirm(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(shown(page, 'Admin')).toBeVisible();
    await button(page, 'Manage Tom Reed').click();
    await confirm(page, 'Remove from business');
    await confirm(page, 'Remove');
    await expect(shown(page, 'Tom Reed')).toBeHidden();
  });

  await test.step('the name, the password and the business are saved', async () => {
    await page.goto('/app/settings');
    await page.getByRole('button', { name: /^Profile/ }).click();
    await field(page, 'Your name').fill('Priya Shah');
    await confirm(page, 'Save');
    await expect(shown(page, 'Priya Shah')).toBeVisible();

    await button(page, 'Change password').click();
    await page.getByLabel('Current password').fill('not my password');
    await page.getByLabel('Choose a password').fill('a longer password');
    await confirm(page, 'Save');
    await expect(page.getByRole('dialog').getByText('This is not your current password.')).toBeVisible();
    await page.getByLabel('Current password').fill(owner.password);
    await confirm(page, 'Save');
    await expect(page.getByText('Password changed')).toBeVisible();

    await page.getByRole('button', { name: /^Business details/ }).click();
    await field(page, 'Business name').fill('Harbour Wholesale');
    await field(page, 'Minimum order').fill('25,5');
    await button(page, 'Back').click();
    await confirm(page, 'Keep editing');
    await button(page, 'Save').click();
    await expect(shown(page, 'Saved')).toBeVisible();
    await button(page, 'Back').click();
    await expect(shown(page, 'Harbour Wholesale')).toBeVisible();
    await owner.api.authenticate('/auth/login', { identifier: owner.identifier, password: 'a longer password' });
    expect((await owner.api.get<Me>('/me')).organization?.minOrderTotal).toBe('25.50');
  });
});

test('an agent sets up, links later, and filters its orders by supplier', async ({ given, openApp }) => {
  const person = await given.person();
  const shop = await openApp(person);
  await shop.getByRole('button', { name: /^Agent/ }).click();
  await field(shop, 'Business name').fill('Valley Agency');
  await field(shop, 'Address').fill('3 Depot Road');
  await button(shop, 'Create business').click();
  await button(shop, 'Skip for now').click();
  await expect(shown(shop, 'Link a supplier to see news')).toBeVisible();

  const agent = { ...person, organization: (await person.api.get<Me>('/me')).organization };
  expect(agent.organization).toMatchObject({ kind: 'agent' });
  for (const name of ['North Mill', 'South Dairy']) {
    const supplier = await given.supplier({ name });
    await given.link(supplier, agent);
    await given.order(agent, supplier, [{ productId: (await given.product(supplier)).id, qty: 1 }]);
  }
  await shop.goto('/app/orders');
  await expect(cards(shop)).toHaveCount(2);
  await button(shop, 'Filter by supplier: All suppliers').click();
  await shop.getByRole('radio', { name: /North Mill/ }).click();
  await expect(cards(shop)).toHaveText([/North Mill/]);
});
