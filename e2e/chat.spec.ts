import type { Issue, Message } from '@sro/domain/issues/schemas';
import type { Page, WebSocketRoute } from '@playwright/test';
import sharp from 'sharp';
import type { Member } from '../tools/support/people';
import { expect, test } from './support/fixtures';

const openIssue = (outlet: Member, supplier: Member): Promise<Issue> =>
  outlet.api.post('/issues', { supplierId: supplier.organization.id, subject: 'Two cases short' });

const say = (as: Member, { id }: Issue, text: string): Promise<Message> =>
  as.api.post(`/issues/${id}/messages`, { text });

async function write(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** From the page's next load on, gives a way to cut its socket. New ones hang until the function that this gives is called. */
async function socketCutter(page: Page): Promise<() => Promise<() => void>> {
  const open: WebSocketRoute[] = [];
  let mended = Promise.resolve();
  await page.routeWebSocket(/socket\.io/, async (socket) => {
    await mended;
    open.push(socket, socket.connectToServer());
  });
  return async () => {
    let mend = (): void => undefined;
    mended = new Promise((resolve) => (mend = resolve));
    await Promise.all(open.splice(0).map((socket) => socket.close()));
    return mend;
  };
}

test('acceptance check 11: both sides read all 5 messages of a closed issue, and cannot send', async ({
  given,
  openApp,
}) => {
  const { supplier, outlet } = await given.linkedPair();
  const order = await given.order(outlet, supplier, [{ productId: (await given.product(supplier)).id, qty: 4 }]);
  const [desk, shop] = await Promise.all([openApp(supplier), openApp(outlet, `/order/${order.id}`)]);
  const texts = [
    'Two cases are wet',
    'Can you send a photo?',
    'Here it is',
    'We will replace them',
    'Thank you',
  ] as const;

  await shop.getByRole('button', { name: 'Open an issue' }).click();
  await shop.getByRole('textbox', { name: 'Subject' }).fill('Damaged cases');
  await shop.getByRole('button', { name: 'Open issue' }).click();
  await write(shop, texts[0]);
  await desk.getByRole('tab', { name: 'Menu, 1 new' }).click();
  await desk.getByRole('button', { name: 'Issues, 1 new' }).click();
  await desk.getByRole('button', { name: /Damaged cases.*1 unread/ }).click();
  await write(desk, texts[1]);

  await shop.getByRole('button', { name: 'Add a photo' }).click();
  const chooser = shop.waitForEvent('filechooser');
  await shop.getByRole('button', { name: /choose/i }).click();
  const buffer = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: 'cases.png', mimeType: 'image/png', buffer });
  await expect(shop.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await write(shop, texts[2]);
  await expect(desk.getByRole('button', { name: /photo 1/i }).locator('img')).toHaveJSProperty('complete', true);
  await write(desk, texts[3]);
  await write(shop, texts[4]);
  await expect(desk.getByText(texts[4]).filter({ visible: true })).toBeVisible();

  await desk.getByRole('button', { name: 'Close issue' }).click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Close issue' }).click();
  await expect(shop.getByText(/This issue was closed/)).toBeVisible();
  for (const page of [desk, shop]) {
    await page.reload();
    for (const text of texts) await expect(page.getByText(text)).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Message' })).not.toBeEditable();
    await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  }
  expect(await supplier.api.get('/badges')).toMatchObject({ chat: 0 });
});

test('a link to an issue outlasts signing in, and a thread outlasts a lost socket and pages back', async ({
  given,
  openApp,
}) => {
  const { supplier, outlet } = await given.linkedPair();
  const issue = await openIssue(outlet, supplier);
  const shop = await openApp();
  const cutSocket = await socketCutter(shop);
  await shop.goto(`/app/issue/${issue.id}`);
  await shop.getByRole('textbox', { name: /e-?mail or phone/i }).fill(outlet.identifier);
  await shop.getByLabel('Password', { exact: true }).fill(outlet.password);
  await shop.getByRole('button', { name: 'Sign in', exact: true }).click();
  await write(shop, 'Are you there?');
  await expect(shop.getByText(/^Sam Carter ·/)).toBeVisible();

  const mend = await cutSocket();
  await expect(shop.getByText(/Reconnecting/)).toBeVisible();
  await write(shop, 'Written in the cellar');
  await shop.getByRole('textbox', { name: 'Message' }).fill('Half a thought');
  await expect(shop.getByText('Waiting to send')).toBeVisible();
  await say(supplier, issue, 'Sent while you were away');
  mend();

  await expect(shop.getByText('Sent while you were away')).toBeVisible();
  await expect(shop.getByText('Waiting to send')).toBeHidden();
  const stored = await outlet.api.list<Message>(`/issues/${issue.id}/messages`);
  expect(stored.map(({ text }) => text)).toEqual([
    'Written in the cellar',
    'Sent while you were away',
    'Are you there?',
  ]);

  await Promise.all(Array.from({ length: 50 }, () => say(supplier, issue, 'A page of chatter')));
  await shop.reload();
  await expect(shop.getByRole('textbox', { name: 'Message' })).toHaveValue('Half a thought');
  await shop.getByText('A page of chatter').first().hover();
  await expect(async () => {
    await shop.mouse.wheel(0, -2000);
    await expect(shop.getByText('Are you there?')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('news raises toasts and badges as the switches say, and an account can be deleted', async ({ given, openApp }) => {
  const { supplier, outlet } = await given.linkedPair();
  const order = await given.order(outlet, supplier, [{ productId: (await given.product(supplier)).id, qty: 1 }]);
  const issue = await openIssue(outlet, supplier);
  await supplier.api.patch(`/orders/${order.id}/status`, { status: 'confirmed' });
  const shop = await openApp(outlet);
  await shop.getByRole('tab', { name: 'Orders, 1 new' }).click();
  // Clearing a badge waits for the socket, so from here on the page hears of changes.
  await expect(shop.getByRole('tab', { name: 'Orders', exact: true })).toBeVisible();

  await shop.getByRole('tab', { name: 'Menu' }).click();
  await shop.getByRole('button', { name: 'Settings' }).click();
  await shop.getByRole('switch', { name: 'Chat messages' }).click();
  await shop.getByRole('button', { name: 'Back' }).click();
  await say(supplier, issue, 'Hello');
  await expect(shop.getByRole('tab', { name: 'Menu, 1 new' })).toBeVisible();
  expect(await shop.getByRole('alert').count()).toBe(0);
  await supplier.api.patch(`/orders/${order.id}/status`, { status: 'shipping' });
  await shop.getByRole('alert').filter({ hasText: 'is on its way' }).getByRole('button', { name: 'View' }).click();
  await expect(shop.getByRole('heading', { name: `Order ${order.number}` })).toBeVisible();
  await expect.poll(() => outlet.api.get('/badges')).toMatchObject({ orders: 0, chat: 1 });

  await shop.goto('/app/settings');
  await expect(shop.getByRole('switch', { name: 'Chat messages' })).not.toBeChecked();
  await shop.getByRole('button', { name: 'Delete account' }).click();
  await shop.getByLabel('Current password').fill(outlet.password);
  await shop.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect(shop.getByText(/Corner Shop closes too/)).toBeVisible();
  await shop.getByRole('button', { name: 'Delete and close business' }).click();
  await expect(shop.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  expect(await supplier.api.list('/links')).toMatchObject([{ status: 'ended' }]);
});
