import { genreSchema, type Genre } from '@contract/shops';

/** The first match wins: `飲食料品小売業` is a grocery, although it contains `飲食` and `小売`. */
const GENRE_PATTERNS: [Genre, RegExp][] = [
  ['other', /^その他$/],
  ['lodging', /宿泊|ホテル|旅館|民宿|ペンション|hotel/],
  ['health', /健康|医療|医院|病院|歯科|クリニック|薬|ドラッグ|整体|整骨|接骨|鍼灸|pharmacy/],
  [
    'grocery',
    /食品|食料|スーパー(?!銭湯)|コンビニ|菓子|パン|ベーカリー|青果|鮮魚|精肉|酒店|(?<!居)酒屋|酒類|弁当|惣菜|bakery|supermarket/,
  ],
  [
    'restaurant',
    /飲食|食堂|食事|グルメ|レストラン|料理|和食|洋食|中華|喫茶|カフェ|居酒屋|ラーメン|うどん|そば|寿司|焼肉|cafe/,
  ],
  ['beauty', /美容|理容|理髪|エステ|ネイル|サロン|salon/],
  ['leisure', /レジャー|観光|娯楽|温泉|銭湯|スポーツ|体験/],
  ['retail', /買い?物|小売|物販|販売|ショッピング|衣料|雑貨|書店|家電|家具|生花|土産|shopping/],
  ['service', /サービス|クリーニング|タクシー|修理|ガソリン|services/],
];

const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?$/;

/** Degrees, minutes and seconds as Japanese maps print them. NFKC turns `″` into `′′`. */
const SEXAGESIMAL_PATTERN = /^(\d+)[度°](\d+)[分'′](\d+(?:\.\d+)?)(?:秒|"|′′)?$/;

function normalizeNumber(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').replace('−', '-');
}

function parseDecimal(text: string): number | undefined {
  return DECIMAL_PATTERN.test(text) ? Number(text) : undefined;
}

export function parseDegrees(text: string): number | undefined {
  const angle = normalizeNumber(text).replace(/^(北緯|東経|[NE])|[NE]$/, '');
  const [, degrees, minutes, seconds] = SEXAGESIMAL_PATTERN.exec(angle) ?? [];
  if (degrees === undefined) return parseDecimal(angle.replace(/[度°]$/, ''));
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return undefined;
  return Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
}

export function parseMeters(text: string): number | undefined {
  return parseDecimal(normalizeNumber(text).replace(/,(?=\d{3})|(m|メートル)$/g, ''));
}

export function parseGenre(text: string): Genre | undefined {
  const label = text.normalize('NFKC').toLowerCase();
  const genre = genreSchema.safeParse(label).data;
  return genre ?? GENRE_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0];
}

/** A clerk marks a cell that has no value with a dash. */
export function isBlankCell(text: string): boolean {
  return /^[-‐–—―−－ー]*$/.test(text);
}
