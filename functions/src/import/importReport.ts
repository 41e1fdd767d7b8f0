import type { Locale } from '@contract/primitives';
import * as z from 'zod';

import { getRefusalText, type Refusal } from '../core/refusal';
import { getWarningText } from './importWarnings';
import type { LocatedRecord, MatchedRow } from './matchRows';

const actionSchema = z.enum(['create', 'update', 'unchanged']);
type Action = z.infer<typeof actionSchema>;

const lineMessageSchema = z.object({ line: z.int(), reason: z.string(), message: z.string() });
type LineMessage = z.infer<typeof lineMessageSchema>;

export const importReportSchema = z.object({
  dryRun: z.boolean(),
  counts: z.record(actionSchema, z.int()),
  errors: z.array(lineMessageSchema),
  warnings: z.array(lineMessageSchema),
  records: z.array(
    z
      .looseObject({
        line: z.int(),
        action: actionSchema,
        changedFields: z.array(z.string()),
        hasExistingName: z.boolean().describe('True for a new record whose name is already in use'),
        id: z.string().nullable().describe('Null for a new record in a dry run'),
        name: z.string(),
      })
      .describe("With the record's other fields, as they are after the import"),
  ),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export type PlannedRow<Data> = MatchedRow<Data> & {
  action: Action;
  changedFields: string[];
  record: Data;
};

export type LineRefusal = { line: number; refusal: Refusal };

export function countActions(rows: { action: Action }[]): ImportReport['counts'] {
  const counts = { create: 0, update: 0, unchanged: 0 };
  for (const { action } of rows) counts[action] += 1;
  return counts;
}

/** A warning that many rows share is listed once, at its first line. */
function listWarnings(rows: MatchedRow<unknown>[], locale: Locale): LineMessage[] {
  const warningsByMessage = new Map<string, LineMessage>();
  for (const { line, warnings } of rows) {
    for (const warning of warnings) {
      const message = getWarningText(warning, locale);
      if (warningsByMessage.has(message)) continue;
      warningsByMessage.set(message, { line, reason: warning.reason, message });
    }
  }
  return [...warningsByMessage.values()];
}

export function createSuccessReport(
  rows: PlannedRow<LocatedRecord>[],
  dryRun: boolean,
  locale: Locale,
): ImportReport {
  const records = rows.map(({ line, action, changedFields, warnings, fields, record }) => ({
    line,
    action,
    changedFields,
    hasExistingName: warnings.some(({ reason }) => reason === 'name_exists'),
    // A dry run does not keep the id and the token that it generated.
    ...(dryRun && action === 'create' ? { id: null, ...fields } : record),
  }));
  const warnings = listWarnings(rows, locale);
  return { dryRun, counts: countActions(rows), errors: [], warnings, records };
}

export function createFailureReport(
  refusals: LineRefusal[],
  dryRun: boolean,
  locale: Locale,
): ImportReport {
  const errors = refusals
    .map(({ line, refusal }) => ({
      line,
      reason: refusal.reason,
      message: getRefusalText(refusal, locale),
    }))
    .sort((first, second) => first.line - second.line);
  return { dryRun, counts: countActions([]), errors, warnings: [], records: [] };
}
