import { instantSchema, type Locale } from '@contract/primitives';
import type * as z from 'zod';

import { parseInput } from '../core/parseInput';
import { Refusal } from '../core/refusal';
import { isBlankCell, parseDegrees, parseGenre, parseMeters } from './cellValues';
import type { Column, ColumnName, Header } from './findHeader';
import type { ImportWarning } from './importWarnings';
import type { TableRow } from './readTable';

/** What shops and spots have in common. A spot has no address. */
export type LocatedFields = { name: string; lat: number; lng: number; address?: string };

export type ImportRow = {
  line: number;
  id: string | undefined;
  /** Only the values that the row gives: these are what it changes in an existing record. */
  givenFields: Record<string, string | number>;
  /** The given values and the defaults: these make a new record. */
  fields: LocatedFields;
  warnings: ImportWarning[];
};

const MAX_QUOTED_LENGTH = 40;

const NUMBER_PARSERS: Partial<Record<ColumnName, (text: string) => number | undefined>> = {
  lat: parseDegrees,
  lng: parseDegrees,
  radiusM: parseMeters,
};

function getCell(row: TableRow, column: Column | undefined): string {
  const text = (column && row.cells[column.index]) ?? '';
  return isBlankCell(text) ? '' : text;
}

function describeCell(
  row: TableRow,
  column: Column | undefined,
): { column: string; value: string } {
  return { column: column?.title ?? '', value: getCell(row, column).slice(0, MAX_QUOTED_LENGTH) };
}

/** False for a repeated header, a footnote, a total, and a row that is filled only in other columns. */
export function isDataRow(row: TableRow, header: Header): boolean {
  const filledCells = row.cells.filter(Boolean);
  const isFootnote = filledCells.length === 1 && filledCells[0]?.startsWith('※');
  const isTotal = /^[合総小]\s*計(\s|$)/.test(filledCells[0] ?? '');
  const isHeader = header.columns.every(({ index }) => row.cells[index] === header.cells[index]);
  if (isFootnote || isTotal || isHeader) return false;
  return header.columns.some((column) => getCell(row, column));
}

/** Undefined for a genre that is not recognised. */
function parseCell(row: TableRow, column: Column): string | number | undefined {
  const text = getCell(row, column);
  // Excel turns an entry such as the address `1-2-3` into a date, and the typed text is lost.
  if (instantSchema.safeParse(text).success) {
    throw new Refusal('cell_is_date', `${column.name} is a date`, { column: column.title });
  }
  if (column.name === 'genre') return parseGenre(text);
  if (column.name === 'hours') return text.replace(/\r\n?/g, '\n');

  const parseNumber = NUMBER_PARSERS[column.name];
  if (!parseNumber) return text.replace(/[\p{Cc}\u00A0 ]+/gu, ' ');
  const value = parseNumber(text);
  if (value !== undefined) return value;
  throw new Refusal('cell_not_number', `${column.name} is not numeric`, describeCell(row, column));
}

function assertPlausibleCoordinates({ lat, lng }: ImportRow['givenFields'], header: Header): void {
  // A geocoder writes zeros for an address that it cannot find.
  if (lat === 0 && lng === 0) {
    const column = header.columns.find(({ name }) => name === 'lat')?.title ?? '';
    throw new Refusal('cell_missing', 'lat=0 and lng=0', { column });
  }
  if (typeof lat !== 'number' || typeof lng !== 'number') return;
  if (lat > 90 && lat <= 180 && Math.abs(lng) <= 90) {
    throw new Refusal('coordinates_swapped', `lat=${lat} and lng=${lng}`, { lat, lng });
  }
}

/** Throws a refusal for the row's first problem. `schema` is the one that the create route uses. */
export function parseRow(
  row: TableRow,
  header: Header,
  schema: z.ZodType<LocatedFields>,
  locale: Locale,
): ImportRow {
  if (row.cells.slice(header.cells.length).some(Boolean)) {
    throw new Refusal('row_too_wide', `cellCount=${row.cells.length} exceeds the header's`);
  }
  const values: ImportRow['givenFields'] = {};
  const warnings: ImportWarning[] = [];
  for (const column of header.columns.filter((candidate) => getCell(row, candidate))) {
    const value = parseCell(row, column);
    if (value !== undefined) values[column.name] = value;
    else warnings.push({ reason: 'genre_unknown', value: describeCell(row, column).value });
  }
  const { id, ...givenFields } = values;
  assertPlausibleCoordinates(givenFields, header);

  const fields = parseInput(schema, givenFields, locale, ({ field, problem }) => {
    const cell = describeCell(
      row,
      header.columns.find(({ name }) => name === field),
    );
    const reason = cell.value === '' ? 'cell_missing' : 'cell_invalid';
    return new Refusal(reason, `Invalid field=${field}: ${problem}`, { ...cell, problem });
  });
  return { line: row.line, id: id?.toString(), givenFields, fields, warnings };
}
