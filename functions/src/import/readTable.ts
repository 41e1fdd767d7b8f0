import { isUtf8 } from 'node:buffer';

import Encoding from 'encoding-japanese';
import Papa from 'papaparse';

import { Refusal } from '../core/refusal';
import { assertDataRowCount, assertFileSize, MAX_HEADING_ROWS } from './importLimits';
import { readWorkbook } from './readWorkbook';

/** `line` is the row number that a spreadsheet shows: a line break inside a cell does not count. */
export type TableRow = { line: number; cells: string[] };

type RowListener = (cells: string[]) => void;

const ZIP_SIGNATURE = '504b0304';

/** The container of both an .xls file and an encrypted .xlsx file. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** `AUTO` alone takes UTF-8 that contains a control character for another encoding. */
function decodeText(file: Buffer): string {
  const from = isUtf8(file) ? 'UTF8' : 'AUTO';
  return Encoding.convert(file, { from, to: 'UNICODE', type: 'string' });
}

function parseCsv(file: Buffer, onRow: RowListener): void {
  // Papa Parse accepts one kind of line ending per file, and joined files mix them. It also counts
  // a final line ending as a row of one cell, which skews its guess of the delimiter.
  const text = decodeText(file).replace(/\r\n?/g, '\n').replace(/\n$/, '');
  let line = 0;
  Papa.parse<string[]>(text, {
    delimitersToGuess: [',', '\t', ';'],
    step({ data, errors }) {
      line += 1;
      if (errors.some((error) => error.type === 'Quotes')) {
        const values = { field: 'body', line };
        throw new Refusal('csv_quotes_invalid', `Malformed quotes at line=${line}`, values);
      }
      onRow(data);
    },
  });
}

async function parseFile(file: Buffer, onRow: RowListener): Promise<void> {
  const signature = file.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new Refusal('workbook_unsupported', `Unsupported signature=${signature}`, {
      field: 'body',
    });
  }
  if (signature === ZIP_SIGNATURE) (await readWorkbook(file)).forEach(onRow);
  else parseCsv(file, onRow);
}

/**
 * The non-empty rows of a CSV file or of a workbook's first sheet, with trimmed cells. It allows
 * for heading rows, so a caller that has removed them calls `assertDataRowCount` on the rest.
 */
export async function readTable(file: Buffer): Promise<TableRow[]> {
  assertFileSize(file.length);
  const rows: TableRow[] = [];
  let line = 0;
  await parseFile(file, (rawCells) => {
    line += 1;
    const cells = rawCells.map((cell) => cell.trim());
    if (cells.some(Boolean)) rows.push({ line, cells });
    assertDataRowCount(rows.length - MAX_HEADING_ROWS);
  });
  if (rows.length === 0) throw new Refusal('file_empty', 'The file has no rows', { field: 'body' });
  return rows;
}
