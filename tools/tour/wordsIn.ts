import { createRequire } from 'node:module';

/** The app's texts in a language. Node takes the app's files for CommonJS, and finds no named exports in them. */
export function wordsIn(language: string): object {
  const exports: unknown = createRequire(import.meta.url)(`../../mobile/constants/translations/${language}/index.ts`);
  return Reflect.get(Object(exports), language) as object;
}
