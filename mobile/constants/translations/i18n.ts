import { getLocales } from 'expo-localization';
import i18next, { type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatNumber } from '@/utils/format';
import { en } from './en';
import { es } from './es';
import { languageNames } from './languages';
import './pluralRules';
import { vi } from './vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Writes every number in a text as the language does, so that no text has to ask for it. */
const numbers: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value: unknown) => (typeof value === 'number' ? formatNumber(value) : (value as string)),
};

const deviceLanguage = getLocales().find(({ languageCode }) => languageCode && languageCode in languageNames);

void i18next
  .use(initReactI18next)
  .use(numbers)
  .init({
    lng: deviceLanguage?.languageCode ?? 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es }, vi: { translation: vi } },
    initAsync: false,
    // React Native draws strings as text, so escaping would show entities in people's names.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

export const i18n = i18next;
