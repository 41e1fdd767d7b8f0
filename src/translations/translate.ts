import type { Locale } from '@contract/primitives';

import en from './en';
import ja from './ja';

/** English gives a text both forms where it depends on the `count` value. */
type PluralForms = { one: string; other: string };

type KeyPaths<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPaths<Texts[Key]>}`;
}[keyof Texts & string];

export type TranslationKey = KeyPaths<typeof ja>;

/** Fills the text's `%{name}` placeholders. `count` also selects the plural form. */
export type TextValues = Record<string, string | number>;

export type Translate = (key: TranslationKey, values?: TextValues) => string;

type TextTree = { [name: string]: string | TextTree };

const TEXTS: Record<Locale, TextTree> = { ja, en };

function getText(locale: Locale, key: string): string | TextTree | undefined {
  let node: string | TextTree | undefined = TEXTS[locale];
  for (const name of key.split('.')) node = typeof node === 'object' ? node[name] : undefined;
  return node;
}

/** `i18n-js` is not used, because with lodash and bignumber.js it exceeds the bundle's budget. */
export function translateKey(locale: Locale, key: string, values: TextValues = {}): string {
  const node = getText(locale, key);
  const text = typeof node === 'object' ? node[values.count === 1 ? 'one' : 'other'] : node;
  if (typeof text !== 'string') throw new Error(`No text for key=${key} in locale=${locale}`);
  return text.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );
}

export const translators: Record<Locale, Translate> = {
  ja: (key, values) => translateKey('ja', key, values),
  en: (key, values) => translateKey('en', key, values),
};
