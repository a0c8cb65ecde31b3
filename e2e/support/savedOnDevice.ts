import { expect, type Page } from '@playwright/test';

/** Every key, and the values of a person's own slices. */
const readStorage = `new Promise((done) => {
  indexedDB.open('keyval-store').onsuccess = ({ target }) => {
    const store = target.result.transaction('keyval').objectStore('keyval');
    const [keys, values] = [store.getAllKeys(), store.getAll()];
    const entry = (key, n) => (key.startsWith('person/') ? key + JSON.stringify(values.result[n]) : key);
    values.onsuccess = () => done(keys.result.map(entry).join());
  };
})`;

/** Waits until the app's storage holds these texts, since a reload can outrun a write. */
export async function savedOnDevice(page: Page, ...texts: string[]): Promise<void> {
  for (const text of texts) await expect.poll(() => page.evaluate(readStorage)).toContain(text);
}
