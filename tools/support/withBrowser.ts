import { chromium, type Browser } from '@playwright/test';
import config from '../../playwright.config';

/** Runs work in the browser that the browser tests use, and closes it. */
export async function withBrowser(work: (browser: Browser) => Promise<void>): Promise<void> {
  const browser = await chromium.launch(config.use?.launchOptions);
  await work(browser).finally(() => browser.close());
}
