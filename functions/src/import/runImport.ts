import type { Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod';

import type { AdminContext } from '../admin/adminRoute';
import { writeAuditEntry } from '../admin/auditLog';
import { createRecordFields } from '../admin/records';
import { Refusal } from '../core/refusal';
import { markCatalogChanged, type CatalogCache } from '../database/catalogCache';
import { firestore, type Collection } from '../database/firestore';
import { findHeader, type ColumnName } from './findHeader';
import { assertCommitSize, assertDataRowCount } from './importLimits';
import {
  countActions,
  createFailureReport,
  createSuccessReport,
  type ImportReport,
  type LineRefusal,
  type PlannedRow,
} from './importReport';
import { createRowMatcher, type LocatedRecord, type MatchedRow } from './matchRows';
import { isDataRow, parseRow, type ImportRow, type LocatedFields } from './parseRow';
import { readTable } from './readTable';

export type ImportTarget<Data extends LocatedRecord> = {
  collection: Collection<Data>;
  /** Every record of `collection`, the deactivated ones too. */
  catalog: CatalogCache<Data>;
  columnNames: ColumnName[];
  createSchema: z.ZodType<LocatedFields>;
  recordSchema: z.ZodType<Data>;
  /** The fields of a new record that the server chooses. */
  generateFields?: () => Record<string, unknown>;
};

export type ImportRequest = AdminContext & { file: Buffer; dryRun: boolean };

type RowResults<Row> = { rows: Row[]; refusals: LineRefusal[] };

/** Goes on after a refused row, so that the clerk sees every error at once. */
function mapRows<Input extends { line: number }, Output>(
  inputs: Input[],
  mapRow: (row: Input) => Output,
): RowResults<Output> {
  const results: RowResults<Output> = { rows: [], refusals: [] };
  for (const input of inputs) {
    try {
      results.rows.push(mapRow(input));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      results.refusals.push({ line: input.line, refusal: error });
    }
  }
  return results;
}

async function parseFile<Data extends LocatedRecord>(
  target: ImportTarget<Data>,
  { file, locale }: ImportRequest,
): Promise<RowResults<ImportRow>> {
  const table = await readTable(file);
  const header = findHeader(table, target.columnNames, locale);
  const dataRows = table.filter((row) => row.line > header.line && isDataRow(row, header));
  if (dataRows.length === 0) {
    throw new Refusal('file_empty', 'No row follows the header', { line: header.line });
  }
  assertDataRowCount(dataRows.length);
  return mapRows(dataRows, (row) => parseRow(row, header, target.createSchema, locale));
}

function planRow<Data extends LocatedRecord>(
  target: ImportTarget<Data>,
  row: MatchedRow<Data>,
  now: Date,
): PlannedRow<Data> {
  const { previous, fields, givenFields } = row;
  if (!previous) {
    const newFields = { ...createRecordFields(now), ...target.generateFields?.(), ...fields };
    return {
      ...row,
      action: 'create',
      changedFields: [],
      record: target.recordSchema.parse(newFields),
    };
  }
  const previousFields: Record<string, unknown> = previous;
  const changedFields = Object.keys(givenFields).filter(
    (name) => givenFields[name] !== previousFields[name],
  );
  if (changedFields.length === 0) {
    return { ...row, action: 'unchanged', changedFields, record: previous };
  }
  const record = { ...previous, ...givenFields, updatedAt: now.toISOString() };
  return { ...row, action: 'update', changedFields, record };
}

async function applyRows<Data extends LocatedRecord>(
  transaction: Transaction,
  target: ImportTarget<Data>,
  request: ImportRequest,
  parsed: RowResults<ImportRow>,
): Promise<ImportReport> {
  const { collection, catalog } = target;
  const { dryRun, locale, now } = request;
  // Every operator write changes the version document, so reading it in the transaction serialises
  // this import with them, and leaves the records themselves unlocked for payments.
  const records = await catalog.getRecords((await transaction.get(catalog.versionRef)).data());

  const matched = mapRows(parsed.rows, createRowMatcher(records, parsed.rows));
  const refusals = [...parsed.refusals, ...matched.refusals];
  if (refusals.length > 0) return createFailureReport(refusals, dryRun, locale);

  const plannedRows = matched.rows.map((row) => planRow(target, row, now));
  const changedRows = plannedRows.filter((row) => row.action !== 'unchanged');
  assertCommitSize(changedRows.map((row) => row.record));
  if (!dryRun && changedRows.length > 0) {
    for (const { record } of changedRows) transaction.set(collection.doc(record.id), record);
    markCatalogChanged(transaction, collection);
    const details = countActions(plannedRows);
    writeAuditEntry(transaction, request, { targetId: collection.id, details });
  }
  return createSuccessReport(plannedRows, dryRun, locale);
}

/** Writes every row of the file in one commit, or reports the errors and writes nothing. */
export async function runImport<Data extends LocatedRecord>(
  target: ImportTarget<Data>,
  request: ImportRequest,
): Promise<ImportReport> {
  try {
    const parsed = await parseFile(target, request);
    return await firestore.runTransaction((transaction) =>
      applyRows(transaction, target, request, parsed),
    );
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const fileRefusal = { line: Number(error.values.line ?? 1), refusal: error };
    return createFailureReport([fileRefusal], request.dryRun, request.locale);
  }
}
