import { normalizeDigits } from '@contract/textInput';

import { Refusal } from '../core/refusal';
import { assertDataRowCount, MAX_HEADING_ROWS } from '../import/importLimits';
import { readTable } from '../import/readTable';

const HEADER_PATTERN = /^(会員番号|会員no\.?|member_?(number|no\.?))$/i;

/** Longer than any member number, and short enough to repeat in the result of a refused line. */
const MAX_CELL_LENGTH = 64;

/** `memberNumber` is normalised but not validated. */
export type MemberNumberLine = { line: number; memberNumber: string };

function isHeaderCell(cell: string): boolean {
  return HEADER_PATTERN.test(normalizeDigits(cell));
}

/** The cells under the member number heading, or the first column of a file without a heading. */
export async function readMemberNumbers(file: Buffer): Promise<MemberNumberLine[]> {
  const rows = await readTable(file);
  const headerIndex = rows
    .slice(0, MAX_HEADING_ROWS)
    .findIndex((row) => row.cells.some(isHeaderCell));
  const columnIndex = rows[headerIndex]?.cells.findIndex(isHeaderCell) ?? 0;

  const dataRows = rows.slice(headerIndex + 1);
  assertDataRowCount(dataRows.length);
  if (dataRows.length === 0) {
    throw new Refusal('member_numbers_missing', 'No row follows the header', { field: 'body' });
  }
  return dataRows.map(({ line, cells }) => ({
    line,
    memberNumber: normalizeDigits((cells[columnIndex] ?? '').slice(0, MAX_CELL_LENGTH)),
  }));
}
