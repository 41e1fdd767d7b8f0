import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/universal';

import { Refusal } from '../core/refusal';
import { BYTES_PER_MEGABYTE } from './importLimits';

/** 10,000 rows of 40 columns expand to about 20 MB. */
const MAX_EXPANDED_BYTES = 30 * BYTES_PER_MEGABYTE;
const MAX_SHEET_CELLS = 2_000_000;

/** A time without a date falls on the workbook's epoch, which is in 1899 or 1904. */
const LATEST_EPOCH_YEAR = 1904;

/** The column and row of a cell that has content. A merely formatted cell closes itself. */
const FILLED_CELL_PATTERN = /<(?:\w+:)?c\b[^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;

function createSizeRefusal(message: string): Refusal {
  return new Refusal('workbook_too_large', message, { field: 'body' });
}

/** fflate never inflates an entry beyond the size that the archive declares for it. */
function unzipSheets(file: Buffer): Uint8Array[] {
  let expandedBytes = 0;
  const sheets = unzipSync(file, {
    filter({ name, originalSize }) {
      expandedBytes += originalSize;
      if (expandedBytes > MAX_EXPANDED_BYTES) {
        throw createSizeRefusal(`expandedBytes=${expandedBytes} exceeds ${MAX_EXPANDED_BYTES}`);
      }
      return /worksheets\/[^/]+\.xml$/.test(name);
    },
  });
  return Object.values(sheets);
}

/** `A` is 1 and `AA` is 27. As a digit of base 36, `A` is 10. */
function getColumnNumber(letters: string): number {
  return [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader allocates every cell up to the last filled one, so one stray cell can exhaust memory. */
function assertSheetArea(sheet: Uint8Array): void {
  let columnCount = 0;
  let rowCount = 0;
  for (const [, letters = '', row] of strFromU8(sheet).matchAll(FILLED_CELL_PATTERN)) {
    columnCount = Math.max(columnCount, getColumnNumber(letters));
    rowCount = Math.max(rowCount, Number(row));
  }
  if (rowCount * columnCount > MAX_SHEET_CELLS) {
    throw createSizeRefusal(`A sheet spans rowCount=${rowCount}, columnCount=${columnCount}`);
  }
}

/** A time becomes `9:00`, and a date an instant. The reader returns both as a `Date` in UTC. */
function formatCell(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  if (value.getUTCFullYear() > LATEST_EPOCH_YEAR) return value.toISOString();
  // A time is a fraction of a day, which can come out a millisecond short.
  const time = new Date(Math.round(value.getTime() / 1000) * 1000);
  return `${time.getUTCHours()}:${String(time.getUTCMinutes()).padStart(2, '0')}`;
}

/** Every row of the first sheet as text, the empty ones too. */
export async function readWorkbook(file: Buffer): Promise<string[][]> {
  try {
    unzipSheets(file).forEach(assertSheetArea);
    const rows = await readSheet(new Uint8Array(file).buffer);
    return rows.map((row) => row.map(formatCell));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('workbook_unreadable', `Cannot read the workbook: ${error}`, {
      field: 'body',
    });
  }
}
