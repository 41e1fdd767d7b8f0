import { MEMBER_NUMBER_LENGTH } from '@contract/memberNumber';
import { normalizeDigits } from '@contract/textInput';

import { Refusal } from '../core/refusal';
import { findColumns } from '../import/findHeader';
import { assertDataRowCount, MAX_HEADING_ROWS } from '../import/importLimits';
import { readTable, type TableRow } from '../import/readTable';

/** Longer than any member number, and short enough to repeat in the result of a refused line. */
const MAX_CELL_LENGTH = 64;

/** `memberNumber` is normalised but not validated. */
export type MemberNumberLine = { line: number; memberNumber: string };

function getColumnLines(rows: TableRow[], columnIndex: number): MemberNumberLine[] {
  return rows.map(({ line, cells }) => ({
    line,
    memberNumber: normalizeDigits((cells[columnIndex] ?? '').slice(0, MAX_CELL_LENGTH)),
  }));
}

/** The cells under the member number header. A file without one must have them in its first column. */
function findMemberNumberLines(rows: TableRow[]): MemberNumberLine[] {
  for (const [rowIndex, row] of rows.slice(0, MAX_HEADING_ROWS).entries()) {
    const [column] = findColumns(row, ['memberNumber']);
    if (column) return getColumnLines(rows.slice(rowIndex + 1), column.index);
  }
  const lines = getColumnLines(rows, 0);
  const hasNumbers = lines.some(({ memberNumber }) => memberNumber.length === MEMBER_NUMBER_LENGTH);
  return hasNumbers ? lines : [];
}

export async function readMemberNumbers(file: Buffer): Promise<MemberNumberLine[]> {
  const lines = findMemberNumberLines(await readTable(file));
  assertDataRowCount(lines.length);
  if (lines.length > 0) return lines;
  throw new Refusal('member_numbers_missing', 'No column holds member numbers', { field: 'body' });
}
