import type { en } from './en';

/** Each by its own name, so that a person finds theirs whatever the app is showing. */
export const languageNames = { en: 'English', es: 'Español', vi: 'Tiếng Việt' };

export type Language = keyof typeof languageNames;

export const languages = Object.keys(languageNames) as Language[];

type FormsOf<Key, Form extends string> = Key extends `${infer Stem}_${'one' | 'other'}` ? `${Stem}_${Form}` : Key;

/** The English keys, with another language's plural forms. */
type Translated<Texts, Form extends string> = {
  [Key in keyof Texts as FormsOf<Key, Form>]: Texts[Key] extends string ? string : Translated<Texts[Key], Form>;
};

/** `many` is for whole millions, which take "de" before their noun. */
export type Spanish = Translated<typeof en, 'one' | 'many' | 'other'>;
export type Vietnamese = Translated<typeof en, 'other'>;
