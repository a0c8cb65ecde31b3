import type { Page } from '@playwright/test';

/** One screen, or one dialog over it. */
export interface Stop {
  name: string;
  /** Under /app. `{order}` and its like stand for the demo's records: see findRecords. */
  path: string;
  steps: Step[];
}

/** The translation key of a control to press, a pattern for a control named after the demo's data, or anything else. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

/** Fills the first text field of the open dialog. */
export const typing =
  (text: string): Step =>
  (page) =>
    page.getByRole('dialog').getByRole('textbox').first().fill(text);

export function stop(name: string, path: string, ...steps: Step[]): Stop {
  return { name, path, steps };
}
