import type { Locale } from '@contract/primitives';

import { Refusal } from '../core/refusal';
import { MAX_HEADING_ROWS } from './importLimits';
import type { TableRow } from './readTable';

/** Normalised titles, separated by spaces. Where a file has several, the earliest here is used. */
const COLUMN_TITLES = {
  id: 'id shopid spotid 店舗id 加盟店id スポットid',
  name: '店舗名 店舗名称 店名 加盟店名 取扱店名 お店の名前 スポット名 名称 屋号 施設名 施設名称 事業所名 名前 shopname storename spotname name',
  address: '店舗住所 店舗所在地 住所 所在地 所在地連結表記 address streetaddress',
  lat: '緯度 北緯 lat latitude',
  lng: '経度 東経 lng lon long longitude',
  genre: 'ジャンル 業種 業種名 業態 カテゴリ カテゴリー 分類 種別 genre category',
  area: '地区 地区名 エリア 地域 地域名 area district',
  hours: '営業時間 開店時間 利用時間 hours openinghours businesshours',
  radiusM: '半径 半径m チェックイン半径 radiusm radius',
  memberNumber: '会員番号 会員no membernumber memberno',
};

export type ColumnName = keyof typeof COLUMN_TITLES;

export type Column = { name: ColumnName; index: number; title: string };

export type Header = TableRow & { columns: Column[] };

const REQUIRED_COLUMNS: ({ name: ColumnName } & Record<Locale, string>)[] = [
  { name: 'name', ja: '名称', en: 'name' },
  { name: 'lat', ja: '緯度', en: 'latitude' },
  { name: 'lng', ja: '経度', en: 'longitude' },
];

/** Longer cells are sentences, and need no normalising. */
const MAX_TITLE_LENGTH = 100;

function normalizeTitle(title: string): string {
  return title
    .slice(0, MAX_TITLE_LENGTH)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\-.:*#]/g, '');
}

/** `緯度(世界測地系)`, `【必須】名称` and `名称※必須` become the bare title. */
function removeAnnotations(title: string): string {
  return title.replace(/[(【[].*?[)】\]]|※.*/g, '');
}

/** Exact titles come first, so that `名称` is preferred to `名称(カナ)`. */
function findColumnIndexes(name: ColumnName, titles: string[]): number[] {
  for (const candidates of [titles, titles.map(removeAnnotations)]) {
    const match = COLUMN_TITLES[name].split(' ').find((title) => candidates.includes(title));
    if (match) return [...candidates.keys()].filter((index) => candidates[index] === match);
  }
  return [];
}

function findMissingColumns(row: TableRow): typeof REQUIRED_COLUMNS {
  const titles = row.cells.map(normalizeTitle);
  return REQUIRED_COLUMNS.filter(({ name }) => findColumnIndexes(name, titles).length === 0);
}

/** Those of `columnNames` that the row has a title for. Refuses a title that occurs twice. */
export function findColumns({ line, cells }: TableRow, columnNames: ColumnName[]): Column[] {
  const titles = cells.map(normalizeTitle);
  return columnNames.flatMap((name) => {
    const [index, repeatedIndex] = findColumnIndexes(name, titles);
    if (index === undefined) return [];
    const title = (cells[index] ?? '').replace(/\s+/g, ' ');
    if (repeatedIndex === undefined) return [{ name, index, title }];
    throw new Refusal('column_repeated', `Repeated column=${name}`, { line, column: title });
  });
}

/** The header is the first row that has the most required columns. Rows above it are titles. */
export function findHeader(rows: TableRow[], columnNames: ColumnName[], locale: Locale): Header {
  const [candidate] = rows
    .slice(0, MAX_HEADING_ROWS)
    .map((row) => ({ row, missingColumns: findMissingColumns(row) }))
    .sort((first, second) => first.missingColumns.length - second.missingColumns.length);
  if (!candidate || candidate.missingColumns.length === REQUIRED_COLUMNS.length) {
    throw new Refusal('header_missing', `No header within rowCount=${MAX_HEADING_ROWS}`);
  }
  if (candidate.missingColumns.length > 0) {
    const column = candidate.missingColumns.map((missing) => missing[locale]).join(', ');
    throw new Refusal('column_missing', `Missing column=${column}`, {
      line: candidate.row.line,
      column,
    });
  }
  return { ...candidate.row, columns: findColumns(candidate.row, columnNames) };
}
