import type { Page } from '@playwright/test';

/** Opens a date field and types a day (YYYY-MM-DD) into its picker. */
export async function pickDay(page: Page, label: string, day: string): Promise<void> {
  const [year, month, date] = day.split('-');
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('textbox', { name: 'Type the date' }).fill(`${date}/${month}/${year}`);
}
