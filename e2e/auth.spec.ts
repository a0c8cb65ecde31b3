import type { Page } from '@playwright/test';
import type { IssuedInvite } from '@sro/domain/members/schemas';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { bundledCommand } from '../tools/package/bundleServer';
import { expect, test } from './support/fixtures';

const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const expectHome = (page: Page) => expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

async function operatorCode(identifier: string) {
  const env = { ...process.env, ...(JSON.parse(process.env.E2E_SERVER_ENV ?? '{}') as object) };
  const { stdout } = await promisify(execFile)(process.execPath, [bundledCommand, 'code', identifier], { env });
  return /Code: (\d+)/.exec(stdout)?.[1] ?? '';
}

test('a new person signs up and stays signed in, with no token that a script can read', async ({ given, openApp }) => {
  const other = await given.person();
  const page = await openApp();
  await button(page, 'Create an account').click();
  await field(page, 'Your name').fill('Lan Pham');
  await field(page, 'E-mail or phone').fill(other.identifier);
  await field(page, 'Choose a password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();

  await field(page, 'Choose a password').fill('long enough');
  await button(page, 'Create account').click();
  await expect(page.getByText(/An account with this e-mail address or phone number exists/)).toBeVisible();

  await field(page, 'E-mail or phone').fill(`${randomUUID()}@example.com`);
  await button(page, 'Create account').click();
  await expect(page).toHaveURL(/onboarding$/);

  const refreshed = page.waitForResponse('**/auth/refresh');
  await page.reload();
  expect(await (await refreshed).json()).toEqual({ accessToken: expect.any(String) });
  await expect(page).toHaveURL(/onboarding$/);
  expect(await page.context().cookies()).toMatchObject([{ httpOnly: true }]);
});

test('a forgotten password is replaced after a code, which ends the other sign-ins', async ({ given, openApp }) => {
  const outlet = await given.outlet();
  const [oldPhone, page] = await Promise.all([openApp(outlet), openApp()]);
  await field(page, 'E-mail or phone').fill(outlet.identifier);
  await field(page, 'Password').fill('a wrong guess');
  await field(page, 'Password').press('Enter');
  await expect(page.getByText(/or password is wrong/)).toBeVisible();

  await button(page, 'Forgot your password? Use a code').click();
  await expect(page.getByText(/This server does not send codes/)).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(page.getByText('This field is required.')).toBeVisible();
  await field(page, 'One-time code').fill(await operatorCode(outlet.identifier));
  await button(page, 'Sign in').click();
  await field(page, 'Choose a password').fill('my new password');
  await button(page, 'Save password').click();
  await expectHome(page);

  await expect(oldPhone.getByText(/Your sign-in has ended/)).toBeVisible();
  await field(oldPhone, 'E-mail or phone').fill(outlet.identifier);
  await field(oldPhone, 'Password').fill('my new password');
  await oldPhone.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await button(oldPhone, 'Sign in').click();
  await button(oldPhone, 'Retry').click();
  await expectHome(oldPhone);
});

test('an invitation sets a first password, or has someone with an account sign in', async ({ given, openApp }) => {
  const [supplier, known] = await Promise.all([given.supplier(), given.person()]);
  const invite = async (identifier: string) => {
    const { token } = await supplier.api.post<IssuedInvite>('/invites', { identifier, role: 'staff' });
    return `/invite?token=${token}`;
  };
  const join = async (page: Page) => {
    await field(page, 'Your name').fill('Omar Aziz');
    await field(page, 'Choose a password').fill('first password');
    await button(page, 'Join the team').click();
  };

  const newcomer = await openApp(undefined, await invite(`${randomUUID()}@example.com`));
  await join(newcomer);
  await expectHome(newcomer);

  const page = await openApp(undefined, await invite(known.identifier));
  await join(page);
  await field(page, 'E-mail or phone').fill(known.identifier);
  await field(page, 'Password').fill(known.password);
  await button(page, 'Sign in').click();
  await expect(page.getByText(/You are signed in as/)).toBeVisible();
  await button(page, 'Join the team').click();
  await expectHome(page);
  expect(await supplier.api.list('/members')).toHaveLength(3);
});
