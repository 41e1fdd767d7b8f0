import { I18n } from 'i18n-js';

import type { Locale } from '@contract/primitives';

import en from './en.json';
import ja from './ja.json';

/** English gives a text both forms where it depends on the `count` value. */
type PluralForms = { one: string; other: string };

type KeyPaths<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPaths<Texts[Key]>}`;
}[keyof Texts & string];

export type TranslationKey = KeyPaths<typeof ja>;

/** `values` fill the text's `%{name}` placeholders. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

const i18n = new I18n({ ja, en });

export const translators: Record<Locale, Translate> = {
  ja: (key, values) => i18n.t(key, { ...values, locale: 'ja' }),
  en: (key, values) => i18n.t(key, { ...values, locale: 'en' }),
};
