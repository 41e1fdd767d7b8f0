import { randomUUID } from 'node:crypto';

import { memberNumberSchema } from '@contract/memberNumber';
import pMap from 'p-map';
import * as z from 'zod';

import type { AdminContext } from '../admin/adminRoute';
import { readActiveRecord } from '../admin/records';
import { getRefusalText, Refusal } from '../core/refusal';
import { firestore } from '../database/firestore';
import { events } from '../events/events';
import { creditEvent } from './creditEvent';
import { readMemberNumbers, type MemberNumberLine } from './readMemberNumbers';

const CREDIT_CONCURRENCY = 20;

const lineResultSchema = z.object({
  line: z.int().describe('The row number that a spreadsheet shows'),
  memberNumber: z.string(),
  status: z
    .enum(['credited', 'skipped', 'refused'])
    .describe('`skipped`: credited earlier, or repeated in the file. `refused`: fix the line'),
  transactionNumber: z.string().nullable().describe('Of the new credit'),
  reason: z.string().nullable().describe('Why the line was skipped or refused'),
  message: z.string().nullable(),
});
type LineResult = z.infer<typeof lineResultSchema>;

export const eventFileResultSchema = z.object({
  creditedCount: z.int(),
  skippedCount: z.int(),
  refusedCount: z.int(),
  lines: z.array(lineResultSchema).describe("One result per line, in the file's order"),
});

const SKIP_REASONS = ['event_already_credited', 'member_number_repeated'];

/** `firstLine` is the first line of the file that has the same member number. */
async function creditLine(
  context: AdminContext,
  eventId: string,
  { line, memberNumber }: MemberNumberLine,
  firstLine: number,
): Promise<LineResult> {
  const result = { line, memberNumber, transactionNumber: null, reason: null, message: null };
  try {
    if (!memberNumberSchema.safeParse(memberNumber).success) {
      throw new Refusal('member_number_malformed', `Invalid memberNumber at line=${line}`);
    }
    if (firstLine !== line) {
      throw new Refusal('member_number_repeated', `line=${line} repeats line=${firstLine}`, {
        firstLine,
      });
    }
    // A long file takes minutes, so each row gets its own time. The key can be new each time,
    // because the once-per-event rule is what makes a repeat harmless.
    const lineContext = { ...context, now: context.clock.getNow() };
    const row = await creditEvent(lineContext, { memberNumber, eventId }, randomUUID());
    return { ...result, status: 'credited', transactionNumber: row.transactionNumber };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { reason } = error;
    const status = SKIP_REASONS.includes(reason) ? 'skipped' : 'refused';
    return { ...result, status, reason, message: getRefusalText(error, context.locale) };
  }
}

/** Each line commits alone, so a failure halfway keeps the earlier lines and a resend finishes. */
export async function creditEventFile(
  context: AdminContext,
  eventId: string,
  file: Buffer,
): Promise<z.infer<typeof eventFileResultSchema>> {
  await readActiveRecord(firestore, events, eventId);
  const entries = await readMemberNumbers(file);

  const firstLines = new Map<string, number>();
  const lines = await pMap(
    entries,
    (entry) => {
      const firstLine = firstLines.get(entry.memberNumber) ?? entry.line;
      firstLines.set(entry.memberNumber, firstLine);
      return creditLine(context, eventId, entry, firstLine);
    },
    { concurrency: CREDIT_CONCURRENCY },
  );

  const countLines = (status: LineResult['status']): number =>
    lines.filter((line) => line.status === status).length;
  return {
    creditedCount: countLines('credited'),
    skippedCount: countLines('skipped'),
    refusedCount: countLines('refused'),
    lines,
  };
}
