import en from '@/translations/en.json';
import ja from '@/translations/ja.json';
import { translators } from '@/translations/translate';

/** Maps each key to its text. Plural forms count as one text, the `other` form. */
function flattenTexts(node, path = []) {
  if (typeof node === 'string') return { [path.join('.')]: node };
  if ('one' in node && 'other' in node) return flattenTexts(node.other, path);
  return Object.assign(
    {},
    ...Object.keys(node).map((key) => flattenTexts(node[key], [...path, key])),
  );
}

function listPlaceholders(texts) {
  return Object.entries(flattenTexts(texts))
    .flatMap(([key, text]) => [...new Set(text.match(/%\{\w+\}/g))].map((name) => `${key} ${name}`))
    .sort();
}

it('has the same keys in Japanese and English', () => {
  expect(Object.keys(flattenTexts(en)).sort()).toEqual(Object.keys(flattenTexts(ja)).sort());
});

it('has the same placeholders in Japanese and English', () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(ja));
});

it.each([
  ['en', 1, '1 key'],
  ['en', 0, '0 keys'],
  ['ja', 1, 'カギ1本'],
])('chooses the plural form in %s for count=%i', (locale, count, expected) => {
  expect(translators[locale]('common.keyCount', { count })).toBe(expected);
});
