import { genreSchema, type Genre, type Shop } from '@contract/shops';

/** A null `area` or `genre` matches every shop. */
export type ShopFilter = { area: string | null; genre: Genre | null; keyword: string };

export const EMPTY_FILTER: ShopFilter = { area: null, genre: null, keyword: '' };

export type ShopIndex = {
  entries: { shop: Shop; searchText: string }[];
  /** The areas that have a shop, with the most shops first. */
  areas: string[];
  /** The genres that have a shop. */
  genres: Genre[];
};

// Unicode lists both syllabaries in the same order.
const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

/** Removes the differences of case, character width, kind of dash, and hiragana versus katakana. */
function foldText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐–—―−ー]/g, '-')
    .replace(/[ぁ-ゖ]/g, (hiragana) =>
      String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET),
    );
}

function listAreas(shops: Shop[]): string[] {
  const shopCounts = new Map<string, number>();
  for (const { area } of shops) {
    if (area !== '') shopCounts.set(area, (shopCounts.get(area) ?? 0) + 1);
  }
  return [...shopCounts].sort(([, a], [, b]) => b - a).map(([area]) => area);
}

/** Folds each shop's text once, so that a keystroke costs only substring searches. */
export function createShopIndex(shops: Shop[]): ShopIndex {
  return {
    entries: shops.map((shop) => ({
      shop,
      // Without its spaces, a name matches however the member spaces it.
      searchText: [shop.name, shop.address, shop.area]
        .map((text) => foldText(text).replace(/\s/g, ''))
        .join('\n'),
    })),
    areas: listAreas(shops),
    genres: genreSchema.options.filter((genre) => shops.some((shop) => shop.genre === genre)),
  };
}

/** A shop matches the keyword if its name, address or area contains each of the words. */
export function filterShops({ entries }: ShopIndex, { area, genre, keyword }: ShopFilter): Shop[] {
  const words = foldText(keyword).split(/\s+/);
  return entries
    .filter(
      ({ shop, searchText }) =>
        (area === null || shop.area === area) &&
        (genre === null || shop.genre === genre) &&
        words.every((word) => searchText.includes(word)),
    )
    .map(({ shop }) => shop);
}
