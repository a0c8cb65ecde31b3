import type { Page } from '@playwright/test';
import { drawLogo } from '../tools/demo/drawPicture';
import { expect, test } from './support/fixtures';
import { savedOnDevice } from './support/savedOnDevice';
import { signalSwitch } from './support/signalSwitch';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const text = (page: Page, words: string) => page.getByText(words, { exact: true }).filter({ visible: true });

async function addPhoto(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from gallery').click();
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: await drawLogo('teal') });
  await expect(button(page, 'Remove photo 1')).toBeVisible();
}

test('acceptance check 12: a survey is answered once, offline too, and then reads only', async ({ given, openApp }) => {
  const { supplier, outlet } = await given.linkedPair();
  const desk = await openApp(supplier, '/survey-editor');
  await field(desk, 'Title').fill('Deliveries');
  const questions = [
    ['Are we on time?', 'One choice', 'Yes\nNo'],
    ['Which days suit you?', 'Several choices', 'Monday\nTuesday\nFriday'],
    ['How many fridges?', 'Number'],
    ['Anything else?', 'Text'],
    ['Your back door', 'Photo'],
  ];
  for (const [index, [label = '', kind, options]] of questions.entries()) {
    if (index > 0) await button(desk, 'Add a question').click();
    await field(desk, `Question ${index + 1}`).fill(label);
    await button(desk, new RegExp(`^Kind of answer ${index + 1}`)).click();
    await desk.getByRole('radio', { name: kind }).click();
    if (options) await field(desk, `Choices for question ${index + 1}`).fill(options);
  }
  await desk
    .getByRole('radiogroup', { name: /^Question 4/ })
    .getByRole('radio', { name: 'Optional' })
    .click();
  await button(desk, 'Save draft').click();
  await button(desk, 'Publish').click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();

  const page = await openApp(outlet);
  await button(page, /^Deliveries/).click();
  await button(page, 'Submit answers').click();
  await expect(text(page, 'This field is required.')).toHaveCount(4);
  await savedOnDevice(page, `survey("${page.url().split('/').pop()}")/time`);
  const signal = await signalSwitch(page);
  signal.isOn = false;
  await page.getByRole('radio', { name: 'Yes' }).click();
  for (const day of ['Friday', 'Monday']) await page.getByRole('checkbox', { name: day }).click();
  await field(page, 'How many fridges?').fill('0');
  await addPhoto(page);
  await savedOnDevice(page, '/uploads/');
  await page.reload();
  await expect(field(page, 'How many fridges?')).toHaveValue('0');
  await button(page, 'Submit answers').click();
  await expect(text(page, 'Your answers')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Waiting to send')).toBeVisible();

  signal.isOn = true;
  await button(page, 'Send now').click();
  await expect(text(page, 'Answered')).toBeVisible();
  await page.goto('/app/surveys');
  await button(page, /^Deliveries/).click();
  for (const reader of [page, desk]) {
    for (const answer of ['Yes', 'Monday Friday', '0', 'No answer']) await expect(text(reader, answer)).toBeVisible();
    await expect(button(reader, 'Enlarge photo 1').locator('img')).toBeVisible();
  }
  await expect(page.getByRole('textbox').or(page.getByRole('radio')).or(button(page, 'Submit answers'))).toHaveCount(0);

  await button(desk, 'Close survey').click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Close survey' }).click();
  await expect(text(desk, 'Closed')).toBeVisible();
  await expect(button(desk, 'Edit survey')).toBeHidden();
});

test("a post reaches the outlet's Home, and follows its edit and its removal", async ({ given, openApp }) => {
  const { supplier, outlet } = await given.linkedPair();
  const [desk, page] = await Promise.all([openApp(supplier), openApp(outlet)]);
  await button(desk, /^New post/).click();
  await field(desk, 'Title').fill('Summer range');
  await field(desk, 'Text').fill('Three new flavours.');
  await addPhoto(desk);
  await button(desk, 'Publish').click();
  await button(page, /^Summer range/).click();
  await expect(text(page, 'Three new flavours.')).toBeVisible();

  await button(desk, 'Edit post').click();
  await field(desk, 'Text').fill('Four new flavours.');
  await button(desk, 'Save').click();
  await expect(text(page, 'Four new flavours.')).toBeVisible();
  await page.goBack();
  await button(desk, 'Remove post').click();
  await button(desk, 'Remove').click();
  for (const reader of [page, desk]) await expect(text(reader, 'No news yet')).toBeVisible();
});
