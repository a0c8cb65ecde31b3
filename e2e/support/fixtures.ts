import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Account } from '../../tools/support/people';
import { Given } from './Given';
import { signIn } from './signIn';

interface Fixtures {
  given: Given;
  /** Opens the app in a browser of its own, signed in as that person, at a route such as `/orders`. */
  openApp: (person?: Account, route?: string) => Promise<Page>;
  /** Fails the test if a page of that browser asks another host for anything, or throws. */
  watch: (context: BrowserContext) => void;
}

function serverUrl(): string {
  const url = process.env.E2E_SERVER_URL;
  if (!url) throw new Error('The server is not running: globalSetup starts it.');
  return url;
}

function isOtherHost(address: string): boolean {
  const { protocol, host } = new URL(address);
  return /^(http|ws)s?:$/.test(protocol) && host !== new URL(serverUrl()).host;
}

export const test = base.extend<Fixtures>({
  baseURL: ({}, use) => use(serverUrl()),

  given: ({}, use) => use(new Given(serverUrl())),

  watch: async ({}, use) => {
    const faults: string[] = [];
    const noteRequest = (request: { url: () => string }): void => {
      if (isOtherHost(request.url())) faults.push(`Asked another host: ${request.url()}`);
    };
    await use((context) => {
      context.on('request', noteRequest);
      context.on('page', (page) => page.on('websocket', noteRequest));
      context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().message}`));
    });
    expect(faults).toEqual([]);
  },

  context: async ({ context, watch }, use) => {
    watch(context);
    await use(context);
  },

  openApp: async ({ browser, watch }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (person, route = '') => {
      const context = await browser.newContext();
      contexts.push(context);
      watch(context);
      const page = await context.newPage();
      if (person) await signIn(page, person);
      if (route || !person) await page.goto(`/app${route}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
