import { Readable } from 'node:stream';

import type { Locale } from '@contract/primitives';
import Papa from 'papaparse';
import * as z from 'zod';

import { RawResponse } from '../admin/adminRoute';

/** Without it, Japanese Excel reads the file as Shift_JIS. */
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's own pattern misses text with a line break, and the full-width signs that Japanese
// Excel also accepts. It tests only text, so a negative number stays a number.
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

export const formatSchema = z
  .enum(['json', 'csv'])
  .default('json')
  .describe('`csv` is a file for Excel, with headings in the language of `Accept-Language`');

type Cell = string | number | null;

type CsvColumn<Item> = Record<Locale, string> & { getCell(item: Item): Cell };

/** Excel shows 12 digits in a row as `1.23457E+11`. Every route accepts the grouped form. */
export function groupDigits(digits: string): string {
  return digits.replace(/\d{4}(?=\d)/g, '$&-');
}

function formatLine(cells: Cell[]): string {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Streams one line per item. Cloud Functions limits a streamed response to 10 MB. */
export function createCsvResponse<Item>(
  fileName: string,
  locale: Locale,
  items: Iterable<Item> | AsyncIterable<Item>,
  columns: CsvColumn<Item>[],
): RawResponse {
  async function* generateLines(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + formatLine(columns.map((column) => column[locale]));
    for await (const item of items) yield formatLine(columns.map((column) => column.getCell(item)));
  }
  const headers = {
    'Content-Type': 'text/csv; charset=utf-8',
    'Content-Disposition': `attachment; filename="${fileName}.csv"`,
  };
  return new RawResponse(200, headers, Readable.from(generateLines()));
}
