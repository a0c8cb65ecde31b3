import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

/** Screen readers choose their voice by the page's `lang`. */
export function PageLanguage(): null {
  const { language } = useTranslation().i18n;
  useEffect(() => document.documentElement.setAttribute('lang', language), [language]);
  return null;
}
