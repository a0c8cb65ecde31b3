import { i18n } from '@/constants/translations/i18n';
import type { Language } from '@/constants/translations/languages';
import { readStored, writeStored } from './storage';

/** Kept for the device, not the person, since it is needed before sign-in. */
const KEY = 'language';

/** Until a choice is made, the app keeps to the device's language. */
export async function restoreLanguage(): Promise<void> {
  const chosen = await readStored<Language>(KEY);
  if (chosen) await i18n.changeLanguage(chosen);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await writeStored(KEY, language);
}
