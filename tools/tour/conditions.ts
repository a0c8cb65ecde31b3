import type { Page } from '@playwright/test';
import { errors } from '@sro/domain/errors';

const isApi = (url: URL): boolean => !/^\/(app|auth|me|socket\.io|uploads|files|imports)\b/.test(url.pathname);
const NAME = /^(name|title|subject|address|\w+Name|\w+Title)$/;
const MONEY = /^-?\d+\.\d\d$/;
const SERVER_ERROR = { status: 500, code: 'server-error', title: errors['server-error'].text };

function stretch(key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  if (NAME.test(key)) return `${value} Công ty Trách nhiệm Hữu hạn Thương mại Phương Đông`;
  return MONEY.test(value) && !/pct/i.test(key) ? (Number(value) * 54_321).toFixed(2) : value;
}

/** What the API's answers are made to do, once the person is signed in. */
export const conditions = {
  /** Very long names and large amounts. */
  long: (page: Page) =>
    page.route(isApi, async (route) => {
      const response = await route.fetch();
      const isJson = response.headers()['content-type']?.includes('json');
      await route.fulfill({ response, json: isJson ? JSON.parse(await response.text(), stretch) : undefined });
    }),
  offline: (page: Page) =>
    page.route(
      (url) => !url.pathname.startsWith('/app'),
      (route) => route.abort(),
    ),
  failing: (page: Page) => page.route(isApi, (route) => route.fulfill({ status: 500, json: SERVER_ERROR })),
};

/** Enlarges the text on the page, as a phone's setting does. Icons and the tab bar keep their size. */
export async function enlargeText(page: Page, factor: number): Promise<void> {
  await page.evaluate((by) => {
    const fresh = '[dir=auto]:not([data-enlarged], [role=tab] *, [aria-hidden=true], [aria-hidden=true] *)';
    for (const node of document.querySelectorAll<HTMLElement>(fresh)) {
      const { fontSize, lineHeight } = getComputedStyle(node);
      node.dataset.enlarged = '';
      node.style.fontSize = `${parseFloat(fontSize) * by}px`;
      node.style.lineHeight = `${parseFloat(lineHeight) * by}px`;
    }
  }, factor);
}
