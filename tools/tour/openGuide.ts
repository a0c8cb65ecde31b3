import type { Browser } from '@playwright/test';
import { Guide } from './Guide';
import type { Stage } from './openStage';
import { wordsIn } from './wordsIn';

export interface View {
  width: number;
  height: number;
  language?: string;
  scale?: number;
}

export const views = { phone: { width: 390, height: 844 }, desk: { width: 1280, height: 800 } };

/** Opens a page of that size and language. A narrow one acts as a phone. */
export async function openGuide(
  browser: Browser,
  stage: Stage,
  { language = 'en', scale, ...viewport }: View,
): Promise<Guide> {
  const isMobile = viewport.width < 900;
  const page = await browser.newPage({
    viewport,
    isMobile,
    hasTouch: isMobile,
    deviceScaleFactor: scale,
    locale: language === 'en' ? 'en-GB' : language,
    timezoneId: 'Europe/London',
  });
  page.setDefaultTimeout(60_000);
  return new Guide(page, stage, wordsIn(language));
}
