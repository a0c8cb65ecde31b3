import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { bundledCommand } from '../tools/package/bundleServer';
import { launchServer } from '../tools/support/launchServer';
import { expect, test } from './support/fixtures';
import { Given } from './support/Given';
import { savedOnDevice } from './support/savedOnDevice';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('a chosen language outlasts a restart, and reaches money, dates, the picker, refusals and papers', async ({
  given,
  openApp,
}) => {
  const { supplier, outlet } = await given.linkedPair();
  const lines = [{ productId: (await given.product(supplier, { price: '12.50' })).id, qty: 1000 }];
  const order = await given.order(outlet, supplier, lines, { requestedDate: '2999-03-09' });
  const desk = await openApp(supplier, '/settings');
  await button(desk, 'Language: English').click();
  await desk.getByRole('radio', { name: 'Español' }).click();
  await button(desk, 'Cambiar contraseña').click();
  await desk.getByLabel('Contraseña actual').fill('a wrong guess');
  await desk.getByLabel('Elige una contraseña').fill('long enough');
  await button(desk, 'Guardar').click();
  await expect(desk.getByRole('dialog')).toContainText('Esta no es tu contraseña actual.');

  await savedOnDevice(desk, 'language');
  await desk.goto(`/app/order/${order.id}`);
  await expect(desk.locator('html')).toHaveAttribute('lang', 'es');
  await expect(desk.getByText('9 mar 2999')).toBeVisible();
  await button(desk, 'Preparación y notas de entrega').click();
  await button(desk, 'Imprimir: Notas de entrega').click();
  await expect(desk.frameLocator('iframe').locator('body')).toContainText(/Nota de entrega[^]*Total 12\.500,00\sGBP/);

  await desk.goto('/app/survey-editor');
  await button(desk, /^Último día para responder/).click();
  await expect(button(desk, 'Siguiente')).toBeVisible();
  await desk.getByRole('textbox', { name: 'Escribir la fecha' }).fill('10/04/2199');
  await expect(button(desk, /^Último día.*10 abr 2199/)).toBeVisible();
});

test('a Vietnamese phone starts in Vietnamese, and signs in with a code that is sent in it', async ({ browser }) => {
  const sent: unknown[] = [];
  const sms = createServer((request, response) => {
    void json(request).then((message) => response.end(() => sent.push(message)));
  }).listen(0, '127.0.0.1');
  await once(sms, 'listening');
  const SMS_URL = `http://127.0.0.1:${(sms.address() as AddressInfo).port}`;
  const server = await launchServer({ SMS_URL }, [bundledCommand]);
  const page = await browser.newPage({ locale: 'vi-VN' });
  try {
    await new Given(server.url).person({ identifier: '+84912345678' });
    await page.goto(`${server.url}/app`);
    await button(page, 'Quên mật khẩu? Dùng mã').click();
    await page.getByLabel('Email hoặc số điện thoại').fill('091 234 5678');
    await button(page, 'Gửi mã cho tôi').click();
    await expect(page.getByText(/mã đang được gửi tới/)).toBeVisible();
    await expect.poll(() => sent).toEqual([{ to: '+84912345678', text: expect.stringMatching(/^\d{6} là mã/) }]);
    await page.getByLabel('Mã dùng một lần').fill((sent[0] as { text: string }).text.slice(0, 6));
    await button(page, 'Đăng nhập').click();
    await expect(page.getByRole('heading', { name: 'Đặt mật khẩu mới' })).toBeVisible();
  } finally {
    await page.close();
    await server.stop();
    sms.close();
  }
});
