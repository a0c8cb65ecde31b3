import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from '@playwright/test';
import { z } from 'zod';
import { createOwner } from '../support/people';
import { runCommand } from '../support/runCommand';
import { withBrowser } from '../support/withBrowser';
import { conditions, enlargeText } from './conditions';
import { contactSheet } from './contactSheet';
import { findAccessFaults, findFaults } from './findFaults';
import type { Guide } from './Guide';
import { openGuide } from './openGuide';
import { openStage } from './openStage';
import type { Stop } from './Stop';
import { stops, walkers, type Walker } from './stops';

const Options = z.object({
  width: z.coerce.number().min(240).default(390),
  height: z.coerce.number().min(240).default(844),
  state: z.enum(['full', 'empty', 'long', 'offline', 'failing']).default('full'),
  language: z.string().default('en'),
  text: z.coerce.number().min(100).default(100),
  only: z.string().default(''),
  axe: z.stringbool().default(true),
  demo: z.string().optional(),
  out: z.string().default(join(tmpdir(), 'sro-tour')),
});
const SHEET = { width: 2100, height: 1750 };

await runCommand(async () => {
  const flags = Object.fromEntries(Object.keys(Options.shape).map((name) => [name, { type: 'string' } as const]));
  const { state, text, only, axe, demo, out, ...view } = Options.parse(parseArgs({ options: flags }).values);
  const hasData = state === 'full' || state === 'long';
  const hasSignal = state !== 'offline' && state !== 'failing';
  await mkdir(out, { recursive: true });
  const stage = await openStage(demo);

  async function shoot(guide: Guide, stop: Stop, name: string): Promise<Buffer> {
    await guide.visit(stop).catch((error: Error) => console.log(`${name}: ${error.message.slice(0, 200)}`));
    if (text > 100) await enlargeText(guide.page, text / 100).then(() => guide.settle());
    const faults = [
      ...(await findFaults(guide.page)),
      ...(axe ? await findAccessFaults(guide.page) : []),
      ...guide.takeLog().filter((line) => hasSignal || !line.includes('Failed to load resource')),
    ];
    for (const fault of faults) console.log(`${name}: ${fault}`);
    return guide.page.screenshot({ path: join(out, `${name}.png`) });
  }

  async function walk(browser: Browser, walker: Walker): Promise<void> {
    const chosen = stops[walker].filter(
      ({ name, path, steps }) =>
        new RegExp(only).test(`${walker}-${name}`) &&
        (hasData || steps.length === 0) &&
        !(state === 'empty' && path.includes('{')),
    );
    if (chosen.length === 0) return;
    const guide = await openGuide(browser, stage, { width: view.width, height: view.height, language: view.language });
    if (state === 'long' || state === 'failing') await conditions[state](guide.page);
    await guide.signIn(walker);
    if (state === 'offline') await conditions.offline(guide.page);
    const shots = [];
    for (const stop of chosen) shots.push(await shoot(guide, stop, `${walker}-${stop.name}`));
    await guide.page.close();

    const columns = Math.max(2, Math.floor(SHEET.width / view.width));
    const perSheet = columns * Math.max(1, Math.floor(SHEET.height / view.height));
    for (let sheet = 1; shots.length > 0; sheet++) {
      const picture = await contactSheet(shots.splice(0, perSheet), columns, 'black');
      await picture.toFile(join(out, `sheet-${walker}-${sheet}.png`));
    }
  }

  await withBrowser(async (browser) => {
    if (state === 'empty') {
      const fields = { name: 'New business', currency: 'GBP', timeZone: 'Europe/London' };
      stage.people.supplier = await createOwner(stage.url, { kind: 'supplier', ...fields });
      stage.people.outlet = await createOwner(stage.url, { kind: 'outlet', name: fields.name });
    }
    await Promise.all(walkers.filter((walker) => walker !== 'desk').map((walker) => walk(browser, walker)));
    console.log(`The pictures are in ${out}.`);
  }).finally(stage.close);
});
