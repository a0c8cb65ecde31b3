import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { errors } from '@sro/domain/errors';
import { wordsIn } from './wordsIn';

const codes = Object.keys(errors).filter((code) => code.includes('-'));
const RAW = new RegExp(
  [
    '[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}',
    `\\b(${Object.keys(wordsIn('en')).join('|')})\\.[a-z]\\w+(?!\\w*@)`,
    `\\b(${codes.join('|')})\\b`,
    '\\b(undefined|null|NaN|Invalid Date|[a-z]+_[a-z]+|(error|status|code) [45]\\d\\d)\\b',
    '\\[object|{{|\\d{4}-\\d\\d-\\d\\dT',
  ].join('|'),
  'g',
);

/** Runs in the page. Gives the texts and controls that stick out sideways from the window or from what clips them. */
function findOverflows(): string[] {
  return [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea, button')]
    .filter((node) => {
      if (!node.checkVisibility({ opacityProperty: true }) || node.closest('[aria-hidden=true]')) return false;
      const { left, right, width } = node.getBoundingClientRect();
      for (let frame = node.parentElement; frame && width > 0; frame = frame.parentElement) {
        const { overflowX } = getComputedStyle(frame);
        if (overflowX === 'auto' || overflowX === 'scroll') return false;
        const edges = frame.getBoundingClientRect();
        if (
          edges.width > 0 &&
          (right > edges.right + 1 || left < edges.left - 1) &&
          (overflowX === 'hidden' || frame === document.body)
        )
          return true;
      }
      return false;
    })
    .map((node) => node.ariaLabel ?? node.innerText);
}

/** Runs in the page. Gives the words and amounts that were squeezed until they broke in the middle. */
function findBrokenWords(): string[] {
  const broken: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    // An address is one long word, and may break.
    if (/[@/]\w+[./]/.test(node.textContent ?? '')) continue;
    for (const { 0: word, index } of node.textContent?.matchAll(/[\p{L}\d][\p{L}\d.,]+/gu) ?? []) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
    }
  }
  return broken;
}

/** What is wrong with the layout and the words of the page as it stands. */
export async function findFaults(page: Page): Promise<string[]> {
  const text = await page.locator('body').innerText();
  return [
    ...(await page.evaluate(findOverflows)).map((name) => `overflows: ${name}`),
    ...(await page.evaluate(findBrokenWords)).map((word) => `breaks a word: ${word}`),
    ...(text.match(RAW) ?? []).map((raw) => `shows raw text: ${raw}`),
  ];
}

export async function findAccessFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes: [node] }) =>
        `${id}: ${node?.failureSummary?.replace(/\s+/g, ' ')} ${node?.html.replace(/ (class|style)=".*?"/g, '')}`,
    );
}
