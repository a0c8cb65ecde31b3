import type { Page } from '@playwright/test';
import type { Account } from '../../tools/support/people';

/** Signs a person in on the app's own screen. */
export async function signIn(
  page: Page,
  { identifier, password }: Pick<Account, 'identifier' | 'password'>,
): Promise<void> {
  await page.goto('/app/sign-in');
  await page.getByRole('textbox', { name: /e-?mail or phone/i }).fill(identifier);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL((url) => !url.pathname.endsWith('/sign-in'));
}
