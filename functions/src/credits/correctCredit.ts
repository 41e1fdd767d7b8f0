import { getLocalDate } from '@contract/japanTime';
import * as z from 'zod';

import type { AdminContext } from '../admin/adminRoute';
import { writeAuditEntry } from '../admin/auditLog';
import { Refusal } from '../core/refusal';
import type { DocumentRefs } from '../database/readDocuments';
import { runLedgerOperation, type LedgerScope } from '../ledger/ledger';
import type { LedgerRow } from '../ledger/rows';
import { auditAndNotifyRow } from './auditAndNotifyRow';
import {
  operatorRowSchema,
  readAccessibleRow,
  toOperatorRow,
  type OperatorRow,
} from './operatorRow';
import { readRemainingPoints } from './remainingPoints';
import { getShopCreditDayRef } from './shopCreditDays';

/** The types of the rows that create points. */
const ISSUE_ROW_TYPES = ['purchase_earn', 'event_earn', 'survey', 'lottery_win'] as const;

export const adjustmentResultSchema = z.object({
  deductedPoints: z.int().describe('The points that were taken from the wallet'),
  alreadySpentPoints: z
    .int()
    .describe('The part of `amount` that was not deducted, because the member has spent it'),
  row: operatorRowSchema.nullable().describe('The new row, or null if the wallet was empty'),
});
type AdjustmentResult = z.infer<typeof adjustmentResultSchema>;

type Reversal = { transactionNumber: string; reason: string };
type Adjustment = Reversal & { amount: number };

/** Also returns the points to the shop's daily limit. It reads, so no write may precede it. */
async function deductPoints(
  { transaction, appendRow }: Omit<LedgerScope<DocumentRefs>, 'documents'>,
  credit: LedgerRow,
  points: number,
  reason: string,
): Promise<LedgerRow> {
  const { shopId, label, localDate, transactionNumber: refId } = credit;
  if (shopId !== null) {
    const creditDayRef = getShopCreditDayRef(shopId, localDate);
    const creditDay = (await transaction.get(creditDayRef)).data();
    if (creditDay)
      transaction.update(creditDayRef, { issuedPoints: creditDay.issuedPoints - points });
  }
  const amount = -points;
  return appendRow({
    currency: 'points',
    type: 'adjustment',
    amount,
    label,
    shopId,
    refId,
    reason,
  });
}

/** All or nothing: a partial deduction would tell the shop the member's balance. */
export async function reverseCredit(
  context: AdminContext,
  input: Reversal,
  idempotencyKey: string,
): Promise<OperatorRow> {
  const { operator, now } = context;
  const credit = await readAccessibleRow(operator, input.transactionNumber, ['purchase_earn']);
  return runLedgerOperation({
    name: 'reverseCredit',
    input,
    idempotencyKey,
    actor: { operatorId: operator.id, memberId: credit.memberId },
    now,
    refs: {},
    resultSchema: operatorRowSchema,
    async apply(scope) {
      if (credit.localDate !== getLocalDate(now)) {
        throw new Refusal('reversal_too_late', `The credit has localDate=${credit.localDate}`);
      }
      const points = await readRemainingPoints(credit, scope.transaction);
      if (points === 0) {
        throw new Refusal('credit_already_reversed', 'The credit has remainingPoints=0');
      }
      if (points > scope.wallet.points) {
        throw new Refusal('credit_already_spent', `The wallet holds less than points=${points}`);
      }
      const row = await deductPoints(scope, credit, points, input.reason);
      auditAndNotifyRow(scope.transaction, context, row);
      return toOperatorRow(row);
    },
  });
}

/** Deducts `amount`, or as much of it as the wallet holds. */
export async function adjustCredit(
  context: AdminContext,
  input: Adjustment,
  idempotencyKey: string,
): Promise<AdjustmentResult> {
  const { transactionNumber, amount, reason } = input;
  const credit = await readAccessibleRow(context.operator, transactionNumber, ISSUE_ROW_TYPES);
  return runLedgerOperation({
    name: 'adjustCredit',
    input,
    idempotencyKey,
    actor: { operatorId: context.operator.id, memberId: credit.memberId },
    now: context.now,
    refs: {},
    resultSchema: adjustmentResultSchema,
    async apply(scope) {
      const { transaction, wallet } = scope;
      const remainingPoints = await readRemainingPoints(credit, transaction);
      if (amount > remainingPoints) {
        const message = `amount=${amount} exceeds remainingPoints=${remainingPoints}`;
        const values = { field: 'amount', remainingPoints };
        throw new Refusal('adjustment_exceeds_credit', message, values);
      }

      const deductedPoints = Math.min(amount, wallet.points);
      const alreadySpentPoints = amount - deductedPoints;
      if (deductedPoints === 0) {
        const details = { alreadySpentPoints };
        writeAuditEntry(transaction, context, { targetId: transactionNumber, details, reason });
        return { deductedPoints, alreadySpentPoints, row: null };
      }
      const row = await deductPoints(scope, credit, deductedPoints, reason);
      auditAndNotifyRow(transaction, context, row, { alreadySpentPoints });
      return { deductedPoints, alreadySpentPoints, row: toOperatorRow(row) };
    },
  });
}
