import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';
import { root } from '../support/root';
import { runCommand } from '../support/runCommand';
import { withBrowser } from '../support/withBrowser';
import { contactSheet } from './contactSheet';
import { openGuide, views, type View } from './openGuide';
import { openStage } from './openStage';
import { stops, type Walker } from './stops';

const FOLDER = join(root, 'docs/screenshots');

/** Rounds a screenshot's corners and outlines it, so that it stands out on a white page and on a dark one. */
async function framed(picture: Buffer, radius: number): Promise<Buffer> {
  const { width, height } = await sharp(picture).metadata();
  const shape = (paint: string): Buffer =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="${width}" height="${height}" rx="${radius}" ${paint}/></svg>`,
    );
  return sharp(picture)
    .composite([
      { input: shape('fill="none" stroke="#94A3B8" stroke-width="3"') },
      { input: shape(''), blend: 'dest-in' },
    ])
    .toBuffer();
}

async function save(name: string, picture: Sharp): Promise<void> {
  await picture.webp({ quality: 88, smartSubsample: true }).toFile(join(FOLDER, name));
  console.log(`Wrote docs/screenshots/${name}`);
}

await runCommand(async () => {
  const { demo } = parseArgs({ options: { demo: { type: 'string' } } }).values;
  await mkdir(FOLDER, { recursive: true });
  const stage = await openStage(demo);

  async function shoot(browser: Browser, walker: Walker, view: View, names: string[]): Promise<Buffer[]> {
    const guide = await openGuide(browser, stage, { ...view, scale: 1.5 });
    await guide.signIn(walker);
    const pictures = [];
    for (const stop of stops[walker].filter(({ name }) => names.includes(name))) {
      await guide.visit(stop);
      await guide.page.mouse.move(0, 0);
      pictures.push(await framed(await guide.page.screenshot(), 24));
    }
    await guide.page.close();
    return pictures;
  }

  await withBrowser(async (browser) => {
    const [desk] = await shoot(browser, 'desk', { ...views.desk, height: 860 }, ['orders-first']);
    await save('desk.webp', sharp(desk));
    const outlet = await shoot(browser, 'outlet', views.phone, ['catalogue', 'count']);
    const supplier = await shoot(browser, 'supplier', views.phone, ['orders', 'review-ready']);
    await save('phones.webp', await contactSheet([...outlet, ...supplier], 4, 'transparent'));
  }).finally(stage.close);
});
