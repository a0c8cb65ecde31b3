import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook as Verifier } from 'standardwebhooks';
import { freePort } from '../tools/support/freePort';
import { expect, test } from './support/fixtures';

test('an admin connects a back office: a key, a webhook that fails and is resent, and the audit trail', async ({
  given,
  openApp,
  request,
}) => {
  const { supplier, outlet } = await given.linkedPair();
  const product = await given.product(supplier);
  const received = [];
  let answer = 500;
  const port = await freePort();
  const receiver = createServer(async (incoming, response) => {
    received.push([await text(incoming), incoming.headers]);
    // The long pause keeps the server's own retry from coming before the one by hand.
    response.writeHead(answer, { 'retry-after': '3600' }).end();
  });
  await once(receiver.listen(port, '127.0.0.1').unref(), 'listening');

  const page = await openApp(supplier, '/menu');
  const press = (name) => page.getByRole('button', { name }).last().click();
  const shown = (words) => expect(page.getByText(words).last()).toBeVisible();
  async function takeSecret(label) {
    const secret = await page.getByRole('textbox', { name: label }).inputValue();
    await press('Close');
    return secret;
  }
  await press('Back office');

  await press('Webhooks');
  await press('New webhook');
  await page.getByLabel('Address', { exact: true }).fill(`127.0.0.1:${port}`);
  await press('Create webhook');
  await shown('Use an address that starts with https:// or http://.');
  await page.getByLabel('Address', { exact: true }).fill(`http://127.0.0.1:${port}/orders`);
  await page.getByRole('checkbox', { name: 'Order: changed' }).click();
  await press('Create webhook');
  const firstSecret = await takeSecret('Signing secret');
  const order = await given.order(outlet, supplier, [{ productId: product.id, qty: 2 }]);
  await expect.poll(() => received.length).toBe(1);
  await press(`:${port}/orders`);
  await press('Order: added');
  await shown('Refused (HTTP 500)');
  answer = 204;
  await press('Send again');
  await expect(page.getByRole('dialog').getByText('Delivered', { exact: true })).toBeVisible();
  expect(new Verifier(firstSecret).verify(...received[1])).toMatchObject({ data: { id: order.id } });
  await press('Close');

  await press('Manage webhook');
  await press('Rotate the secret');
  await press(/^Rotate$/);
  const secondSecret = await takeSecret('Signing secret');
  await press('Send a test event');
  await shown(/^Test event$/);
  expect(new Verifier(secondSecret).verify(...received[2])).toMatchObject({ type: 'webhook.test' });
  await press('Manage webhook');
  await press('Delete webhook');
  await press('Delete webhook');
  await shown('No webhooks yet');
  await press(/^Back$/);

  await press('API keys');
  await press('New API key');
  await page.getByLabel('Name', { exact: true }).fill('Warehouse');
  await press('Create key');
  await shown('Give the key access to at least one area.');
  await page.getByRole('radiogroup', { name: 'Orders' }).getByRole('radio', { name: 'Read and write' }).click();
  await press('Create key');
  const headers = { authorization: `Bearer ${await takeSecret('API key')}` };
  await expect(await request.patch(`/orders/${order.id}/status`, { headers, data: { status: 'confirmed' } })).toBeOK();
  expect((await request.get('/products', { headers })).status()).toBe(403);
  await press('Revoke Warehouse');
  await press(/^Revoke$/);
  await shown('No API keys yet');
  expect((await request.get('/orders', { headers })).status()).toBe(401);
  await press(/^Back$/);

  await supplier.api.patch(`/products/${product.id}`, { sku: 'NEW-1' });
  await press('Audit trail');
  await shown(`SKU: ${product.sku} → NEW-1`);
  await shown('API key: removed · Warehouse');
  await press('Show only changes by Warehouse (API key)');
  await expect(page.getByText('API key: removed')).toBeHidden();
  await shown(`Order ${order.number}: Confirmed`);
  receiver.close();
});

test('the API reference loads from the server alone', async ({ page }) => {
  await page.goto('/docs');
  // The viewer works through the whole document before it draws.
  await expect(page.getByText('Follow every change to your records')).toBeVisible({ timeout: 90_000 });
});
