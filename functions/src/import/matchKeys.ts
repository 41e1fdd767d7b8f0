import type { LocatedFields } from './parseRow';

const KANJI_DIGITS = '一二三四五六七八九';

/** Five decimal places are about one metre. */
const COORDINATE_DECIMALS = 5;

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[‐‑‒–—―−]/g, '-');
}

/** `本町一丁目２番３号` and `本町1-2-3` are the same address. */
function normalizeAddress(address: string): string {
  return normalizeText(address)
    .replace(
      /(?<!十)[一二三四五六七八九](?=丁目)/g,
      (digit) => `${KANJI_DIGITS.indexOf(digit) + 1}`,
    )
    .replace(/(?<=\d)(丁目|番地の?|番|号|の|ー)/g, '-')
    .replace(/-+(?!\d)/g, '');
}

export function getNameKey({ name }: LocatedFields): string {
  return normalizeText(name);
}

export function getAddressKey(fields: LocatedFields): string {
  return `${getNameKey(fields)} ${normalizeAddress(fields.address ?? '')}`;
}

export function getPositionKey(fields: LocatedFields): string {
  const coordinates = [fields.lat, fields.lng].map((value) => value.toFixed(COORDINATE_DECIMALS));
  return `${getNameKey(fields)} ${coordinates.join(' ')}`;
}
