import { Refusal } from '../core/refusal';

const MAX_FILE_MEGABYTES = 5;
const MAX_DATA_ROWS = 10_000;

/** The most rows, the header included, that may precede the data. Empty rows do not count. */
export const MAX_HEADING_ROWS = 20;

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export function assertFileSize(byteCount: number): void {
  if (byteCount <= MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) return;
  throw new Refusal('file_too_large', `byteCount=${byteCount} exceeds the file size limit`, {
    field: 'body',
    limit: MAX_FILE_MEGABYTES,
  });
}

export function assertDataRowCount(rowCount: number): void {
  if (rowCount <= MAX_DATA_ROWS) return;
  throw new Refusal('too_many_rows', `rowCount=${rowCount} exceeds limit=${MAX_DATA_ROWS}`, {
    field: 'body',
    limit: MAX_DATA_ROWS.toLocaleString('en'),
  });
}

/** Firestore limits a commit by its size, index entries included, and not by its write count. */
const MAX_COMMIT_BYTES = 10 * BYTES_PER_MEGABYTE;

/** A record's document name and three index entries. Its other fields are exempt from indexing. */
const RECORD_OVERHEAD_BYTES = 500;

export function assertCommitSize(records: object[]): void {
  const byteCount =
    Buffer.byteLength(JSON.stringify(records)) + records.length * RECORD_OVERHEAD_BYTES;
  if (byteCount <= MAX_COMMIT_BYTES) return;
  throw new Refusal('import_too_large', `byteCount=${byteCount} exceeds ${MAX_COMMIT_BYTES}`);
}
