import type { Locator, Page } from '@playwright/test';
import type { Member } from '../../tools/support/people';
import type { Given } from './Given';

interface PlacedOrder {
  supplier: Member;
  outlet: Member;
  order: { id: string; number: string };
  lines: { productId: string; qty: number }[];
}

/** A submitted order for three cases at 10.00. */
export async function placedOrder(given: Given): Promise<PlacedOrder> {
  const { supplier, outlet } = await given.linkedPair();
  const lines = [{ productId: (await given.product(supplier)).id, qty: 3 }];
  const order = await given.order(outlet, supplier, lines, { note: 'Use the back door' });
  return { supplier, outlet, order, lines };
}

export const cards = (page: Page): Locator => page.getByRole('button', { name: /^Order \S+, / });
export const steps = (page: Page): Locator => page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
export const answer = (page: Page, name: string): Promise<void> =>
  page.getByRole('dialog').getByRole('button', { name }).click();

/** Presses the one order's button for a next status, then a button of the dialog that opens. */
export async function move(page: Page, action: string, reply: string): Promise<void> {
  await page.getByRole('button', { name: `${action}, order` }).click();
  await answer(page, reply);
}
