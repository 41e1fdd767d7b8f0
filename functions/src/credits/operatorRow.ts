import { transactionNumberSchema, type RowType } from '@contract/ledger';
import * as z from 'zod';

import { requireRecord } from '../admin/records';
import { ledgerRows, ledgerRowSchema, type LedgerRow } from '../ledger/rows';
import { canAccessShop, type Operator } from '../operators/operators';

const VISIBLE_DIGIT_COUNT = 4;

const { type, amount, label, shopId, refId, createdAt } = ledgerRowSchema.shape;

/** A row as any operator may see it: without the member's identity or balance. */
export const operatorRowSchema = z.object({
  transactionNumber: z.string().describe('The 12 digits that the member sees in History'),
  type,
  amount: amount.describe("The change to the member's points: negative for a payment"),
  maskedMemberNumber: z.string().describe('The last 4 digits, as in `******1234`'),
  label: label.describe('The name of the shop or event when the row was written'),
  shopId,
  refId: refId.describe(
    'The event id, or the transaction number that this row refunds or corrects',
  ),
  createdAt,
});
export type OperatorRow = z.infer<typeof operatorRowSchema>;

export const transactionParamsSchema = z.object({
  transactionNumber: transactionNumberSchema.describe('12 digits; spaces and dashes are ignored'),
});

export function toOperatorRow(row: LedgerRow): OperatorRow {
  const { memberNumber } = row;
  const lastDigits = memberNumber.slice(-VISIBLE_DIGIT_COUNT);
  const maskedMemberNumber = lastDigits.padStart(memberNumber.length, '*');
  return operatorRowSchema.parse({ ...row, maskedMemberNumber });
}

/** Another shop's row gets the same refusal as a missing one, so its existence stays hidden. */
export async function readAccessibleRow(
  operator: Operator,
  transactionNumber: string,
  types: readonly RowType[],
  field = 'transactionNumber',
): Promise<LedgerRow> {
  const row = (await ledgerRows.doc(transactionNumber).get()).data();
  const isAccessible = row && types.includes(row.type) && canAccessShop(operator, row.shopId);
  return requireRecord(isAccessible ? row : undefined, field, transactionNumber);
}
