import type { AdminContext } from '../admin/adminRoute';
import { Refusal } from '../core/refusal';
import { runLedgerOperation } from '../ledger/ledger';
import { auditAndNotifyRow } from './auditAndNotifyRow';
import {
  operatorRowSchema,
  readAccessibleRow,
  toOperatorRow,
  type OperatorRow,
} from './operatorRow';
import { readRemainingPoints } from './remainingPoints';

type Refund = { transactionNumber: string; amount: number; reason: string };

export async function refundPayment(
  context: AdminContext,
  input: Refund,
  idempotencyKey: string,
): Promise<OperatorRow> {
  const { transactionNumber, amount, reason } = input;
  const payment = await readAccessibleRow(context.operator, transactionNumber, ['payment']);
  return runLedgerOperation({
    name: 'refundPayment',
    input,
    idempotencyKey,
    actor: { operatorId: context.operator.id, memberId: payment.memberId },
    now: context.now,
    refs: {},
    resultSchema: operatorRowSchema,
    async apply({ transaction, appendRow }) {
      const remainingPoints = await readRemainingPoints(payment, transaction);
      if (amount > remainingPoints) {
        const message = `amount=${amount} exceeds remainingPoints=${remainingPoints}`;
        throw new Refusal('refund_exceeds_payment', message, { field: 'amount', remainingPoints });
      }
      const row = appendRow({
        currency: 'points',
        type: 'refund',
        amount,
        label: payment.label,
        shopId: payment.shopId,
        refId: transactionNumber,
        reason,
      });
      auditAndNotifyRow(transaction, context, row);
      return toOperatorRow(row);
    },
  });
}
